import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { useSession } from '@/hooks/use-session';
import type { Habit } from '@/types/api';

type Props = { habit: Habit; onDeleted: () => void; onCancel: () => void };

export function DeleteHabitDialog({ habit, onDeleted, onCancel }: Props): ReactElement {
  const { sync } = useSession();

  function deleteHabit(): void {
    sync.enqueue({ type: 'deleteHabit', habitId: habit.id });
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={`Delete ${habit.name}?`}
      message="Its ticks go too, on every day. An archived habit keeps them."
      confirmLabel="Delete habit"
      isDestructive
      onConfirm={deleteHabit}
      onCancel={onCancel}
    />
  );
}
