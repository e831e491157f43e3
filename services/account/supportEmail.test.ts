import { FREE_LIMITS, PREMIUM_LIMITS } from '@/domain/entitlement/limits';

import { buildSupportEmailUrl } from './supportEmail';

const configuration = { supportEmail: 'support@moonwake.test', version: '1.2.3' };

test('the draft contains only a subject and the version', () => {
  expect(buildSupportEmailUrl(configuration, FREE_LIMITS)).toBe(
    'mailto:support@moonwake.test?subject=Moonwake%20support&body=%0D%0A%0D%0AMoonwake%201.2.3',
  );
});

test('premium marks the subject as priority', () => {
  const url = new URL(buildSupportEmailUrl(configuration, PREMIUM_LIMITS));

  expect(url.searchParams.get('subject')).toBe('[Priority] Moonwake support');
});
