import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '@/hooks/useContentPadding';
import { colors, layout, spacing } from '@/theme';

import { GlowBackground } from './GlowBackground';

interface ScreenProps {
  /** Stays at the top, below the status bar. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place for the primary action. */
  footer?: ReactNode;
  /** Replaces the default glow. */
  background?: ReactNode;
  /** False when the child is a list, which then takes its padding from `useContentPadding`. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background = <GlowBackground />,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>{header}</View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            contentPadding,
            Boolean(footer) && styles.contentAboveFooter,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: layout.screenMargin, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.md },
  list: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: layout.screenMargin, paddingTop: spacing.md },
});
