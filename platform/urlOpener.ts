import { Linking } from 'react-native';

import type { UrlOpener } from '@/types/platform/sharing';

export function createUrlOpener(): UrlOpener {
  return { open: (url) => Linking.openURL(url) };
}
