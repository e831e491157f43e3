import type { Recording } from '../dataset';

/** Maps each source group to a fold. Groups with snores go first, to spread them evenly. */
export function assignFolds(
  recordings: Pick<Recording, 'label' | 'source_group'>[],
  foldCount: number,
): Record<string, number> {
  const snores = recordings.filter(({ label }) => label === 'snore');
  const groups = new Set([...snores, ...recordings].map((recording) => recording.source_group));
  return Object.fromEntries([...groups].map((group, index) => [group, index % foldCount]));
}
