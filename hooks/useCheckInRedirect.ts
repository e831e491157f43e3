import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Opens the Morning Check-in after a night ends, whether in the app or from a notification. */
export function useCheckInRedirect(): void {
  const router = useRouter();
  const { store } = useServices().tracking;
  const sessionId = useStore(store, (state) => state.checkInSessionId);
  useEffect(() => {
    if (sessionId === null) return;
    store.setState({ checkInSessionId: null });
    router.navigate(`/session/${sessionId}/check-in`);
  }, [router, sessionId, store]);
}
