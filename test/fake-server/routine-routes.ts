import { buildEntry } from '@/test/factories';
import { deleteRow, type FakeRoutes, getRow } from '@/test/fake-server/fake-user';

function buildExercises(exercises: { id: string; name: string }[]) {
  return exercises.map((exercise, order) => ({ ...exercise, order, lastSets: [] }));
}

export const routineRoutes: FakeRoutes = {
  'GET /routines': ({ user }) => user.routines,

  'POST /routines': ({ user, body }) => {
    user.routines.push({
      ...body,
      lastSessionDate: null,
      exercises: buildExercises(body.exercises),
    });
  },

  'PUT /routines/:id': ({ user, params, body }) =>
    Object.assign(getRow(user.routines, params.id), {
      ...body,
      exercises: buildExercises(body.exercises),
    }),

  'DELETE /routines/:id': ({ user, params }) => deleteRow(user.routines, params.id),

  'POST /gym-sessions': ({ user, body: { id, name, date, time, durationMin, sets } }) => {
    user.entries.push(
      buildEntry({
        id,
        rawText: name,
        date,
        time,
        durationMin,
        setLogs: sets,
        kind: 'activity',
        source: 'routine',
        items: [],
      }),
    );
  },
};
