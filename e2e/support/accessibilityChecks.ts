import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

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

/** Missing or invalid roles, labels and states. */
export async function findRuleViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`,
    ),
  );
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
