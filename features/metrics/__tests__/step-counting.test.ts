import { startStepCounting } from '@/features/metrics/step-counting';
import { TODAY } from '@/test/factories';
import { createSignedInPhone, launchHeadless, type Phone } from '@/test/fake-phone';

const MINUTE_MS = 60_000;

async function launchCounting(phone: Phone) {
  const session = (await launchHeadless(phone)).getSession();
  return { session, stopCounting: startStepCounting(phone.services, session) };
}

afterEach(() => jest.clearAllTimers());

test('a pedometer with history fills in the last seven days', async () => {
  const phone = await createSignedInPhone();
  phone.services.pedometer.countSteps = async () => 4000;

  await launchCounting(phone);
  await jest.advanceTimersByTimeAsync(10);

  expect(Object.values(phone.user.metrics).map(({ steps }) => steps)).toEqual(Array(7).fill(4000));
});

test('a pedometer without history accumulates across launches', async () => {
  const phone = await createSignedInPhone();
  const { session, stopCounting } = await launchCounting(phone);
  phone.services.pedometer.emitSteps(100);
  stopCounting();
  await session.close();

  await launchCounting(phone);
  phone.services.pedometer.emitSteps(50);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(phone.user.metrics[TODAY]?.steps).toBe(150);
});

test('steps after midnight count on the new day', async () => {
  const phone = await createSignedInPhone();
  await launchCounting(phone);
  phone.services.pedometer.emitSteps(100);

  phone.services.clock.setInstant('2027-01-13T00:01:00+01:00');
  phone.services.pedometer.emitSteps(20);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(phone.user.metrics).toMatchObject({
    [TODAY]: { steps: 100 },
    '2027-01-13': { steps: 20 },
  });
});

test('ten minutes of walking offline leave one mutation in the queue', async () => {
  const phone = await createSignedInPhone();
  phone.network.setOnline(false);
  const { session } = await launchCounting(phone);

  for (let second = 0; second < 600; second += 1) {
    phone.services.pedometer.emitSteps(2);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(session.stores.journal.getState().queue).toMatchObject([{ mutation: { steps: 1200 } }]);
});
