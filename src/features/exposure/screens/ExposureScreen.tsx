import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import type { ScreenProps } from '../../../shared/types/navigation';
import { GpxImportCard } from '../components/GpxImportCard';
import { LevelCard } from '../components/LevelCard';
import { LevelProgressGate } from '../components/LevelProgressGate';
import { StartPointDialog } from '../components/StartPointDialog';
import { useLevelProgress } from '../hooks/useLevelProgress';
import { useLevelsWithoutRoads } from '../hooks/useLevelsWithoutRoads';

export function ExposureScreen({ navigation }: ScreenProps<'Exposure'>) {
  const { t } = useTranslation();
  const { levels, currentLevel } = useLevelProgress();
  const { levelsWithoutRoads } = useLevelsWithoutRoads();
  const [selectedLevel, setSelectedLevel] = useState<number | null>(null);
  const [isChoosingStart, setIsChoosingStart] = useState(false);
  const expandedLevel =
    levels.find(
      level => level.definition.level === selectedLevel && !level.needsPremium,
    ) ?? currentLevel;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('exposure.title')}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="chart-timeline-variant"
              label={t('exposure.progress.title')}
              onPress={() => navigation.navigate('ExposureProgress')}
            />
          }
        />
      }
    >
      <ScreenIntro
        title={t('exposure.heading')}
        subtitle={t('exposure.subtitle')}
      />
      <LevelProgressGate>
        <OfflineBanner message={t('exposure.offline')} />
        {levels.map(progress => {
          const { level } = progress.definition;
          return (
            <LevelCard
              key={level}
              progress={progress}
              isExpanded={progress === expandedLevel}
              hasRoadsNearby={!levelsWithoutRoads.includes(level)}
              onPress={() => {
                // Selected even when locked, so that it is open after a purchase.
                setSelectedLevel(level);
                if (progress.needsPremium) {
                  navigation.navigate('Paywall');
                }
              }}
              onBuildRoute={() => setIsChoosingStart(true)}
            />
          );
        })}
        <GpxImportCard />
      </LevelProgressGate>
      {isChoosingStart && (
        <StartPointDialog
          level={expandedLevel.definition.level}
          onClose={() => setIsChoosingStart(false)}
        />
      )}
    </Screen>
  );
}
