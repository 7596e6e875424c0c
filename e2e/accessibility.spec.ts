import { expect } from '@playwright/test';
import axe from 'axe-core';

import { MIN_TARGET_SIZE } from '@/ui/theme';

import { test } from './support/fixtures';
import { visitAllScreens } from './support/visit-all-screens';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ timeout: 600_000 });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no WCAG 2.2 AA violation on any ${colorScheme} screen`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.addInitScript(axe.source);
    await app.launch();

    await visitAllScreens(app, async (screenName) => {
      const violations = await page.evaluate(async (runOnly) => {
        const results = await (
          globalThis as unknown as { axe: typeof axe }
        ).axe.run({ runOnly, resultTypes: ['violations'] });
        return results.violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 160)}`,
        );
      }, WCAG_AA_TAGS);
      expect.soft(violations, screenName).toEqual([]);
    });
  });
}

/** Runs in the page. Lists text that leaves the window, its box or overlaps other text, and small targets. */
function listLayoutProblems(minTargetSize: number): string[] {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const listVisible = (selector: string) =>
    [...root.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      }),
    );
  const findLayer = (element: Element | null): Element | null =>
    !element ||
    element.role === 'status' ||
    getComputedStyle(element).overflowY === 'auto'
      ? element
      : findLayer(element.parentElement);

  const problems: string[] = [];
  const texts = listVisible('[dir=auto]:not(input, textarea)').map(
    (element) => ({
      element,
      box: element.getBoundingClientRect(),
      layer: findLayer(element),
    }),
  );
  for (const [index, { element, box, layer }] of texts.entries()) {
    if (
      box.left < 0 ||
      box.right > innerWidth ||
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4
    ) {
      problems.push(`cut off: ${element.textContent}`);
    }
    for (const other of texts
      .slice(index + 1)
      .filter((text) => text.layer === layer)) {
      const overlapWidth =
        Math.min(box.right, other.box.right) -
        Math.max(box.left, other.box.left);
      const overlapHeight =
        Math.min(box.bottom, other.box.bottom) -
        Math.max(box.top, other.box.top);
      if (overlapWidth > 1 && overlapHeight > 1)
        problems.push(
          `overlap: ${element.textContent} / ${other.element.textContent}`,
        );
    }
  }
  for (const control of listVisible(
    'button, input, textarea, [role=tab], [role=switch], [role=radio], [role=checkbox]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTargetSize)
      problems.push(`small target: ${control.ariaLabel}`);
  }
  return problems;
}

for (const { name, width, height, fontScale } of [
  { name: 'a 320-point phone', width: 320, height: 568, fontScale: 1 },
  {
    name: 'a 320-point phone at 200% text',
    width: 320,
    height: 568,
    fontScale: 2,
  },
  { name: 'a tablet', width: 1024, height: 1366, fontScale: 1 },
]) {
  test(`nothing overlaps, is cut off or is too small on ${name}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.evaluate(
      (scale) => sennightDev.standIns.display.setState({ fontScale: scale }),
      fontScale,
    );
    await app.launch();

    await visitAllScreens(app, async (screenName) => {
      expect
        .soft(
          await page.evaluate(listLayoutProblems, MIN_TARGET_SIZE),
          screenName,
        )
        .toEqual([]);
    });
  });
}
