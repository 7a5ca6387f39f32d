import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { LocationPermissionBanner } from '../../../shared/components/LocationPermissionBanner';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { ControlButton } from '../../drive/components/ControlButton';
import type { DrivePlan } from '../../drive/types';
import { useDriveStart } from '../hooks/useDriveStart';
import { DistantStartDialog } from './DistantStartDialog';

type Props = { plan: DrivePlan | undefined };

export function StartActions({ plan }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const start = useDriveStart(plan);
  const simulationProps = {
    icon: 'play-circle-outline',
    label: t('routePreview.rehearse'),
    onPress: start.startRouteSimulation,
  } as const;

  return (
    <>
      {start.wasStartBlocked && <LocationPermissionBanner />}
      <View style={styles.row}>
        {isLargeText ? (
          <ControlButton disabled={!plan} {...simulationProps} />
        ) : (
          <Button
            variant="secondary"
            isDisabled={!plan}
            style={styles.secondary}
            {...simulationProps}
          />
        )}
        <Button
          icon="navigation"
          label={t('routePreview.start')}
          isDisabled={!plan}
          onPress={start.requestStart}
          style={styles.primary}
        />
      </View>
      {plan && start.distanceToStartM !== null && (
        <DistantStartDialog
          plan={plan}
          distanceM={start.distanceToStartM}
          onStart={start.startDrive}
          onClose={start.cancelStart}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8, flexShrink: 1 },
});
