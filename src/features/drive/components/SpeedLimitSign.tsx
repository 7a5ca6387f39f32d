import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';
import { panelStyles } from './panelStyles';

type Props = { size: number };

const RING_FRACTION = 0.1;

/** Its figures do not scale with the system text size, because its circle cannot. */
export function SpeedLimitSign({ size }: Props) {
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
      style={[
        panelStyles.circle,
        styles.sign,
        { width: size, height: size, borderWidth: size * RING_FRACTION },
      ]}
    >
      <AppText variant="title" color="signText" maxFontSizeMultiplier={1}>
        {limitMph}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    borderColor: colors.signLimit,
    backgroundColor: colors.text,
  },
});
