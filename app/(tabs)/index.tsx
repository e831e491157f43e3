import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeHeader } from '@/components/home/HomeHeader';
import { LastNightCard } from '@/components/home/LastNightCard';
import { NoNightsCard } from '@/components/home/NoNightsCard';
import { NoticeList } from '@/components/home/NoticeList';
import { PendingAlarmBanner } from '@/components/home/PendingAlarmBanner';
import { SleepDebtRow } from '@/components/home/SleepDebtRow';
import { TonightPlanCard } from '@/components/home/TonightPlanCard';
import { HeroImage } from '@/components/ui/HeroImage';
import { QueryContent } from '@/components/ui/QueryContent';
import { ILLUSTRATIONS } from '@/data/illustrations';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLastNight } from '@/hooks/useLastNight';
import { colors, spacing } from '@/theme';

// Fractions of the screen's height.
const HERO_HEIGHT_FRACTION = 0.48;
const SKY_HEIGHT_FRACTION = 0.37;

export default function HomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const contentPadding = useContentPadding();
  const lastNightQuery = useLastNight();
  return (
    <View style={styles.screen}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        <HeroImage
          source={ILLUSTRATIONS.lake}
          height={height * HERO_HEIGHT_FRACTION}
          fadeStart={0.75}
        />
        <View
          style={{ minHeight: height * SKY_HEIGHT_FRACTION, paddingTop: insets.top + spacing.lg }}
        >
          <HomeHeader />
        </View>
        <TonightPlanCard />
        <PendingAlarmBanner />
        <NoticeList />
        <QueryContent query={lastNightQuery} skeletonHeights={[138, 78]}>
          {(lastNight) => (
            <>
              {lastNight ? <LastNightCard {...lastNight} /> : <NoNightsCard />}
              <SleepDebtRow />
            </>
          )}
        </QueryContent>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.controlOnImage,
  },
});
