import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { FooterNote } from '@/components/footer-note';
import { LimitBanner } from '@/components/limit-banner';
import { isMeasured } from '@/features/entries/entry-presentation';
import type { EntryActions } from '@/features/entries/use-entry-actions';
import type { EntryDraft } from '@/features/entries/use-entry-draft';
import { useCreditsLeft } from '@/hooks/use-credits';
import { formatCount } from '@/utils/numbers';

type Props = { draft: EntryDraft; actions: EntryActions };

const MIN_BUTTON_WIDTH = 140;

export function EntryDetailFooter({
  draft: { entry, changes, hasChanges, isValid },
  actions,
}: Props): ReactElement {
  const counter = entry.hasPhoto ? 'photos' : 'parses';
  const creditsLeft = useCreditsLeft(counter);
  const hasFailed = entry.status === 'failed';
  const isPending = entry.status === 'pending';
  const mainButton =
    entry.confirmed || (isPending && hasChanges) ? (
      <Button label="Save" disabled={!isValid} onPress={actions.saveEntry} />
    ) : (
      <Button label="Confirm" disabled={!isValid || isPending} onPress={actions.confirmEntry} />
    );

  if (isMeasured(entry)) return mainButton;

  // A new note or a failure calls for another estimate before the review.
  if (!entry.confirmed && !hasFailed && changes.rawText === undefined) {
    return (
      <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
        <Button label="Discard" variant="secondary" onPress={actions.deleteEntry} />
        {mainButton}
      </Columns>
    );
  }

  return (
    <>
      {creditsLeft === 0 && <LimitBanner counter={counter} />}
      <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
        <Button
          label={hasFailed ? 'Retry' : 'Re-estimate'}
          icon="sparkles"
          variant="secondary"
          disabled={!isValid || creditsLeft === 0 || isPending}
          onPress={actions.estimateEntry}
        />
        {mainButton}
      </Columns>
      {creditsLeft > 0 && (
        <FooterNote>
          {hasFailed ? 'Retrying' : 'Re-estimating'} uses 1 of{' '}
          {formatCount(creditsLeft, 'estimate')} left today
        </FooterNote>
      )}
    </>
  );
}
