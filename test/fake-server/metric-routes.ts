import { buildEntry } from '@/test/factories';
import { type FakeRoutes, getMetrics } from '@/test/fake-server/fake-user';

export const metricRoutes: FakeRoutes = {
  'POST /metrics/:date/water': ({ user, params, body }) => {
    const metrics = getMetrics(user, params.date);
    metrics.waterMl = Math.max(0, metrics.waterMl + body.deltaMl);
  },

  'POST /health/imports': ({ user, body }) => {
    for (const workout of body.workouts)
      user.entries.push(buildEntry({ ...workout, kind: 'activity', source: 'health', items: [] }));
    for (const { date, steps, sleepMin } of body.days) {
      Object.assign(
        getMetrics(user, date),
        steps && { steps, stepsSource: 'health' },
        sleepMin && { sleepMin, sleepSource: 'health' },
      );
    }
  },

  'PUT /metrics/:date': ({ user, params, body }) => {
    const metrics = getMetrics(user, params.date);
    if ('steps' in body && metrics.stepsSource === 'device')
      metrics.steps = Math.max(metrics.steps, body.steps);
    if ('sleepMin' in body)
      Object.assign(metrics, {
        sleepMin: body.sleepMin,
        sleepSource: body.sleepMin === null ? null : 'manual',
      });
  },
};
