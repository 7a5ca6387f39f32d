import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
} from '../../../shared/constants/theme';

const BAR_HEIGHT = 52;

export function HomeSearchBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        label={t('home.search')}
        onPress={() =>
          navigation.navigate('Search', { purpose: 'destination' })
        }
        style={styles.pill}
      >
        <Icon name="magnify" color="accent" />
        <AppText
          variant="heading"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.limited}
          style={styles.label}
        >
          {t('home.search')}
        </AppText>
      </Touchable>
      <IconButton
        icon="cog-outline"
        variant="overlay"
        size={BAR_HEIGHT}
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.accentDeep,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  label: { flex: 1, fontWeight: '400' },
});
