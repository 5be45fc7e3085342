import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitBanner } from '@/components/limit-banner';
import { spacing } from '@/constants/theme';
import { useCreditsLeft } from '@/hooks/use-credits';
import { useSession, useStatus } from '@/hooks/use-session';

/** Shows from the first entry that a limit left without an estimate, until credits are back. */
export function EstimateLimitNotice(): ReactElement | null {
  const { stores } = useSession();
  const counter = useStatus(({ reachedLimit }) => reachedLimit);
  const creditsLeft = useCreditsLeft(counter ?? 'parses');
  if (counter === null || creditsLeft > 0) return null;
  return (
    <View style={styles.notice}>
      <LimitBanner
        counter={counter}
        note="Entries still save."
        onDismiss={() => stores.status.setState({ reachedLimit: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
