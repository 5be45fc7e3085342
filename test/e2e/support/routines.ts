import { addDays } from '@/utils/dates';

import { getToday, type TestAccount } from './accounts';

/** Creates "Upper body", whose last session was 3 × 8 at 60 kg of its first exercise. */
export async function seedRoutine({ callApi }: TestAccount) {
  const routine = await callApi('POST', '/routines', {
    name: 'Upper body',
    exercises: [{ name: 'Bench press' }, { name: 'Seated row' }],
  });
  const [{ id: exerciseId, name: exerciseName }] = routine.exercises;
  await callApi('POST', '/gym-sessions', {
    routineId: routine.id,
    name: routine.name,
    date: addDays(getToday(), -4),
    time: '18:00',
    durationMin: 40,
    sets: [1, 2, 3].map((setNo) => ({ exerciseId, exerciseName, setNo, reps: 8, weightKg: 60 })),
  });
}
