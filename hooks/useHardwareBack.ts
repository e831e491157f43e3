import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `onBack` returns true to keep Android's back button from leaving the screen. */
export function useHardwareBack(onBack: () => boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => subscription.remove();
  }, [onBack]);
}
