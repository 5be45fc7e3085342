import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { useJournal } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { downloadExport } from '@/services/api/account';
import { describeError } from '@/services/api/api-error';
import { getLocalDateTime } from '@/services/device/clock';
import { waitForEmptyQueue } from '@/services/sync/wait-for-empty-queue';

export function ExportRow(): ReactElement {
  const navigation = useNavigation();
  const { fileSharer, clock } = useServices();
  const session = useSession();
  const showToast = useToast();
  const isPremium = useJournal(({ account }) => account.tier === 'premium');
  const [isExporting, setIsExporting] = useState(false);

  async function exportJournal(): Promise<void> {
    setIsExporting(true);
    try {
      if (await waitForEmptyQueue(session))
        await fileSharer.shareCsv(
          `dayleaf-${getLocalDateTime(clock).date}.csv`,
          await downloadExport(session.api),
        );
      else
        showToast({ message: "Some changes haven't been sent yet. Try again when you're online." });
    } catch (error) {
      showToast({
        message: describeError(error, {
          premium_required: 'Export needs an active Premium subscription.',
        }),
      });
      session.sync.markStale(({ type }) => type === 'account');
    }
    setIsExporting(false);
  }

  if (!isPremium)
    return (
      <ListRow
        icon="download"
        title="Export data"
        accessory={<Badge label="Premium" accent="amber" />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  return (
    <ListRow
      icon="download"
      title="Export data"
      value={isExporting ? 'Preparing…' : 'CSV'}
      onPress={isExporting ? undefined : exportJournal}
    />
  );
}
