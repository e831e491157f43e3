import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useServices } from './useServices';

/** The returned function opens Sign-in, and calls `onSignedIn` if the user comes back signed in. */
export function useOpenSignIn(): (onSignedIn?: () => void) => void {
  const router = useRouter();
  const { account } = useServices();
  const onSignedInRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const onSignedIn = onSignedInRef.current;
      onSignedInRef.current = undefined;
      if (account.store.getState().account) onSignedIn?.();
    }, [account]),
  );

  return (onSignedIn) => {
    onSignedInRef.current = onSignedIn;
    router.navigate('/sign-in');
  };
}
