import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetupWarnings, type SetupWarning } from '@/hooks/useSetupWarnings';
import { colors, layout, radii, spacing } from '@/theme';

import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TOPIC_ICONS = {
  alarm: { name: 'alarm', color: 'error' },
  battery: { name: 'battery-dead-outline', color: 'accent' },
  microphone: { name: 'mic-off-outline', color: 'accent' },
  screen: { name: 'phone-portrait-outline', color: 'primaryText' },
} as const;

function WarningRow({ topic, message, fix }: SetupWarning): ReactNode {
  const row = (
    <Row gap="md" style={styles.row}>
      <Icon {...TOPIC_ICONS[topic]} />
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {message} {fix && <Text variant="captionStrong">{fix.label}</Text>}
        </Text>
      </Column>
      {fix && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Row>
  );
  return fix ? <Touchable onPress={fix.onPress}>{row}</Touchable> : row;
}

/** One panel for all warnings. None is collapsed, because each can spoil the night. */
export function SetupWarnings(): ReactNode {
  const warnings = useSetupWarnings();
  if (warnings.length === 0) return null;
  return (
    <View role="alert" style={styles.panel}>
      {warnings.map((warning, index) => (
        <Fragment key={warning.message}>
          {index > 0 && <Divider />}
          <WarningRow {...warning} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  row: { minHeight: layout.touchTarget, paddingVertical: spacing.sm },
});
