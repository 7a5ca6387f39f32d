import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { LaunchView } from '../features/auth/components/LaunchView';
import { useSession } from '../features/auth/hooks/useSession';
import { EmailCodeScreen } from '../features/auth/screens/EmailCodeScreen';
import { WelcomeScreen } from '../features/auth/screens/WelcomeScreen';
import { PaywallScreen } from '../features/billing/screens/PaywallScreen';
import { DriveScreen } from '../features/drive/screens/DriveScreen';
import { DriveSummaryScreen } from '../features/drive/screens/DriveSummaryScreen';
import { ExposureProgressScreen } from '../features/exposure/screens/ExposureProgressScreen';
import { ExposureScreen } from '../features/exposure/screens/ExposureScreen';
import { HistoryScreen } from '../features/history/screens/HistoryScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { LegalDocumentScreen } from '../features/legal/screens/LegalDocumentScreen';
import { LicencesScreen } from '../features/legal/screens/LicencesScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { SavedPlacesScreen } from '../features/places/screens/SavedPlacesScreen';
import { RoutePreviewScreen } from '../features/routePreview/screens/RoutePreviewScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { useProfile } from '../shared/account/useProfile';
import { AppErrorBoundary } from '../shared/components/AppErrorBoundary';
import { colors } from '../shared/constants/theme';
import { useIsReduceMotionEnabled } from '../shared/hooks/useIsReduceMotionEnabled';
import type { RootStackParamList } from '../shared/types/navigation';
import { SignedInProviders } from './SignedInProviders';

const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** The first child is the initial screen. */
function StackNavigator({ children }: { children: ReactNode }) {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: 'portrait',
          animation: isReduceMotionEnabled ? 'none' : 'default',
        }}
      >
        {children}
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedOutNavigator() {
  return (
    <StackNavigator>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </StackNavigator>
  );
}

function SignedInNavigator() {
  const profile = useProfile();
  return (
    <StackNavigator>
      {profile.onboarding_done ? (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
          <Stack.Screen
            name="Drive"
            component={DriveScreen}
            options={{
              orientation: 'all',
              gestureEnabled: false,
              animation: 'fade',
            }}
          />
          <Stack.Screen name="DriveSummary" component={DriveSummaryScreen} />
          <Stack.Screen name="Exposure" component={ExposureScreen} />
          <Stack.Screen
            name="ExposureProgress"
            component={ExposureProgressScreen}
          />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          getId={({ params }) => String(params?.stepIndex)}
        />
      )}
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </StackNavigator>
  );
}

export function RootNavigator() {
  const session = useSession();
  switch (session.status) {
    case 'restoring':
      return <LaunchView />;
    case 'restore_failed':
      throw session.error;
    case 'signed_out':
      return <SignedOutNavigator />;
    case 'signed_in':
      return (
        <SignedInProviders key={session.token} account={session.account}>
          {/* Inside the providers, so that a crashed screen does not stop guidance. */}
          <AppErrorBoundary>
            <SignedInNavigator />
          </AppErrorBoundary>
        </SignedInProviders>
      );
  }
}
