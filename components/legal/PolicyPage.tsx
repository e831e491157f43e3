import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportRow } from '../settings/SupportRow';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SECTIONS = {
  terms: [
    { key: 'terms.sections.medical', icon: 'medkit-outline' },
    { key: 'terms.sections.alarm', icon: 'alarm-outline' },
    { key: 'terms.sections.subscription', icon: 'card-outline' },
    { key: 'terms.sections.expiry', icon: 'lock-closed-outline' },
    { key: 'terms.sections.content', icon: 'musical-notes-outline' },
  ],
  privacy: [
    { key: 'privacy.sections.device', icon: 'phone-portrait-outline' },
    { key: 'privacy.sections.microphone', icon: 'mic-outline' },
    { key: 'privacy.sections.server', icon: 'server-outline' },
    { key: 'privacy.sections.sharing', icon: 'share-outline' },
    { key: 'privacy.sections.deletion', icon: 'trash-outline' },
  ],
} as const;

export function PolicyPage({ policy }: { policy: keyof typeof SECTIONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t(`settings.legal.${policy}.title`)} />}>
      {SECTIONS[policy].map(({ key, icon }) => (
        <Card key={key}>
          <Row gap="md">
            <Icon name={icon} color="primaryText" />
            <Text role="heading" variant="titleSmall">
              {t(`settings.legal.${key}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary">{t(`settings.legal.${key}.body`)}</Text>
        </Card>
      ))}
      <Card>
        <SupportRow />
      </Card>
    </Screen>
  );
}
