import { AMBIENT_TEXTURES } from './ambient';
import { ASMR_TEXTURES } from './asmr';

export const TEXTURES = { ...AMBIENT_TEXTURES, ...ASMR_TEXTURES };

export type TextureName = keyof typeof TEXTURES;
