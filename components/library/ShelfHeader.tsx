import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layout } from '@/theme';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export interface ShelfHeaderProps {
  title: string;
  onSeeAll?(): void;
}

export function ShelfHeader({ title, onSeeAll }: ShelfHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" gap="md" style={{ minHeight: layout.touchTarget }}>
      <Text role="heading" variant="titleSmall">
        {title}
      </Text>
      {onSeeAll && <TextButton label={t('library.seeAll')} onPress={onSeeAll} />}
    </Row>
  );
}
