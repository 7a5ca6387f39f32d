import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { findLowRenderedContrast } from './renderedContrast';

const MIN_TARGET_SIZE_PX = 44;

const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'link', 'switch', 'radio', 'checkbox', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join();

/** Rules about a keyboard or a document, neither of which the phone app has. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'document-title'];

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  checks: {
    // WCAG allows large text 3:1. No text is this large, so 4.5:1 applies to all of it.
    'color-contrast': { options: { boldTextPt: 1000, largeTextPt: 1000 } },
  },
};

/** Missing or invalid roles, labels and states, and text with too little contrast. */
export async function findRuleViolations(page: Page): Promise<string[]> {
  const { violations, incomplete } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options(AXE_OPTIONS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const undecidedTextSelectors = incomplete
    .filter(({ id }) => id === 'color-contrast')
    .flatMap(({ nodes }) => nodes.map(({ target }) => String(target)));
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`,
      ),
    ),
    ...(await findLowRenderedContrast(page, undecidedTextSelectors)),
  ];
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSizePx) =>
        controls
          .filter(control => !control.closest('[aria-hidden="true"]'))
          .flatMap(control => {
            const { width, height } = control.getBoundingClientRect();
            const label = control.ariaLabel ?? control.textContent;
            return Math.round(Math.min(width, height)) < minSizePx
              ? [`target-size: "${label}" is ${width} by ${height}`]
              : [];
          }),
      MIN_TARGET_SIZE_PX,
    );
}
