import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RANGE_PRESETS, type RangePreset } from '@/domain/export/exportRange';
import { layout } from '@/theme';

import { SegmentedControl } from '../ui/SegmentedControl';

interface RangePresetsProps {
  value: RangePreset | null;
  onChange(preset: RangePreset | null): void;
}

/** Scrolls when enlarged text makes the presets wider than the screen. */
export function RangePresets(props: RangePresetsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View style={styles.control}>
        <SegmentedControl
          label={t('export.period')}
          options={RANGE_PRESETS.map((value) => ({ value, label: t(`export.presets.${value}`) }))}
          {...props}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -layout.screenMargin },
  content: { flexGrow: 1, paddingHorizontal: layout.screenMargin },
  control: { flexGrow: 1 },
});
