import type { Limits } from '@/domain/entitlement/limits';
import { i18n } from '@/i18n';
import type { AppConfiguration } from '@/types/platform';

/** The same in every language, so that one mailbox filter finds it. */
const PRIORITY_TAG = '[Priority]';

/** A draft that contains the app's version and nothing about the user. */
export function buildSupportEmailUrl(
  { supportEmail, version }: AppConfiguration,
  limits: Limits,
): string {
  const title = i18n.t('settings.support.subject');
  const subject = limits.hasPrioritySupport ? `${PRIORITY_TAG} ${title}` : title;
  const body = `\r\n\r\n${i18n.t('settings.version', { version })}`;
  return `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
