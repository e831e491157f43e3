import type { LocalDate } from './time';

export type RecommendationType = 'debt' | 'circadian' | 'environment' | 'coaching';

/** A tip that the user has acted on. Other tips are derived from the history and not stored. */
export interface Recommendation {
  id: string;
  date: LocalDate;
  type: RecommendationType;
  text: string;
  dismissed: boolean;
}
