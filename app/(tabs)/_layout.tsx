import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TabBar } from '@/components/app/TabBar';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { useCheckInRedirect } from '@/hooks/useCheckInRedirect';
import { HasMiniPlayerContext } from '@/hooks/useContentPadding';

export default function TabsLayout(): ReactNode {
  const [tabBarHeight, setTabBarHeight] = useState(0);
  useCheckInRedirect();
  return (
    <HasMiniPlayerContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <View onLayout={({ nativeEvent }) => setTabBarHeight(nativeEvent.layout.height)}>
            <TabBar {...props} />
          </View>
        )}
      />
      <MiniPlayer bottomOffset={tabBarHeight} />
    </HasMiniPlayerContext>
  );
}
