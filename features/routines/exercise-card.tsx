import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AddButton } from '@/components/add-button';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { EMPTY_SET, resolveSets } from '@/features/routines/set-drafts';
import { SetColumnLabels, SetRow } from '@/features/routines/set-row';
import type { ExerciseDraft, SetDraft } from '@/store/gym-session';
import type { Units } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';

type Props = {
  exercise: ExerciseDraft;
  units: Units;
  showsAllErrors: boolean;
  onChange: (exerciseId: string, sets: SetDraft[]) => void;
};

export const ExerciseCard = memo(function ExerciseCard({
  exercise: { id, name, sets },
  units,
  showsAllErrors,
  onChange,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {name}
      </Text>
      <SetColumnLabels units={units} />
      {resolveSets(sets, units).map((set, index) => (
        <SetRow
          key={index}
          exerciseName={name}
          setNo={index + 1}
          set={set}
          units={units}
          // Missing reps are no error while the user is still on the weight.
          showsError={showsAllErrors || set.draft.isDone || set.reps !== ''}
          onChange={(draft) =>
            onChange(
              id,
              sets.map((other, otherIndex) => (otherIndex === index ? draft : other)),
            )
          }
        />
      ))}
      <Row justify="space-between" wrap>
        {sets.length < API_LIMITS.SetLog.setNo.maximum && (
          <AddButton
            label="Add a set"
            accessibilityLabel={`Add a set of ${name}`}
            onPress={() => onChange(id, [...sets, EMPTY_SET])}
          />
        )}
        {sets.length > 0 && (
          <Button
            aria-label={`Remove the last set of ${name}`}
            label="Remove last"
            variant="mutedText"
            onPress={() => onChange(id, sets.slice(0, -1))}
            style={styles.remove}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14, paddingBottom: 4 },
  remove: { paddingHorizontal: 2 },
});
