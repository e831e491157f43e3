import { EncodedAudioPacketSource, EncodedPacketSink } from 'mediabunny';

import { createM4aFormat, muxAudio } from './encoding';
import { measurePower } from './levels';
import { readM4aTrack } from './m4aInput';
import type { StereoAudio } from '../pack/types';

const PREVIEW_SEC = 10;
const FADE_IN_SEC = 0.2;
const FADE_OUT_SEC = 1;

/** The loudest excerpt skips the introduction of a piece and includes rare events such as thunder. */
function findLoudestStartFrame({ left, sampleRate }: StereoAudio, frameCount: number): number {
  const powers: number[] = [];
  for (let start = 0; start + frameCount <= left.length; start += sampleRate) {
    powers.push(measurePower(left.subarray(start, start + frameCount)));
  }
  return powers.indexOf(Math.max(...powers)) * sampleRate;
}

/** Returns an excerpt of at most `PREVIEW_SEC` that fades in and out. */
export function cutPreview(audio: StereoAudio): StereoAudio {
  const { left, right, sampleRate } = audio;
  const frameCount = Math.min(PREVIEW_SEC * sampleRate, left.length);
  const startFrame = findLoudestStartFrame(audio, frameCount);
  const cutChannel = (samples: Float32Array): Float32Array =>
    samples.subarray(startFrame, startFrame + frameCount).map((sample, index) => {
      const fadeIn = index / (FADE_IN_SEC * sampleRate);
      const fadeOut = (frameCount - 1 - index) / (FADE_OUT_SEC * sampleRate);
      return sample * Math.min(1, fadeIn, fadeOut);
    });
  return { sampleRate, left: cutChannel(left), right: cutChannel(right) };
}

/** Returns the first `PREVIEW_SEC` of an AAC file as M4A, without decoding it. */
export function copyPreviewPackets(filePath: string): Promise<Uint8Array> {
  return readM4aTrack(filePath, async (track) => {
    const decoderConfig = await track.getDecoderConfig();
    if (!decoderConfig) throw new Error(`${filePath} has an unknown audio codec; expected AAC`);
    const source = new EncodedAudioPacketSource('aac');
    return muxAudio(createM4aFormat(), source, async () => {
      // Encoder priming gives the first packet a negative timestamp.
      const firstTimestamp = await track.getFirstTimestamp();
      for await (const packet of new EncodedPacketSink(track).packets()) {
        const timestamp = packet.timestamp - firstTimestamp;
        if (timestamp >= PREVIEW_SEC) break;
        await source.add(packet.clone({ timestamp }), { decoderConfig });
      }
    });
  });
}
