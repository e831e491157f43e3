import { RAIN_PARTS } from './rain';

export const PARTS = { ...RAIN_PARTS };

export type PartName = keyof typeof PARTS;
