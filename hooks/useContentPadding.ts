import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/theme';

/** True where the mini player can cover the bottom of the screen. */
export const HasMiniPlayerContext = createContext(false);

/** Padding for scrolling content, which keeps its end clear of whatever lies over it. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const hasMiniPlayer = use(HasMiniPlayerContext);
  return {
    paddingHorizontal: layout.screenMargin,
    paddingBottom: hasMiniPlayer ? layout.miniPlayerClearance : insets.bottom + spacing.xl,
  };
}
