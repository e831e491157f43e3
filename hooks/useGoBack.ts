import { useNavigation, useRouter } from 'expo-router';

import { useHomePath } from './useHomePath';

/** Leaves the screen, to Home if a deep link left nothing behind it. A second call does nothing. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  const homePath = useHomePath();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(homePath);
  };
}
