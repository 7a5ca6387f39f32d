import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { LocationPermissionBanner } from '../../../shared/components/LocationPermissionBanner';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { ControlButton } from '../../drive/components/ControlButton';
import type { DrivePlan } from '../../drive/types';
import { useDriveStart } from '../hooks/useDriveStart';

type Props = { plan: DrivePlan | undefined };

export function StartActions({ plan }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { wasStartBlocked, startDrive, startRouteSimulation } = useDriveStart();
  const simulationProps = {
    icon: 'play-circle-outline',
    label: t('routePreview.rehearse'),
    onPress: () => plan && startRouteSimulation(plan),
  } as const;

  return (
    <>
      {wasStartBlocked && <LocationPermissionBanner />}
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
          onPress={() => plan && startDrive(plan)}
          style={styles.primary}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8, flexShrink: 1 },
});
