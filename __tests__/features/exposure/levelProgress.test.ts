import {
  getLevelProgress,
  selectCurrentLevel,
} from '../../../src/features/exposure/levelProgress';

const createCompletions = (level: number, count: number) =>
  Array.from({ length: count }, (_, index) => ({
    level,
    drive_id: `${level}-${index}`,
  }));

test('keeps level 2 locked after two level 1 drives', () => {
  const levels = getLevelProgress(createCompletions(1, 2), true);

  expect(levels[1].isUnlocked).toBe(false);
});

test('unlocks only level 2 after three level 1 drives', () => {
  const levels = getLevelProgress(createCompletions(1, 3), true);

  expect(levels.map(level => level.isUnlocked)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('still needs Premium for a level that a free driver has unlocked', () => {
  const levels = getLevelProgress(createCompletions(1, 3), false);

  expect(levels[1]).toMatchObject({ isUnlocked: true, needsPremium: true });
});

test('lets a subscriber open every level', () => {
  const levels = getLevelProgress([], true);

  expect(levels.filter(level => level.needsPremium)).toEqual([]);
});

test.each([
  ['a new driver', [], false, 1],
  ['a free driver who has finished level 1', createCompletions(1, 3), false, 1],
  ['a subscriber who has finished level 1', createCompletions(1, 3), true, 2],
  ['a subscriber who has skipped to level 4', createCompletions(4, 1), true, 4],
])(
  'selects the current level of %s',
  (_, completions, isPremium, expectedLevel) => {
    const currentLevel = selectCurrentLevel(
      getLevelProgress(completions, isPremium),
    );

    expect(currentLevel.definition.level).toBe(expectedLevel);
  },
);
