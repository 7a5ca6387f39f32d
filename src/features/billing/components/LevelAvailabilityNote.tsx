import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import exposureLevels from '../../../shared/api/generated/exposureLevels.json';
import { Card } from '../../../shared/components/Card';
import { IconNote } from '../../../shared/components/IconNote';
import { spacing } from '../../../shared/constants/theme';
import type { LevelsWithoutRoads } from '../../exposure/hooks/useLevelsWithoutRoads';

type Props = { availability: LevelsWithoutRoads };

/** Names the Premium levels that cannot be driven from here, before any purchase. */
export function LevelAvailabilityNote({ availability }: Props) {
  const { t } = useTranslation();
  const { levelsWithoutRoads, status } = availability;
  const levelNames = exposureLevels
    .filter(
      ({ level, premium }) => premium && levelsWithoutRoads.includes(level),
    )
    .map(({ level, name }) =>
      t('billing.levelName', { level, name: name.toLowerCase() }),
    );
  if (levelNames.length > 0) {
    const levels = levelNames.join(t('billing.levelSeparator'));
    return (
      <Card style={styles.note}>
        <IconNote
          icon="map-marker-alert-outline"
          color="caution"
          text={t('billing.unavailableLevels', { levels })}
        />
      </Card>
    );
  }
  if (status === 'checked') {
    return null;
  }
  return (
    <Card style={styles.note}>
      <IconNote
        icon="map-marker-question-outline"
        text={t(`billing.availability.${status}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.sm } });
