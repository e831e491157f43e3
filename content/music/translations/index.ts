import path from 'node:path';

import { loadTranslations } from '../../pack/translations';

const resolveFile = (fileName: string): string => path.join(import.meta.dirname, fileName);

export const getCollectionNames = loadTranslations(resolveFile('collections.csv'));
export const getPieceTitles = loadTranslations(resolveFile('pieces.csv'));
export const getInstrumentLabels = loadTranslations(resolveFile('instruments.csv'));
export const getTextureLabels = loadTranslations(resolveFile('textures.csv'));
