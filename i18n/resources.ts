import { en } from '@/locales/en';

export const RESOURCES = { en: { translation: en } };
