import { useMutation } from '@tanstack/react-query';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { MediaOutcome } from '@/types/media';

import { useOpenPaywall } from './useOpenPaywall';
import { useServices } from './useServices';

type MediaAction = () => Promise<MediaOutcome>;

/**
 * Returns a function that runs an action and answers its refusal with sign-in, the paywall or a
 * toast. The action runs again when the user comes back signed in or with premium.
 */
export function useMediaAction(): (action: MediaAction) => void {
  const { t } = useTranslation();
  const router = useRouter();
  const openPaywall = useOpenPaywall();
  const { account, catalog, entitlement, tracking } = useServices();
  const retry = useRef<{ action: MediaAction; isAllowed(): boolean } | null>(null);

  async function runAction(action: MediaAction): Promise<void> {
    const outcome = await action();
    if (outcome === 'done' || outcome === 'cancelled') return;
    if (outcome === 'failed' || outcome === 'unavailableOffline') {
      toast.error(t(`player.refusals.${outcome}`));
      void catalog.refresh();
    } else if (tracking.store.getState().session) {
      // No other screen can open during a night.
      toast.error(t('player.refusals.duringNight'));
    } else if (outcome === 'signInRequired') {
      await account.forgetToken();
      retry.current = { action, isAllowed: () => account.store.getState().account !== null };
      router.navigate('/sign-in');
    } else {
      const { limits } = entitlement.store.getState();
      retry.current = { action, isAllowed: () => entitlement.store.getState().limits !== limits };
      openPaywall(outcome === 'locked' ? 'library' : 'mixLayers');
    }
  }

  const { mutate } = useMutation({ mutationFn: runAction });

  useFocusEffect(
    useCallback(() => {
      const pendingRetry = retry.current;
      retry.current = null;
      if (pendingRetry?.isAllowed()) mutate(pendingRetry.action);
    }, [mutate]),
  );

  return mutate;
}
