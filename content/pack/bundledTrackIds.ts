/** The free tracks that ship inside the app, so that a first night needs no server. */
export const BUNDLED_TRACK_IDS = [
  'rain-light',
  'ocean-slow-waves',
  'white-noise-brown',
  'fire-campfire',
  'nature-crickets',
  'sci-fi-soft-drone',
  'en-the-keepers-log',
  'en-fern-finds-her-den',
  'en-seven-nights-1-arriving',
];
