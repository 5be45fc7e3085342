import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MacroLegend } from '@/components/macro-legend';
import { Row } from '@/components/row';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { describeActivity, getEntryState } from '@/features/entries/entry-presentation';
import { useJournal } from '@/hooks/use-journal';
import type { Entry } from '@/types/api';

function Note({ text }: { text: string }): ReactElement | null {
  return text === '' ? null : (
    <Text variant="small" color="textMuted" numberOfLines={2}>
      {text}
    </Text>
  );
}

export function EntryCardDetails({ entry }: { entry: Entry }): ReactElement | null {
  const units = useJournal(({ account }) => account.units);
  const hideCalories = useJournal(({ account }) => account.hideCalories);
  const state = getEntryState(entry);

  if (state === 'pending') {
    return (
      <Row style={styles.shimmer}>
        <Skeleton width={56} height={9} count={3} />
      </Row>
    );
  }
  if (state !== 'complete' || entry.kind === 'leisure') return null;
  if (entry.kind === 'activity') return <Note text={describeActivity(entry, units)} />;
  const itemNames = <Note text={entry.items.map(({ name }) => name).join(' · ')} />;
  if (hideCalories) return itemNames;

  const unknownNames = entry.items.filter(({ estimated }) => !estimated).map(({ name }) => name);
  return (
    <>
      {entry.hasPhoto && entry.rawText !== '' && itemNames}
      <MacroLegend nutrition={entry} compact />
      {unknownNames.length > 0 && <Note text={`No estimate for ${unknownNames.join(', ')}`} />}
    </>
  );
}

const styles = StyleSheet.create({ shimmer: { height: 18 } });
