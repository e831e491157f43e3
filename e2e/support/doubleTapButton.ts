import type { Page } from '@playwright/test';

/** Delivers both taps before the next render, as happens while the JavaScript thread is busy. */
export function doubleTapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}
