import { buildHabit } from '@/test/factories';
import { deleteRow, type FakeRoutes, getRow } from '@/test/fake-server/fake-user';

export const habitRoutes: FakeRoutes = {
  'GET /habits': ({ user }) => user.habits,

  'POST /habits': ({ user, body }) => {
    user.habits.push(buildHabit(body));
  },

  'PATCH /habits/:id': ({ user, params, body }) =>
    Object.assign(getRow(user.habits, params.id), body),

  'DELETE /habits/:id': ({ user, params }) => {
    deleteRow(user.habits, params.id);
    user.habitChecks = user.habitChecks.filter(({ habitId }) => habitId !== params.id);
  },

  'PUT /habits/:id/checks/:date': ({ user, params: { id, date }, body }) => {
    const habitId = getRow(user.habits, id).id;
    user.habitChecks = user.habitChecks.filter(
      (check) => check.habitId !== habitId || check.date !== date,
    );
    user.habitChecks.push({ habitId, date, done: body.done });
  },

  'GET /habit-checks': ({ user, params }) =>
    user.habitChecks.filter(({ date }) => date >= params.startDate && date <= params.endDate),
};
