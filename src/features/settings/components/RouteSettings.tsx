import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../shared/account/useProfile';
import { useUpdateProfile } from '../../../shared/account/useUpdateProfile';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { ToggleRow } from '../../../shared/components/ToggleRow';
import { SettingsCard } from './SettingsCard';

const LICENCE_TYPES = ['full', 'provisional'] as const;

/** The licence is first, so that large text does not scroll it out of a learner's view. */
export function RouteSettings() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <SettingsCard>
      <SegmentedControl
        label={t('settings.licence.label')}
        description={t(`settings.licence.${profile.licence_type}.detail`)}
        options={LICENCE_TYPES.map(value => ({
          value,
          label: t(`settings.licence.${value}.label`),
        }))}
        value={profile.licence_type}
        onValueChange={value => updateProfile({ licence_type: value })}
      />
      <ToggleRow
        label={t('settings.routes.avoidMotorways')}
        description={t('settings.routes.avoidMotorwaysDetail')}
        value={profile.avoid_motorways}
        onValueChange={value => updateProfile({ avoid_motorways: value })}
      />
      <ToggleRow
        label={t('settings.routes.avoidTraffic')}
        description={t('settings.routes.avoidTrafficDetail')}
        value={profile.avoid_traffic}
        onValueChange={value => updateProfile({ avoid_traffic: value })}
      />
    </SettingsCard>
  );
}
