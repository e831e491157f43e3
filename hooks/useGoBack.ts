import { useNavigation, useRouter } from 'expo-router';

/** Leaves the screen, to Home if a deep link left nothing behind it. A second call does nothing. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
