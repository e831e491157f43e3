import type { DateRange } from './time';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest {
  format: ExportFormat;
  range: DateRange;
  /** Printed on the PDF unless blank. It is never stored. */
  patientName: string;
}

export type ExportRefusal = 'locked' | 'emptyRange' | 'rangeTooLong';
export type ExportOutcome = 'shared' | 'cancelled' | ExportRefusal;
