import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AboutSettings } from '../components/AboutSettings';
import { AccountSettings } from '../components/AccountSettings';
import { CoachingSettings } from '../components/CoachingSettings';
import { RouteSettings } from '../components/RouteSettings';
import { SubscriptionSettings } from '../components/SubscriptionSettings';
import { VoicePicker } from '../components/VoicePicker';

const SECTIONS = [
  { name: 'voice', Content: VoicePicker },
  { name: 'coaching', Content: CoachingSettings },
  { name: 'routes', Content: RouteSettings },
  { name: 'subscription', Content: SubscriptionSettings },
  { name: 'account', Content: AccountSettings },
  { name: 'about', Content: AboutSettings },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <OfflineBanner />
      {SECTIONS.map(({ name, Content }) => (
        <View key={name}>
          <SectionHeader title={t(`settings.${name}.title`)} />
          <Content />
        </View>
      ))}
    </Screen>
  );
}
