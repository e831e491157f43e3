import { i18n } from '.';
import type { Formatter } from './formatter';

const MEGABYTE_BYTES = 1_000_000;
/** The smallest size shown, so that a small file never reads as 0 MB. */
const MIN_MEGABYTES = 0.1;

export function formatFileSize(sizeBytes: number, { formatNumber }: Formatter): string {
  const megabytes = Math.max(sizeBytes / MEGABYTE_BYTES, MIN_MEGABYTES);
  return i18n.t('settings.data.megabytes', { size: formatNumber(megabytes, 1) });
}
