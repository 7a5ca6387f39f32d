import { reduceTouchLock } from '../../../../src/features/drive/engine/touchLock';
import type { DriveState } from '../../../../src/features/drive/engine/types';
import { MPS_PER_MPH } from '../../../../src/shared/utils/units';

function isEngagedAfter(speedsMph: (number | null)[]) {
  return speedsMph.reduce<DriveState['touchLock']>(
    (lock, speedMph, second) =>
      reduceTouchLock(lock, speedMph && speedMph * MPS_PER_MPH, second * 1000),
    { isEngaged: false, slowSinceMs: null },
  ).isEngaged;
}

describe('the touch lock', () => {
  it.each([
    ['stays off at 10 mph', [10], false],
    ['engages above 10 mph', [11], true],
    ['stays on between 5 and 10 mph', [20, 7, 7, 7, 7, 7], true],
    ['stays on after 2 s under 5 mph', [20, 4, 4, 4], true],
    ['releases after 3 s under 5 mph', [20, 4, 4, 4, 4], false],
    ['restarts the 3 s when the speed rises', [20, 4, 4, 6, 4, 4], true],
    [
      'stays on while the speed is unknown',
      [20, null, null, null, null, null],
      true,
    ],
    ['stays off while the speed is unknown', [0, null], false],
  ])('%s', (_, speedsMph, expected) => {
    expect(isEngagedAfter(speedsMph)).toBe(expected);
  });
});
