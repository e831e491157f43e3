import { FilePathSource, Input, type InputAudioTrack, MP4 } from 'mediabunny';

/** Passes the file's audio track to `read`, then closes the file. */
export async function readM4aTrack<Result>(
  filePath: string,
  read: (track: InputAudioTrack) => Promise<Result>,
): Promise<Result> {
  const input = new Input({ formats: [MP4], source: new FilePathSource(filePath) });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new Error(`${filePath} has no audio track`);
    return await read(track);
  } finally {
    input.dispose();
  }
}

export function readDurationSec(filePath: string): Promise<number> {
  return readM4aTrack(filePath, (track) => track.computeDuration());
}
