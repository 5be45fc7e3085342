import { type FakeRoutes, getMetrics } from '@/test/fake-server/fake-user';

export const metricRoutes: FakeRoutes = {
  'POST /metrics/:date/water': ({ user, params, body }) => {
    const metrics = getMetrics(user, params.date);
    metrics.waterMl = Math.max(0, metrics.waterMl + body.deltaMl);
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
