import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../shared/account/useProfile';
import { useUpdateProfile } from '../../../shared/account/useUpdateProfile';
import { AppText } from '../../../shared/components/AppText';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import { SettingsCard } from './SettingsCard';

const PROMPT_FREQUENCIES = ['low', 'normal', 'high'] as const;

export function CoachingSettings() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <SettingsCard>
      <SegmentedControl
        label={t('settings.coaching.frequency')}
        description={t('settings.coaching.frequencyDetail')}
        options={PROMPT_FREQUENCIES.map(value => ({
          value,
          label: t(`settings.coaching.${value}`),
        }))}
        value={profile.prompt_frequency}
        onValueChange={value => updateProfile({ prompt_frequency: value })}
      />
      <View accessible style={styles.units}>
        <AppText>{t('settings.coaching.units')}</AppText>
        <AppText color="textSecondary">{t('settings.coaching.miles')}</AppText>
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  units: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
