import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { useUpdateProfile } from '../../../shared/account/useUpdateProfile';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import type { ScreenProps } from '../../../shared/types/navigation';
import { RouteSettings } from '../../settings/components/RouteSettings';
import { VoicePicker } from '../../settings/components/VoicePicker';
import { LocationIllustration } from '../components/LocationIllustration';
import { LocationReasons } from '../components/LocationReasons';
import { RoutesIllustration } from '../components/RoutesIllustration';
import { StepHeader } from '../components/StepHeader';
import { VoiceIllustration } from '../components/VoiceIllustration';

const STEPS = [
  {
    name: 'location',
    Illustration: LocationIllustration,
    Content: LocationReasons,
  },
  { name: 'voice', Illustration: VoiceIllustration, Content: VoicePicker },
  { name: 'routes', Illustration: RoutesIllustration, Content: RouteSettings },
] as const;

/** Each step is its own entry in the stack, so that the system's back action works. */
export function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding'>) {
  const stepIndex = route.params?.stepIndex ?? 0;
  const { t } = useTranslation();
  const { locationPermissions, crashReporter } = usePlatform();
  const { requestPermission } = useLocationPermission();
  const updateProfile = useUpdateProfile();
  const { name, Illustration, Content } = STEPS[stepIndex] ?? STEPS[0];

  async function requestLocation() {
    if ((await requestPermission()) === 'granted') {
      await locationPermissions.requestBackground();
    }
  }

  async function completeStep() {
    if (name === 'routes') {
      await updateProfile({ onboarding_done: true });
      return;
    }
    if (name === 'location') {
      // Whatever the answer, onboarding goes on. Home links to the system settings.
      await requestLocation().catch(error => crashReporter.captureError(error));
    }
    navigation.navigate('Onboarding', { stepIndex: stepIndex + 1 });
  }

  return (
    <Screen
      backdropTone="accent"
      header={
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={STEPS.length}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t(name === 'routes' ? 'onboarding.finish' : 'common.continue')}
          onPress={completeStep}
        />
      }
    >
      <ScreenIntro
        title={t(`onboarding.${name}.title`)}
        subtitle={t(`onboarding.${name}.subtitle`)}
      />
      <View style={styles.body}>
        <Illustration />
        <Content />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
