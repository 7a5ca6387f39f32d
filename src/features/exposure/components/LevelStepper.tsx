import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import type { LevelProgress } from '../levelProgress';

type Props = { levels: readonly LevelProgress[] };

export function LevelStepper({ levels }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {levels.map(({ definition: { level }, isComplete, isUnlocked }) => {
        const openStatus = isUnlocked ? 'unlocked' : 'locked';
        return (
          <Fragment key={level}>
            {level > 1 && (
              <View style={[styles.link, isUnlocked && styles.complete]} />
            )}
            <View
              accessible
              role="img"
              aria-label={t('exposure.levelStatus', {
                level,
                status: t(`exposure.${isComplete ? 'complete' : openStatus}`),
              })}
              style={[
                styles.step,
                isUnlocked && styles.unlocked,
                isComplete && styles.complete,
              ]}
            >
              {isComplete ? (
                <Icon name="check" size={22} color="onAccent" />
              ) : (
                <AppText
                  variant="bodyStrong"
                  maxFontSizeMultiplier={maxFontScales.limited}
                  color={isUnlocked ? 'accent' : 'textSecondary'}
                >
                  {level}
                </AppText>
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: {
    flex: 1,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  step: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  unlocked: { borderColor: colors.accent },
  complete: { borderColor: colors.success, backgroundColor: colors.success },
});
