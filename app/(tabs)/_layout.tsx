import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/app/TabBar';
import { useCheckInRedirect } from '@/hooks/useCheckInRedirect';
import { HasMiniPlayerContext } from '@/hooks/useContentPadding';

export default function TabsLayout(): ReactNode {
  useCheckInRedirect();
  return (
    <HasMiniPlayerContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </HasMiniPlayerContext>
  );
}
