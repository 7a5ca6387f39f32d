import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { LocationPermissionBanner } from '../../../shared/components/LocationPermissionBanner';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import type { DrivePlan } from '../../drive/types';
import { useDriveStart } from '../hooks/useDriveStart';

type Props = { plan: DrivePlan | undefined };

export function StartActions({ plan }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { wasStartBlocked, startDrive, startRouteSimulation } = useDriveStart();
  return (
    <>
      {wasStartBlocked && <LocationPermissionBanner />}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={isLargeText ? undefined : 'play-circle-outline'}
          label={t('routePreview.rehearse')}
          isDisabled={!plan}
          onPress={() => plan && startRouteSimulation(plan)}
          style={styles.secondary}
        />
        <Button
          icon={isLargeText ? undefined : 'navigation'}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8 },
});
