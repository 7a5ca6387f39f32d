import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { StatRow } from '../../../shared/components/StatRow';
import { spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatMileCount } from '../../../shared/utils/format';
import { CalmRatingCard } from '../components/CalmRatingCard';
import { LevelProgressBar } from '../components/LevelProgressBar';
import { LevelProgressGate } from '../components/LevelProgressGate';
import { LevelStepper } from '../components/LevelStepper';
import { selectCalmRatings, sumPracticeDrives } from '../driveStatistics';
import { useAllDrives } from '../hooks/useAllDrives';
import { useLevelProgress } from '../hooks/useLevelProgress';

export function ExposureProgressScreen({
  navigation,
}: ScreenProps<'ExposureProgress'>) {
  const { t } = useTranslation();
  const { levels, currentLevel, completionCount } = useLevelProgress();
  const drives = useAllDrives();
  const { distanceM, durationS } = sumPracticeDrives(drives);
  const newlyUnlockedLevel = levels.find(
    level =>
      level.definition.level > 1 &&
      level.isUnlocked &&
      level.completionCount === 0,
  );

  return (
    <Screen
      backdropTone="success"
      header={
        <ScreenHeader
          title={t('exposure.progress.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t(
            completionCount > 0
              ? 'exposure.progress.nextDrive'
              : 'exposure.progress.firstDrive',
          )}
          onPress={() => navigation.popTo('Exposure')}
        />
      }
    >
      <LevelProgressGate>
        <OfflineBanner />
        <Card style={styles.card}>
          <LevelStepper levels={levels} />
          <View>
            <AppText variant="label" color="textSecondary">
              {t('exposure.level', { level: currentLevel.definition.level })}
            </AppText>
            <AppText role="heading" variant="title">
              {currentLevel.definition.name}
            </AppText>
            {completionCount === 0 && (
              <AppText variant="caption" color="textSecondary">
                {t('exposure.cardEmpty')}
              </AppText>
            )}
            {newlyUnlockedLevel && (
              <AppText variant="caption" color="success">
                {t('exposure.progress.levelUnlocked', {
                  level: newlyUnlockedLevel.definition.level,
                })}
              </AppText>
            )}
          </View>
          <LevelProgressBar progress={currentLevel} />
        </Card>
        <Card>
          <StatRow
            isLarge
            stats={[
              {
                value: String(completionCount),
                label: t('exposure.progress.loops', { count: completionCount }),
              },
              {
                value: formatMileCount(distanceM),
                label: t('exposure.progress.miles'),
              },
              {
                value: String(Math.round(durationS / 60)),
                label: t('exposure.progress.minutes'),
              },
            ]}
          />
        </Card>
        <CalmRatingCard ratings={selectCalmRatings(drives)} />
      </LevelProgressGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
