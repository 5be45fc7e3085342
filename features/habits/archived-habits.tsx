import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { DeleteHabitDialog } from '@/features/habits/delete-habit-dialog';
import { useSession } from '@/hooks/use-session';
import type { Habit } from '@/types/api';

export function ArchivedHabits({ habits }: { habits: Habit[] }): ReactElement {
  const { sync } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [habitToDelete, setHabitToDelete] = useState<Habit | null>(null);
  const closeDialog = (): void => setHabitToDelete(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="archive"
          accent="indigo"
          title="Archived"
          value={String(habits.length)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title="Archived habits" onClose={() => setIsOpen(false)}>
          <Text color="textMuted">These are resting. Past days keep their ticks.</Text>
          <ListGroup>
            {habits.map((habit) => (
              <ListRow
                key={habit.id}
                title={habit.name}
                accessory={
                  <Row gap="xs">
                    <Chip
                      aria-label={`Restore ${habit.name}`}
                      label="Restore"
                      variant="tinted"
                      compact
                      onPress={() =>
                        sync.enqueue({
                          type: 'updateHabit',
                          habitId: habit.id,
                          changes: { archived: false },
                        })
                      }
                    />
                    <IconButton
                      icon="trash-outline"
                      label={`Delete ${habit.name}`}
                      variant="plain"
                      onPress={() => setHabitToDelete(habit)}
                    />
                  </Row>
                }
              />
            ))}
          </ListGroup>
          {habitToDelete && (
            <DeleteHabitDialog
              habit={habitToDelete}
              onDeleted={closeDialog}
              onCancel={closeDialog}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
