import type { UrlOpener } from '@/types/platform/sharing';

export interface FakeUrlOpener extends UrlOpener {
  openedUrls: string[];
}

export function createFakeUrlOpener(): FakeUrlOpener {
  const openedUrls: string[] = [];
  return { openedUrls, open: async (url) => void openedUrls.push(url) };
}
