import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  type AudioFormat,
  createAacFormat,
  encodeNormalizedAudio,
  FLAC_FORMAT,
  runFfmpeg,
} from './ffmpeg';
import { readDurationSec } from '../audio/m4aInput';
import { TARGET_LUFS } from '../audio/mastering';
import type { ManifestTrack, TrackKind, TrackMetadata } from '../pack/types';

interface Profile {
  format: AudioFormat;
  previewFormat: AudioFormat;
  targetLufs: number;
  isLoop: boolean;
}

const SPEECH_BITRATE_KBPS = 64;
const MUSIC_BITRATE_KBPS = 128;
const PREVIEW_FILTERS = 'atrim=duration=10,afade=t=in:d=0.2,afade=t=out:st=9:d=1';
/** Excludes playlist formats, which could make FFmpeg read other files or URLs. */
const INPUT_FORMATS = 'wav,aiff,caf,flac,ogg,mp3,aac,mov,matroska';
/** Converts only what phones may not play; resampling would put a click at a loop's seam. */
const PLAYABLE_FORMAT_FILTER =
  'aformat=sample_rates=16000|22050|24000|32000|44100|48000:channel_layouts=mono|stereo';

function createAacProfile(bitrateKbps: number, targetLufs: number): Profile {
  const format = createAacFormat(bitrateKbps);
  return { format, previewFormat: format, targetLufs, isLoop: false };
}

function createLoopProfile(previewFormat: AudioFormat): Profile {
  return { format: FLAC_FORMAT, previewFormat, targetLufs: TARGET_LUFS.loop, isLoop: true };
}

const SPEECH_PROFILE = createAacProfile(SPEECH_BITRATE_KBPS, TARGET_LUFS.recording);
const PROFILE_BY_KIND: Record<TrackKind, Profile> = {
  sound: createLoopProfile(createAacFormat(MUSIC_BITRATE_KBPS)),
  // AAC's joint stereo coding corrupts a binaural beat.
  brainwave: createLoopProfile(FLAC_FORMAT),
  music: createAacProfile(MUSIC_BITRATE_KBPS, TARGET_LUFS.piece),
  story: SPEECH_PROFILE,
  kidsStory: SPEECH_PROFILE,
  meditation: SPEECH_PROFILE,
};

/** Writes a track's normalized audio and its preview into `packDirectory`. */
export async function convertAudio(
  inputPath: string,
  { id, kind }: TrackMetadata,
  packDirectory: string,
): Promise<Pick<ManifestTrack, 'durationSec' | 'files'>> {
  const { format, previewFormat, targetLufs, isLoop } = PROFILE_BY_KIND[kind];
  const files = {
    audio: `audio/${id}.${format.extension}`,
    preview: `previews/${id}.${previewFormat.extension}`,
  };
  const audioPath = path.join(packDirectory, files.audio);
  const audio = await encodeNormalizedAudio({
    inputArgs: ['-format_whitelist', INPUT_FORMATS, '-i', inputPath],
    filters: PLAYABLE_FORMAT_FILTER,
    targetLufs,
    format,
  });
  await writeFile(audioPath, audio);
  await runFfmpeg([
    ...['-i', audioPath, '-af', PREVIEW_FILTERS],
    ...previewFormat.encoderArgs,
    path.join(packDirectory, files.preview),
  ]);
  return { durationSec: isLoop ? null : Math.ceil(await readDurationSec(audioPath)), files };
}
