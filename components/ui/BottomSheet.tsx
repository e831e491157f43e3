import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { Touchable } from './Touchable';

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  onClose(): void;
}

/** Open while mounted. iOS presents one sheet at a time, so never open one from another. */
export function BottomSheet({ title, children, onClose }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Touchable
            role="none"
            aria-hidden
            focusable={false}
            style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
            onPress={onClose}
          />
          <View style={styles.sheet}>
            <Row justify="space-between" gap="md" style={styles.header}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.xl },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
        {/* An Android modal is a window of its own, above the root's toasts. */}
        {Platform.OS === 'android' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: layout.screenMargin },
});
