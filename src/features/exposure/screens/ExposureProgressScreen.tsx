import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../../shared/components/ActionRow';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { StatRow } from '../../../shared/components/StatRow';
import { maxFontScales, spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatMileCount } from '../../../shared/utils/format';
import { CalmRatingCard } from '../components/CalmRatingCard';
import { LevelProgressBar } from '../components/LevelProgressBar';
import { LevelProgressGate } from '../components/LevelProgressGate';
import { LevelStepper } from '../components/LevelStepper';
import { StartPointDialog } from '../components/StartPointDialog';
import { selectCalmRatings, sumPracticeDrives } from '../driveStatistics';
import { useAllDrives } from '../hooks/useAllDrives';
import { useLevelProgress } from '../hooks/useLevelProgress';

export function ExposureProgressScreen({
  navigation,
  route: { params },
}: ScreenProps<'ExposureProgress'>) {
  const { t } = useTranslation();
  const { levels, currentLevel, completionCount } = useLevelProgress();
  const drives = useAllDrives();
  const { distanceM, durationS } = sumPracticeDrives(drives);
  const [isChoosingStart, setIsChoosingStart] = useState(false);
  const shownLevel =
    levels.find(({ definition }) => definition.level === params?.level) ??
    currentLevel;
  const { level, name } = shownLevel.definition;
  const nextLevel = levels.find(
    ({ definition }) => definition.level === level + 1,
  );
  const mileCount = formatMileCount(distanceM);
  const minuteCount = Math.round(durationS / 60);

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
            shownLevel.completionCount > 0
              ? 'exposure.progress.nextDrive'
              : 'exposure.progress.firstDrive',
          )}
          onPress={() => setIsChoosingStart(true)}
        />
      }
    >
      <LevelProgressGate>
        <OfflineBanner />
        <Card style={styles.card}>
          <LevelStepper levels={levels} />
          <View>
            <AppText variant="label" color="textSecondary">
              {t('exposure.level', { level })}
            </AppText>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={maxFontScales.limited}
            >
              {name}
            </AppText>
            {completionCount === 0 && (
              <AppText variant="caption" color="textSecondary">
                {t('exposure.cardEmpty')}
              </AppText>
            )}
          </View>
          <LevelProgressBar progress={shownLevel} />
        </Card>
        {nextLevel?.isUnlocked && (
          <Card hasPadding={false}>
            <ActionRow
              hasChevron
              icon="lock-open-variant-outline"
              tone="success"
              title={t('exposure.progress.levelUnlocked', { level: level + 1 })}
              subtitle={t(
                nextLevel.needsPremium
                  ? 'exposure.progress.levelNeedsPremium'
                  : 'exposure.progress.levelReady',
                {
                  name: nextLevel.definition.name,
                },
              )}
              onPress={() => navigation.popTo('Exposure')}
            />
          </Card>
        )}
        <Card>
          <StatRow
            isLarge
            stats={[
              {
                value: String(completionCount),
                label: t('exposure.progress.loops', { count: completionCount }),
              },
              {
                value: mileCount,
                label: t('exposure.progress.miles', {
                  count: Number(mileCount),
                }),
              },
              {
                value: String(minuteCount),
                label: t('exposure.progress.minutes', { count: minuteCount }),
              },
            ]}
          />
        </Card>
        <CalmRatingCard ratings={selectCalmRatings(drives)} />
      </LevelProgressGate>
      {isChoosingStart && (
        <StartPointDialog
          level={level}
          onClose={() => setIsChoosingStart(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
