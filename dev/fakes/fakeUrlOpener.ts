import type { UrlOpener } from '@/types/platform/sharing';

export interface FakeUrlOpener extends UrlOpener {
  openedUrls: string[];
  /** False behaves like a phone that has no app for any URL. */
  canOpenUrls: boolean;
}

export function createFakeUrlOpener(): FakeUrlOpener {
  const opener: FakeUrlOpener = {
    openedUrls: [],
    canOpenUrls: true,
    async open(url) {
      if (!opener.canOpenUrls) throw new Error(`No app can open "${url}".`);
      opener.openedUrls.push(url);
    },
  };
  return opener;
}
