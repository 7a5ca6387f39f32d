import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { panelStyles } from './panelStyles';

// The figures in both circles are fixed in size, because the circles are.

function SpeedDial({ size }: { size: number }) {
  const { t } = useTranslation();
  const speedMph = useDriveStore(view => view.speedMph);
  return (
    <View
      accessible
      role="img"
      aria-label={
        speedMph === null
          ? t('drive.speedUnknown')
          : t('drive.speed', { speedMph })
      }
      style={[
        panelStyles.overlay,
        styles.circle,
        { width: size, height: size },
      ]}
    >
      <AppText variant="title" maxFontSizeMultiplier={1} style={styles.speed}>
        {speedMph ?? '–'}
      </AppText>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
        {t('drive.speedUnit')}
      </AppText>
    </View>
  );
}

function SpeedLimitSign({ size }: { size: number }) {
  const { t } = useTranslation();
  const limitMph = useDriveStore(view => view.speedLimitMph);
  if (limitMph === null) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('drive.speedLimit', { limitMph })}
      style={[styles.circle, styles.sign, { width: size, height: size }]}
    >
      <AppText variant="title" color="signText" maxFontSizeMultiplier={1}>
        {limitMph}
      </AppText>
    </View>
  );
}

export function SpeedGauges() {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <SpeedDial size={isCompact ? 58 : 68} />
      <SpeedLimitSign size={isCompact ? 52 : 56} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactRow: { gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  speed: { lineHeight: 26, fontVariant: ['tabular-nums'] },
  sign: {
    borderWidth: 6,
    borderColor: colors.signLimit,
    backgroundColor: colors.text,
  },
});
