import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isBundled } from '@/domain/catalog/tracks';
import { useServices } from '@/hooks/useServices';
import type { Availability, CatalogTrack } from '@/types/media';

import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const BADGE_SIZE = 22;
const RING_SIZE = 16;
const ICON_SIZE = 12;

interface SoundBadgeProps {
  track: CatalogTrack;
  availability: Availability;
  isInMix: boolean;
}

/** Marks a sound as locked, unavailable, downloading or stored on the phone. */
export function SoundBadge({ track, availability, isInMix }: SoundBadgeProps): ReactNode {
  const { store } = useServices().downloads;
  const percent = useStore(store, ({ percents }) => percents.get(track.id));
  const isStored = useStore(store, ({ completed }) => completed.has(track.id)) || isBundled(track);

  function renderMark(): ReactNode {
    if (availability === 'locked')
      return <Icon name="lock-closed" size={ICON_SIZE} color="accent" />;
    if (availability === 'unavailableOffline')
      return <Icon name="cloud-offline" size={ICON_SIZE} color="textMuted" />;
    if (percent !== undefined) return <ProgressRing fraction={percent / 100} size={RING_SIZE} />;
    return (
      isStored && (
        <Icon name="arrow-down-circle" size={ICON_SIZE} color={isInMix ? 'text' : 'success'} />
      )
    );
  }

  const mark = renderMark();
  return mark && <View style={styles.badge}>{mark}</View>;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
