import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { layout } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const EXIT_ICONS = { back: 'chevron-back', close: 'close', collapse: 'chevron-down' } as const;

interface ScreenHeaderProps {
  title?: string;
  exit?: keyof typeof EXIT_ICONS;
  isOnImage?: boolean;
  trailing?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function ScreenHeader({
  title,
  exit = 'back',
  isOnImage,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row gap="sm">
      <IconButton
        icon={EXIT_ICONS[exit]}
        tone={isOnImage ? 'onImage' : 'neutral'}
        label={t(exit === 'back' ? 'common.back' : 'common.close')}
        onPress={goBack}
      />
      <Column fill>
        {title !== undefined && (
          <Text role="heading" variant="titleSmall" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Column>
      <View style={{ minWidth: layout.touchTarget }}>{trailing}</View>
    </Row>
  );
}
