import {
  findRuleViolations,
  findSmallTargets,
} from './support/accessibilityChecks';
import { expect, test } from './support/fixtures';

const createDocument = (body: string) =>
  `<html lang="en"><body>${body}</body></html>`;

test('reports a control with no label', async ({ page }) => {
  await page.setContent(createDocument('<button></button>'));

  expect(await findRuleViolations(page)).toEqual([
    expect.stringContaining('button-name'),
  ]);
});

test('reports large text under 4.5:1', async ({ page }) => {
  await page.setContent(createDocument('<h1 style="color: #888">Arrived</h1>'));

  expect(await findRuleViolations(page)).toEqual([
    expect.stringContaining('color-contrast'),
  ]);
});

test('reports low contrast over a gradient', async ({ page }) => {
  await page.setContent(
    createDocument(
      '<p style="color: #333; background: linear-gradient(#000, #222)">Arrived</p>',
    ),
  );

  expect(await findRuleViolations(page)).toEqual([
    expect.stringContaining('color-contrast'),
  ]);
});

test('reports a target under 44 points', async ({ page }) => {
  await page.setContent(
    createDocument('<button style="width: 80px; height: 43px">End</button>'),
  );

  expect(await findSmallTargets(page)).toEqual([
    'target-size: "End" is 80 by 43',
  ]);
});
