import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { MessageCard, MessageIcon } from '@/components/message-card';
import { Skeleton } from '@/components/skeleton';
import { spacing } from '@/constants/theme';
import type { ResourceStatus } from '@/hooks/use-resource';
import { useSession } from '@/hooks/use-session';

type Props = {
  status: Exclude<ResourceStatus, 'ready'>;
  /** Completes a sentence, as in "Couldn't load this day". */
  subject: string;
  skeletonHeights: readonly number[];
};

/** The loading, offline and error states of server data that is not on the phone yet. */
export function ResourcePlaceholder({ status, subject, skeletonHeights }: Props): ReactElement {
  const { sync } = useSession();
  switch (status) {
    case 'loading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={`Loading ${subject}`}
          style={styles.skeletons}
        >
          {skeletonHeights.map((height, index) => (
            <Skeleton key={index} height={height} />
          ))}
        </View>
      );
    case 'offline':
      return (
        <MessageCard
          illustration={<MessageIcon icon="cloud-offline" accent="blue" />}
          title="Not loaded yet"
          message={`We'll load ${subject} as soon as you're back online.`}
        />
      );
    case 'error':
      return (
        <MessageCard
          illustration={<MessageIcon icon="cloudy" accent="amber" />}
          title={`Couldn't load ${subject}`}
          message="Dayleaf isn't answering right now. Nothing you've written is lost."
        >
          <Chip label="Try again" icon="refresh" variant="tinted" onPress={() => sync.refresh()} />
        </MessageCard>
      );
  }
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.md } });
