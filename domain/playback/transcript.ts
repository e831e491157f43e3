import type { Transcript } from '@/types/catalog';

/** A player can report a position slightly before the one that it was asked to seek to. */
const SEEK_TOLERANCE_SEC = 0.1;
const RESUME_STEP_SEC = 10;

/** The sentence being read, or the last one read during a pause. */
export function findSentenceIndex({ sentences }: Transcript, positionSec: number): number {
  const nextIndex = sentences.findIndex(
    ({ startSec }) => startSec > positionSec + SEEK_TOLERANCE_SEC,
  );
  return Math.max(0, (nextIndex === -1 ? sentences.length : nextIndex) - 1);
}

/**
 * The start, in `target`, of the sentence at `positionSec` in `source`. Both time the same text,
 * possibly for different voices. Without a transcript it rounds down to `RESUME_STEP_SEC`.
 */
export function findResumeSec(
  positionSec: number,
  source: Transcript | null,
  target: Transcript | null,
): number {
  if (!source || !target) return Math.floor(positionSec / RESUME_STEP_SEC) * RESUME_STEP_SEC;
  const index = findSentenceIndex(source, positionSec);
  return index === 0 ? 0 : target.sentences[index].startSec;
}

/** The text with the recording's pauses, for another voice to read. */
export function listSpokenSentences({
  sentences,
}: Transcript): { text: string; pauseAfterSec: number }[] {
  return sentences.map(({ text, endSec }, index) => ({
    text,
    pauseAfterSec: Math.max(0, (sentences[index + 1]?.startSec ?? endSec) - endSec),
  }));
}

export function listParagraphs({ sentences }: Transcript, language: string): string[] {
  const paragraphs = new Map<number, string[]>();
  for (const { text, paragraphIndex } of sentences) {
    paragraphs.set(paragraphIndex, [...(paragraphs.get(paragraphIndex) ?? []), text]);
  }
  const separator = language === 'ja' ? '' : ' ';
  return [...paragraphs.values()].map((texts) => texts.join(separator));
}
