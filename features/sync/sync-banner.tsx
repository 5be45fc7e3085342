import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { describeMutation } from '@/features/sync/describe-mutation';
import { RejectedChangesSheet } from '@/features/sync/rejected-changes-sheet';
import { useSession, useStatus } from '@/hooks/use-session';
import type { QueuedMutation, RejectedMutation } from '@/store/mutations';
import { formatCount } from '@/utils/numbers';

// A retry or two is routine on a phone, and not worth a banner.
const STALLED_FAILURE_COUNT = 3;

function RejectedBanner({ rejections }: { rejections: RejectedMutation[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        accent="amber"
        icon="create-outline"
        message={`${formatCount(rejections.length, 'change')} couldn't be saved.`}
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      {isOpen && <RejectedChangesSheet rejections={rejections} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function StalledBanner({ head }: { head: QueuedMutation }): ReactElement {
  const { sync } = useSession();
  const [isOpen, setIsOpen] = useState(false);

  function retryNow(): void {
    setIsOpen(false);
    sync.refresh();
  }

  return (
    <>
      <Banner
        icon="cloud-upload-outline"
        message="Dayleaf isn't answering. Everything is saved on this phone."
        action={{ label: 'Details', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet
          title="Waiting to send"
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <Button label="Try now" onPress={retryNow} />
              <Button
                label="Set this change aside"
                variant="text"
                onPress={() => sync.setAsideHead()}
              />
            </>
          }
        >
          <Text variant="strong" numberOfLines={4}>
            {describeMutation(head.mutation)}
          </Text>
          <Text color="textMuted">
            Dayleaf keeps trying by itself. Setting this change aside lets the ones after it go
            first, and you can send it again later.
          </Text>
        </Sheet>
      )}
    </>
  );
}

/** Says why the phone and the server differ, when they do. */
export function SyncBanner(): ReactElement | null {
  const { stores } = useSession();
  const isOnline = useStatus((status) => status.isOnline);
  const hasStorageError = useStatus((status) => status.hasStorageError);
  const isStalled = useStatus(({ failureCount }) => failureCount >= STALLED_FAILURE_COUNT);
  const rejections = useStore(stores.journal, ({ rejected }) => rejected);
  const stalledHead = useStore(stores.journal, ({ queue }) => (isStalled ? queue[0] : undefined));

  function renderBanner(): ReactElement | null {
    if (hasStorageError) {
      return (
        <Banner
          accent="amber"
          icon="phone-portrait-outline"
          message="This phone has no room to save. Free some space, and keep Dayleaf open until you're online."
          action={{ label: 'Try again', onPress: stores.saveChanges }}
        />
      );
    }

    if (!isOnline)
      return (
        <Banner
          icon="cloud-offline-outline"
          message="You're offline. Everything is saved on this phone."
        />
      );
    return stalledHead ? <StalledBanner head={stalledHead} /> : null;
  }

  const banner = renderBanner();
  if (!banner && rejections.length === 0) return null;
  return (
    <View style={styles.banners}>
      {banner}
      {rejections.length > 0 && <RejectedBanner rejections={rejections} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
