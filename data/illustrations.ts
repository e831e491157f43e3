import cabin from '@/assets/illustrations/cabin.webp';
import forest from '@/assets/illustrations/forest.webp';
import lake from '@/assets/illustrations/lake.webp';
import rain from '@/assets/illustrations/rain.webp';
import stones from '@/assets/illustrations/stones.webp';
import sunrise from '@/assets/illustrations/sunrise.webp';

export const ILLUSTRATIONS = { cabin, forest, lake, rain, stones, sunrise };

export type IllustrationName = keyof typeof ILLUSTRATIONS;
