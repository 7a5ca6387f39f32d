import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/constants/theme';
import { useDriveController } from '../hooks/useDriveController';
import { useDriveStore } from '../hooks/useDriveStore';
import { useEndConfirmation } from '../hooks/useEndConfirmation';
import { ControlButton } from './ControlButton';
import { DriveText } from './DriveText';
import { SimulationControls } from './SimulationControls';
import { TripProgress } from './TripProgress';

/** End and Mute, around the trip's figures or a route simulation's controls. */
export function DriveControls() {
  const { t } = useTranslation();
  const { setMuted } = useDriveController();
  const isMuted = useDriveStore(view => view.isMuted);
  const simulation = useDriveStore(view => view.simulation);
  const { isTouchLocked, isAwaitingConfirmation, requestEnd } =
    useEndConfirmation();

  function renderCenter() {
    if (simulation) {
      return <SimulationControls simulation={simulation} />;
    }
    if (isAwaitingConfirmation) {
      return (
        <DriveText role="alert" variant="bodyStrong" style={styles.message}>
          {t('drive.endConfirmation')}
        </DriveText>
      );
    }
    return <TripProgress />;
  }

  return (
    <View style={styles.controls}>
      {simulation && (
        <DriveText variant="bodyStrong" color="success" align="center">
          {simulation.stressEventIndex === null
            ? t('drive.simulation.label')
            : t('drive.simulation.stressEvent', {
                number: simulation.stressEventIndex + 1,
                total: simulation.stressEventCount,
              })}
        </DriveText>
      )}
      <View style={styles.row}>
        <ControlButton
          icon="close"
          label={t(simulation ? 'drive.simulation.end' : 'drive.end')}
          accessibilityHint={
            isTouchLocked ? t('drive.endLockedHint') : undefined
          }
          badgeIcon={isTouchLocked ? 'lock' : undefined}
          isHighlighted={isAwaitingConfirmation}
          onPress={requestEnd}
        />
        {renderCenter()}
        <ControlButton
          role="switch"
          aria-checked={isMuted}
          icon={isMuted ? 'volume-off' : 'volume-high'}
          color={isMuted ? 'textSecondary' : 'accent'}
          label={t('drive.mute')}
          onPress={() => setMuted(!isMuted)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm },
});
