import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useDriveStore } from '../hooks/useDriveStore';
import { panelStyles } from './panelStyles';

type Props = { size: number };

/** Its figures do not scale with the system text size, because its circle cannot. */
export function SpeedDial({ size }: Props) {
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
        panelStyles.circle,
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

const styles = StyleSheet.create({
  speed: { lineHeight: 26, fontVariant: ['tabular-nums'] },
});
