import { deleteRow, type FakeRoutes } from '@/test/fake-server/fake-user';

export const routineRoutes: FakeRoutes = {
  'GET /routines': ({ user }) => user.routines,

  'DELETE /routines/:id': ({ user, params }) => deleteRow(user.routines, params.id),
};
