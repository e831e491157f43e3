/** Volumes by track id. Every track is free, and the first three mixes use only bundled ones. */
export const STARTER_MIXES = [
  {
    id: 'cabinInTheRain',
    volumes: { 'rain-light': 75, 'fire-campfire': 45, 'white-noise-brown': 20 },
  },
  { id: 'beachAtNight', volumes: { 'ocean-slow-waves': 80, 'nature-crickets': 25 } },
  { id: 'driftingInSpace', volumes: { 'sci-fi-soft-drone': 70, 'white-noise-brown': 45 } },
  { id: 'forestCamp', volumes: { 'nature-crickets': 45, 'water-brook': 50, 'fire-embers': 55 } },
  { id: 'sleeperTrain', volumes: { 'travel-night-train': 70, 'rain-window': 45 } },
  { id: 'winterHearth', volumes: { 'fire-fireplace': 70, 'wind-pines': 45, 'asmr-cat-purr': 30 } },
] as const;
