import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';
import { Disclaimer } from '@/components/disclaimer';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { TextField } from '@/components/text-field';
import { spacing, typography } from '@/constants/theme';
import { ActivityEditor } from '@/features/entries/activity-editor';
import { EntryDetailFooter } from '@/features/entries/entry-detail-footer';
import { getEntryHeading, getEntryState } from '@/features/entries/entry-presentation';
import { EntryPropertyChips } from '@/features/entries/entry-property-chips';
import { EntryStateNotice } from '@/features/entries/entry-state-notice';
import { MealEditor } from '@/features/entries/meal-editor';
import { useEntryActions } from '@/features/entries/use-entry-actions';
import { useEntryDraft } from '@/features/entries/use-entry-draft';
import { EntryPhoto } from '@/features/photos/entry-photo';
import { useJournal } from '@/hooks/use-journal';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useResource } from '@/hooks/use-resource';
import { useSession } from '@/hooks/use-session';
import { findEntry, type JournalEntry } from '@/store/journal';

function EntryEditor({ savedEntry }: { savedEntry: JournalEntry }): ReactElement {
  useResource({ type: 'day', date: savedEntry.date });
  const draft = useEntryDraft(savedEntry);
  const { dialog, leaveScreen } = useLeaveConfirmation(draft.hasChanges);
  const actions = useEntryActions(savedEntry, draft, leaveScreen);
  const { entry } = draft;
  const canRepeat =
    draft.isValid && getEntryState(entry) === 'complete' && entry.source !== 'routine';

  // A photo's items come before its note while they wait for review.
  const description = (
    <>
      <TextField
        label="Entry text"
        isLabelHidden
        multiline
        numberOfLines={6}
        enterKeyHint="done"
        blurOnSubmit
        placeholder={entry.hasPhoto ? 'Add a note' : undefined}
        value={entry.rawText}
        error={draft.textError}
        onChangeText={(rawText) => draft.editFields({ rawText })}
        accessory={
          <View style={styles.pencil}>
            <Icon name="pencil" size={17} color="textMuted" />
          </View>
        }
        style={styles.text}
      />
      <EntryPropertyChips draft={draft} />
    </>
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={getEntryHeading(entry)}
          action={
            <IconButton icon="trash-outline" label="Delete entry" onPress={actions.deleteEntry} />
          }
        />
      }
      footer={<EntryDetailFooter draft={draft} actions={actions} />}
    >
      {entry.hasPhoto && <EntryPhoto entry={entry} variant="full" />}
      {entry.confirmed && description}
      <EntryStateNotice entry={entry} hasNewText={draft.changes.rawText !== undefined} />
      {entry.kind === 'food' ? <MealEditor draft={draft} /> : <ActivityEditor draft={draft} />}
      {!entry.confirmed && description}
      <Row>
        <View style={styles.disclaimer}>
          <Disclaimer />
        </View>
        {canRepeat && <Chip label="Log again" icon="repeat" onPress={actions.repeatEntry} />}
      </Row>
      {dialog}
    </ScrollScreen>
  );
}

export function EntryDetailScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactElement | undefined {
  const navigation = useNavigation();
  const { stores } = useSession();
  const currentEntry = useJournal((journal) =>
    findEntry(journal, ({ id }) => id === route.params.entryId),
  );
  // The last known entry stays on screen while it moves between days or slides away after deletion.
  const [entry, setEntry] = useState(currentEntry);
  if (currentEntry && currentEntry !== entry) setEntry(currentEntry);

  // A refused upload leaves nothing to edit. Today explains the refusal.
  const isRefused = useStore(stores.journal, ({ rejected }) =>
    rejected.some(
      ({ mutation }) => 'entry' in mutation && mutation.entry.id === route.params.entryId,
    ),
  );
  useEffect(() => {
    if (isRefused) navigation.goBack();
  }, [isRefused, navigation]);

  return entry && <EntryEditor savedEntry={entry} />;
}

const styles = StyleSheet.create({
  text: { fontFamily: typography.strong.fontFamily },
  disclaimer: { flex: 1 },
  pencil: { paddingRight: spacing.md },
});
