import { useTranslation } from 'react-i18next';
import type { SimulationView } from '../controller/DriveView';
import { useDriveController } from '../hooks/useDriveController';
import { ControlButton } from './ControlButton';

type Props = { simulation: SimulationView };

export function SimulationControls({ simulation }: Props) {
  const { t } = useTranslation();
  const { skipToStressEvent, setSimulationPaused } = useDriveController();
  const { isPaused, canSkipToPrevious, canSkipToNext } = simulation;
  return (
    <>
      <ControlButton
        icon="skip-previous"
        label={t('drive.simulation.previous')}
        disabled={!canSkipToPrevious}
        onPress={() => skipToStressEvent('previous')}
      />
      <ControlButton
        isHighlighted
        icon={isPaused ? 'play' : 'pause'}
        label={t(
          isPaused ? 'drive.simulation.resume' : 'drive.simulation.pause',
        )}
        onPress={() => setSimulationPaused(!isPaused)}
      />
      <ControlButton
        icon="skip-next"
        label={t('drive.simulation.next')}
        disabled={!canSkipToNext}
        onPress={() => skipToStressEvent('next')}
      />
    </>
  );
}
