import path from 'node:path';

const PACK_DIRECTORY = path.join(__dirname, '../pack');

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

/** The quickest to render. Its audio stands in for the other synthesized tracks, as no test listens. */
const STAND_IN_TRACK_ID = 'brainwave-delta-2hz';

/** Builds the content pack that Playwright's server imports. Narrated titles are only copied. */
async function buildTestPack() {
  const { buildPack } = await import('../../content/pack/buildPack');
  const { listTrackSources } = await import('../../content/pack/sources');
  const { writeTrack } = await import('../../content/pack/writeTrack');
  const sources = listTrackSources().filter(
    ({ audio, metadata }) =>
      audio.type === 'recording' || SYNTHESIZED_TRACK_IDS.includes(metadata.id),
  );
  const { render } = sources.find(({ metadata }) => metadata.id === STAND_IN_TRACK_ID).audio;
  const { tracks } = await buildPack({
    sources: sources.map((source) =>
      source.audio.type === 'recording'
        ? source
        : { ...source, audio: { ...source.audio, render } },
    ),
    outputDirectory: PACK_DIRECTORY,
    concurrency: 2,
    writeTrack,
  });
  console.log(`${tracks.length} tracks in ${PACK_DIRECTORY}`);
}

void buildTestPack();
