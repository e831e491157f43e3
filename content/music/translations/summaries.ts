import { getInstrumentLabels, getTextureLabels } from '.';
import { mapLanguages, type Translations } from '../../pack/translations';
import type { Language } from '../../pack/types';
import { GROOVES } from '../grooves';
import type { InstrumentName } from '../instruments';
import type { PieceDefinition } from '../types';

const SUMMARY_TEMPLATES: Record<Language, (instruments: string, texture?: string) => string> = {
  en: (instruments, texture) => (texture ? `${instruments}, with ${texture}.` : `${instruments}.`),
  es: (instruments, texture) => (texture ? `${instruments}, con ${texture}.` : `${instruments}.`),
  fr: (instruments, texture) => (texture ? `${instruments}, avec ${texture}.` : `${instruments}.`),
  de: (instruments, texture) => (texture ? `${instruments}, dazu ${texture}.` : `${instruments}.`),
  it: (instruments, texture) => (texture ? `${instruments}, con ${texture}.` : `${instruments}.`),
  ja: (instruments, texture) =>
    texture ? `${instruments}の調べに、${texture}を添えて。` : `${instruments}の調べ。`,
};

function listInstruments({
  soloists,
  accompaniment,
  bass,
  groove,
}: PieceDefinition): InstrumentName[] {
  const instruments = [soloists.lead, soloists.second, accompaniment.instrument, bass];
  if (groove) instruments.push(GROOVES[groove].kit);
  return [...new Set(instruments)];
}

function formatList(labels: string[], language: Language): string {
  // en-GB omits the serial comma.
  const list = new Intl.ListFormat(language === 'en' ? 'en-GB' : language).format(labels);
  return `${list[0].toUpperCase()}${list.slice(1)}`;
}

export function buildSummaries(piece: PieceDefinition): Translations {
  const instruments = listInstruments(piece).map(getInstrumentLabels);
  const texture = piece.texture && getTextureLabels(piece.texture);
  return mapLanguages((language) => {
    const labels = instruments.map((instrument) => instrument[language]);
    return SUMMARY_TEMPLATES[language](formatList(labels, language), texture?.[language]);
  });
}
