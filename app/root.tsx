import Ionicons from '@expo/vector-icons/Ionicons';
import { NunitoSans_500Medium } from '@expo-google-fonts/nunito-sans/500Medium';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { SignedInNavigation } from '@/app/signed-in-navigation';
import { SignedOutNavigation } from '@/app/signed-out-navigation';
import { UnreadableDataScreen } from '@/features/recovery/unreadable-data-screen';
import { useAuthState } from '@/hooks/use-auth-state';
import { SessionContext } from '@/hooks/use-session';

const FONTS = {
  NunitoSans_500Medium,
  NunitoSans_600SemiBold,
  NunitoSans_700Bold,
  NunitoSans_800ExtraBold,
  ...Ionicons.font,
};

export function Root(): ReactElement | null {
  const { phase } = useAuthState();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (areFontsLoaded || fontError !== null) && phase.name !== 'loading';

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  switch (phase.name) {
    case 'unreadable':
      return <UnreadableDataScreen />;
    case 'signedOut':
      return <SignedOutNavigation reason={phase.reason} email={phase.email} />;
    case 'signedIn':
      return (
        <SessionContext value={phase.session}>
          <SignedInNavigation />
        </SessionContext>
      );
  }
}
