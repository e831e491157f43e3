import type { SoundTable } from './types';

export const RAIN_SOUNDS: SoundTable = {
  light: { icon: 'rainy', isFree: true, mix: { lightDrops: 0, rainWash: -2, puddle: -14 } },
  tent: { icon: 'triangle', isFree: true, mix: { tentFabric: 0, distantRain: -6 } },
};
