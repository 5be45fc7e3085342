import { useNavigation } from '@react-navigation/native';

import { useJournal } from '@/hooks/use-journal';

/** The link to the paywall that a limit offers a free user. */
export function usePremiumAction(): { label: string; onPress: () => void } | undefined {
  const navigation = useNavigation();
  const isFree = useJournal(({ account }) => account.tier === 'free');
  return isFree ? { label: 'Get more', onPress: () => navigation.navigate('Paywall') } : undefined;
}
