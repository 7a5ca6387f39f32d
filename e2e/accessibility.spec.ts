import {
  findRuleViolations,
  findSmallTargets,
} from './support/accessibilityChecks';
import { expect, test } from './support/fixtures';
import { loadScreenStates } from './support/screenStates';

for (const { id, arrange } of loadScreenStates()) {
  test(`${id} is accessible`, async ({ account, app, page, simulator }) => {
    await arrange({ account, app, page, simulator });

    expect([
      ...(await findRuleViolations(page)),
      ...(await findSmallTargets(page)),
    ]).toEqual([]);
  });
}
