import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';
import { useSession } from '@/hooks/use-session';
import type { Routine } from '@/types/api';
import { formatRelativeDate } from '@/utils/date-formats';

export type RoutineLink = Pick<Routine, 'id' | 'name' | 'lastSessionDate'>;

type Props = { routine: RoutineLink; details?: string; onPress: () => void };

export function RoutineCard({ routine, details, onPress }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isInProgress = useStore(useSession().stores.gym, ({ sessions }) =>
    sessions.some(({ routineId }) => routineId === routine.id),
  );
  const history = routine.lastSessionDate
    ? `Last session: ${formatRelativeDate(routine.lastSessionDate, today)}`
    : 'No sessions yet';
  const actionLabel = isInProgress ? 'Resume' : 'Start';
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.summary}>
          <ListRow
            icon="barbell"
            accent="coral"
            iconSize={sizes.touchTarget}
            title={routine.name}
            description={isInProgress ? 'Session in progress' : history}
            accessory={false}
            onPress={onPress}
          />
        </View>
        <Chip
          aria-label={`${actionLabel} ${routine.name}`}
          label={actionLabel}
          variant={isInProgress ? 'filled' : 'tinted'}
          onPress={() => navigation.navigate('GymSession', { routineId: routine.id })}
        />
      </Row>
      {details !== undefined && (
        <Row style={styles.details}>
          <Text variant="small" color="textMuted" numberOfLines={3} style={styles.summary}>
            {details}
          </Text>
          <Chip aria-label={`Edit ${routine.name}`} label="Edit" compact onPress={onPress} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  summary: { flex: 1 },
  details: { paddingBottom: spacing.md, paddingHorizontal: spacing.xs },
});
