import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { useUpdateProfile } from '../../../shared/account/useUpdateProfile';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { RouteSettings } from '../../settings/components/RouteSettings';
import { VoicePicker } from '../../settings/components/VoicePicker';
import { LocationStep } from '../components/LocationStep';
import { StepHeader } from '../components/StepHeader';

const STEPS = [
  { name: 'location', Content: LocationStep },
  { name: 'voice', Content: VoicePicker },
  { name: 'routes', Content: RouteSettings },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { locationPermissions, crashReporter } = usePlatform();
  const { requestPermission } = useLocationPermission();
  const updateProfile = useUpdateProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Content } = STEPS[stepIndex] ?? STEPS[0];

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
    setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      key={name}
      backdropTone="accent"
      header={
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={STEPS.length}
          onBack={() => setStepIndex(stepIndex - 1)}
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
      <Content />
    </Screen>
  );
}
