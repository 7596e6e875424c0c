import { Dimensions } from 'react-native';

import { textVariants } from '@/ui/theme';

/** The limit that the kit sets with `maxFontSizeMultiplier`, which a browser ignores. */
const CAPPED_FONT_SCALE = 1.5;

const CAPPED_SIZES: readonly number[] = [
  textVariants.display,
  textVariants.title,
].flatMap(({ fontSize, lineHeight }) => [fontSize, lineHeight]);

/** Takes the place of the system's text size. Call it once, before the first render. */
export function applyBrowserFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const cappedScale = Math.min(fontScale, CAPPED_FONT_SCALE);
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>:root { --font-scale: ${fontScale} } [role=tab] { --font-scale: ${cappedScale} }</style>`,
  );

  // Style rules are inserted as screens load, so each DOM change rescans them.
  new MutationObserver(() => {
    const rules = [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule);
    for (const { style } of rules) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        const scale = CAPPED_SIZES.includes(parseFloat(value))
          ? cappedScale
          : 'var(--font-scale)';
        if (value.endsWith('px'))
          style.setProperty(property, `calc(${value} * ${scale})`);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
