import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { ListGroup } from '@/components/list-group';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { SetLog, Units } from '@/types/api';
import { formatSet } from '@/utils/units';

type Props = { setLogs: SetLog[]; units: Units };

export function SetLogList({ setLogs, units }: Props): ReactElement | null {
  const namesByExerciseId = new Map(
    setLogs.map(({ exerciseId, exerciseName }) => [exerciseId, exerciseName]),
  );
  if (setLogs.length === 0) return null;
  return (
    <ListGroup>
      {[...namesByExerciseId].map(([exerciseId, name]) => (
        <View key={exerciseId} style={styles.exercise}>
          <Text variant="strong">{name}</Text>
          <Row wrap>
            {setLogs
              .filter((set) => set.exerciseId === exerciseId)
              .map((set) => (
                <Badge key={set.setNo} accent="coral" label={formatSet(set, units)} />
              ))}
          </Row>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ exercise: { gap: spacing.sm, paddingVertical: spacing.md } });
