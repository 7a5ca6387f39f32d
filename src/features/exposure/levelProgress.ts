import exposureLevels from '../../shared/api/generated/exposureLevels.json';
import type { ExposureCompletion } from '../../shared/api/types';

export type LevelNumber = 1 | 2 | 3 | 4 | 5;
export type ExposureLevel = (typeof exposureLevels)[number] & {
  level: LevelNumber;
};

/** Progress (`isUnlocked`) and payment (`needsPremium`) are independent. */
export interface LevelProgress {
  definition: ExposureLevel;
  completionCount: number;
  isComplete: boolean;
  isUnlocked: boolean;
  needsPremium: boolean;
}

const EXPOSURE_LEVELS = exposureLevels as readonly ExposureLevel[];

export function getLevelProgress(
  completions: readonly ExposureCompletion[],
  isPremium: boolean,
): LevelProgress[] {
  const countCompletions = ({ level }: ExposureLevel) =>
    completions.filter(completion => completion.level === level).length;
  const isComplete = (definition: ExposureLevel) =>
    countCompletions(definition) >= definition.completions_to_unlock_next;

  return EXPOSURE_LEVELS.map((definition, index) => {
    const previousLevel = EXPOSURE_LEVELS[index - 1];
    return {
      definition,
      completionCount: countCompletions(definition),
      isComplete: isComplete(definition),
      isUnlocked: !previousLevel || isComplete(previousLevel),
      needsPremium: definition.premium && !isPremium,
    };
  });
}

/** The highest level that the driver can open and has unlocked or begun. */
export function selectCurrentLevel(
  levels: readonly LevelProgress[],
): LevelProgress {
  return levels.reduce((current, level) =>
    !level.needsPremium && (level.isUnlocked || level.completionCount > 0)
      ? level
      : current,
  );
}
