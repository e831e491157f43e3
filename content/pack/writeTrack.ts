import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { renderCover } from './cover';
import { writeFileAtomically } from './packFiles';
import type { PlannedTrack } from './plan';
import type { StereoAudio } from './types';
import { encodeFlac, encodeM4a } from '../audio/encoding';
import { masterAudio, TARGET_LUFS } from '../audio/mastering';
import { copyPreviewPackets, cutPreview } from '../audio/preview';

function encodeForFile(file: string, audio: StereoAudio): Promise<Uint8Array> {
  return file.endsWith('.flac') ? encodeFlac(audio) : encodeM4a(audio);
}

/** Produces every file of one track in `outputDirectory`. */
export async function writeTrack(
  { source, files }: PlannedTrack,
  outputDirectory: string,
): Promise<void> {
  const { audio, coverPath } = source;
  const writeFile = (file: string, data: Uint8Array): void =>
    writeFileAtomically(path.join(outputDirectory, file), data);

  // The tracks of a collection share one cover.
  if (coverPath && files.cover && !existsSync(path.join(outputDirectory, files.cover))) {
    writeFile(files.cover, await renderCover(coverPath));
  }
  if (audio.type === 'recording') {
    if (audio.transcriptPath && files.transcript) {
      writeFile(files.transcript, readFileSync(audio.transcriptPath));
    }
    writeFile(files.preview, await copyPreviewPackets(audio.audioPath));
    writeFile(files.audio, readFileSync(audio.audioPath));
    return;
  }
  const mastered = masterAudio(await audio.render(), TARGET_LUFS[audio.type]);
  writeFile(files.preview, await encodeForFile(files.preview, cutPreview(mastered)));
  writeFile(files.audio, await encodeForFile(files.audio, mastered));
}
