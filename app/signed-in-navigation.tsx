import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from '@/app/tab-navigator';
import { useNavigationTheme } from '@/app/use-navigation-theme';
import { EntryDetailScreen } from '@/features/entries/entry-detail-screen';
import { HabitsScreen } from '@/features/habits/habits-screen';
import { OnboardingScreen } from '@/features/onboarding/onboarding-screen';
import { PaywallScreen } from '@/features/premium/paywall-screen';
import { ReadingScreen } from '@/features/readings/reading-screen';
import { GymSessionScreen } from '@/features/routines/gym-session-screen';
import { RoutineFormScreen } from '@/features/routines/routine-form-screen';
import { RoutinesScreen } from '@/features/routines/routines-screen';
import { PrivacyScreen } from '@/features/settings/privacy-screen';
import { ProfileScreen } from '@/features/settings/profile-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { useJournal } from '@/hooks/use-journal';

function useIsOnboarded(): boolean {
  return useJournal(({ account }) => account.aiConsentAccepted);
}

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: { if: useNeedsOnboarding, screens: { Onboarding: OnboardingScreen } },
    Journal: {
      if: useIsOnboarded,
      screens: {
        Tabs: TabNavigator,
        EntryDetail: EntryDetailScreen,
        Reading: ReadingScreen,
        Settings: SettingsScreen,
        Profile: ProfileScreen,
        Privacy: PrivacyScreen,
        Paywall: { screen: PaywallScreen, options: { animation: 'slide_from_bottom' } },
        Habits: HabitsScreen,
        Routines: RoutinesScreen,
        RoutineForm: RoutineFormScreen,
        GymSession: { screen: GymSessionScreen, options: { animation: 'slide_from_bottom' } },
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Route names and parameters are inferred from the screens above, for every `useNavigation`.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function SignedInNavigation(): ReactElement {
  return <Navigation theme={useNavigationTheme()} />;
}
