import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typography } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';
import { DriveText } from './DriveText';

export function StepDistance() {
  const { t } = useTranslation();
  const distance = useDriveStore(view => view.stepDistance);
  if (!distance) {
    return null;
  }
  if (distance.value === '0') {
    return <DriveText variant="display">{t('drive.here')}</DriveText>;
  }
  return (
    <DriveText variant="display" style={styles.value}>
      {distance.value}{' '}
      <DriveText variant="display" style={styles.unit}>
        {distance.unit}
      </DriveText>
    </DriveText>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  unit: { fontSize: typography.title.fontSize, fontWeight: '600' },
});
