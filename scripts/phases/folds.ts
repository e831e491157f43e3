export interface Fold<Night> {
  training: Night[];
  test: Night[];
}

/** Assigns subjects to folds in turn, so that no subject is on both sides of a fold. */
export function splitBySubject<Night extends { subjectId: string }>(
  nights: readonly Night[],
  maxFoldCount: number,
): Fold<Night>[] {
  const subjectIds = [...new Set(nights.map(({ subjectId }) => subjectId))].sort();
  if (subjectIds.length < 2) {
    throw new Error(`Cross-validation needs 2 or more subjects, found ${subjectIds.length}`);
  }
  const foldCount = Math.min(maxFoldCount, subjectIds.length);
  const getFoldIndex = (night: Night): number => subjectIds.indexOf(night.subjectId) % foldCount;
  return Array.from({ length: foldCount }, (_, foldIndex) => ({
    training: nights.filter((night) => getFoldIndex(night) !== foldIndex),
    test: nights.filter((night) => getFoldIndex(night) === foldIndex),
  }));
}
