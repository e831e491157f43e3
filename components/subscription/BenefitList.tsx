import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BENEFITS = [
  { name: 'library', icon: 'library-outline' },
  { name: 'mixes', icon: 'options-outline' },
  { name: 'history', icon: 'stats-chart-outline' },
  { name: 'export', icon: 'document-text-outline' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon name={icon} color="accent" />
          <Text>{t(`paywall.benefits.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}
