import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PACK_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/pack');

/** A sample of the synthesized tracks: rendering all of them takes many minutes. */
const SYNTHESIZED_TRACK_IDS = [
  'rain-light',
  'rain-steady',
  'rain-tent',
  'rain-window',
  'rain-distant-thunder',
  'rain-drizzle',
  'rain-heavy',
  'rain-tin-roof',
  'ocean-gentle-shore',
  'wind-soft-breeze',
  'wind-pines',
  'brainwave-delta-2hz',
  'music-lamp-on-the-landing',
  'music-slow-snowfall',
];

/** Builds the content pack that Playwright's server imports. Narrated titles are only copied. */
async function buildPack() {
  const { listTrackSources } = await import('../../content/pack/sources');
  const narratedIds = listTrackSources()
    .filter(({ audio }) => audio.type === 'recording')
    .map(({ metadata }) => metadata.id);
  const options = ['--output', PACK_DIRECTORY, '--only', ...narratedIds, ...SYNTHESIZED_TRACK_IDS];
  const { status, error } = spawnSync('npm', ['run', '-s', 'content:build', '--', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) throw error;
  process.exitCode = status ?? 1;
}

void buildPack();
