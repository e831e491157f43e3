function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z]+/g) ?? []
  );
}

function computeEditDistance(expected: string[], actual: string[]): number {
  let previousRow = Array.from({ length: actual.length + 1 }, (_, index) => index);
  for (const [rowIndex, expectedWord] of expected.entries()) {
    const row = [rowIndex + 1];
    for (const [index, actualWord] of actual.entries()) {
      const substitutionCost = previousRow[index] + (expectedWord === actualWord ? 0 : 1);
      row.push(Math.min(substitutionCost, previousRow[index + 1] + 1, row[index] + 1));
    }
    previousRow = row;
  }
  return previousRow[actual.length];
}

/** Counts substituted, deleted and inserted English words, ignoring case and punctuation. */
export function countWordErrors(
  reference: string,
  hypothesis: string,
): { errorCount: number; wordCount: number } {
  const expected = splitWords(reference);
  const errorCount = computeEditDistance(expected, splitWords(hypothesis));
  return { errorCount, wordCount: expected.length };
}
