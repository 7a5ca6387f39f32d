import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors } from '../../../shared/constants/theme';
import {
  convertToMinutes,
  formatMileCount,
  formatTime,
} from '../../../shared/utils/format';
import { useDriveStore } from '../hooks/useDriveStore';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

export function TripProgress() {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  const etaMs = useDriveStore(view => view.etaMs);
  const minutes = useDriveStore(view =>
    convertToMinutes(view.remainingDurationS),
  );
  const miles = useDriveStore(view => formatMileCount(view.remainingDistanceM));

  const hours = Math.floor(minutes / 60);
  const cells = [
    { value: formatTime(etaMs), label: t('drive.eta') },
    hours > 0
      ? {
          value: `${hours}:${String(minutes % 60).padStart(2, '0')}`,
          label: t('drive.hours'),
        }
      : { value: String(minutes), label: t('drive.minutes') },
    { value: miles, label: t('drive.miles', { count: Number(miles) }) },
  ];

  return (
    <View style={styles.row}>
      {cells.map(({ value, label }, index) => (
        <View
          key={index}
          accessible
          style={[styles.cell, index > 0 && styles.divided]}
        >
          {/* Three cells between two 56 pt buttons leave no room to scale. */}
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            maxFontSizeMultiplier={1}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  cell: { flexGrow: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
