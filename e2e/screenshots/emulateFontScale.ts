import type { Page } from '@playwright/test';

import { MAX_FONT_SCALES, typography } from '@/theme/typography';

/** The browser has no system font scale, so this overrides the inline sizes of each text style. */
export function emulateFontScale(page: Page, fontScale: number) {
  const rules = Object.entries(typography).map(([variant, { fontSize, lineHeight }]) => {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[variant] ?? fontScale);
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  return page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join('\n'));
}
