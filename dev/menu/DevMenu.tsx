import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, layout, radii, spacing } from '@/theme';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AccountSection } from './AccountSection';
import { HealthSection } from './HealthSection';
import { NightSection } from './NightSection';
import { PhoneSection } from './PhoneSection';
import { PlaybackSection } from './PlaybackSection';
import type { DevControls } from '../devControls';

/** Opens from a handle that stays within the right screen margin. */
export function DevMenu({ controls }: { controls: DevControls }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.handleBar} />
      </Pressable>
    );
  }
  return (
    <View style={styles.panel}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="title">Dev menu</Text>
        <IconButton icon="close" label="Close dev menu" onPress={close} />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <NightSection controls={controls} onClose={close} />
        <AccountSection controls={controls} />
        <PhoneSection fakes={controls.fakes} />
        <PlaybackSection controls={controls} />
        <HealthSection controls={controls} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: layout.screenMargin,
    height: 64,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handleBar: {
    width: 5,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  panel: {
    position: 'absolute',
    top: '25%',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.sheet,
  },
  header: { padding: spacing.lg },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
