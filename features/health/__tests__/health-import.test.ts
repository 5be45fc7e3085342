import { importHealthRecords } from '@/features/health/health-import';
import { getDay } from '@/store/journal';
import { TODAY } from '@/test/factories';
import { createSignedInPhone, launchHeadless } from '@/test/fake-phone';

const RUN = {
  externalId: 'run-1',
  name: 'Running',
  start: new Date('2027-01-12T06:00:00Z'),
  durationMin: 30.4,
  distanceKm: 5.0049,
  kcalBurned: 340.2,
};
const BEDTIME = new Date('2027-01-11T23:00:00+01:00');

/** Offline, so that what is shown comes from the app's own rules. */
async function launchOffline() {
  const phone = await createSignedInPhone();
  phone.network.setOnline(false);
  const session = (await launchHeadless(phone)).getSession();
  return {
    ...session,
    healthStore: phone.services.healthStore,
    importRecords: () => importHealthRecords(phone.services, session),
    getShownDay: () => getDay(session.stores.journal.getState().journal, TODAY),
  };
}

afterEach(() => jest.clearAllTimers());

test('a workout becomes an activity at its local time', async () => {
  const { healthStore, importRecords, getShownDay } = await launchOffline();
  healthStore.readWorkouts.mockResolvedValue([RUN]);

  await importRecords();

  expect(getShownDay().entries).toMatchObject([
    { source: 'health', time: '07:00', durationMin: 30, distanceKm: 5, kcalBurned: 340 },
  ]);
});

test('a renamed workout is one entry, still renamed, after another import', async () => {
  const { healthStore, importRecords, getShownDay, sync } = await launchOffline();
  healthStore.readWorkouts.mockResolvedValue([RUN]);
  await importRecords();
  sync.enqueue({
    type: 'updateEntry',
    entryId: getShownDay().entries[0]!.id,
    changes: { rawText: 'park run' },
  });

  await importRecords();

  expect(getShownDay().entries).toMatchObject([{ rawText: 'park run' }]);
});

test('a deleted workout stays deleted', async () => {
  const { healthStore, importRecords, getShownDay, sync } = await launchOffline();
  healthStore.readWorkouts.mockResolvedValue([RUN]);
  await importRecords();
  sync.enqueue({ type: 'deleteEntry', entryId: getShownDay().entries[0]!.id });

  await importRecords();

  expect(getShownDay().entries).toEqual([]);
});

test('an impossible distance is left out, and the workout is kept', async () => {
  const { healthStore, importRecords, getShownDay } = await launchOffline();
  healthStore.readWorkouts.mockResolvedValue([{ ...RUN, distanceKm: 5000 }]);

  await importRecords();

  expect(getShownDay().entries).toMatchObject([{ distanceKm: null }]);
});

test('a night imported at 03:00 and again at 08:00 is 450 minutes', async () => {
  const { healthStore, importRecords, getShownDay } = await launchOffline();

  for (const endTime of ['03:00', '06:30']) {
    healthStore.readSleep.mockResolvedValue([
      { start: BEDTIME, end: new Date(`2027-01-12T${endTime}:00+01:00`) },
    ]);
    await importRecords();
  }

  expect(getShownDay().metrics.sleepMin).toBe(450);
});

test('typed sleep wins over imported sleep', async () => {
  const { healthStore, importRecords, getShownDay, sync } = await launchOffline();
  sync.enqueue({ type: 'setSleep', date: TODAY, sleepMin: 400 });
  healthStore.readSleep.mockResolvedValue([
    { start: BEDTIME, end: new Date('2027-01-12T07:00:00+01:00') },
  ]);

  await importRecords();

  expect(getShownDay().metrics.sleepMin).toBe(400);
});

test.each([4000, 5000])("the health store's 4,500 steps replace the phone's %d", async (steps) => {
  const { healthStore, importRecords, getShownDay, sync } = await launchOffline();
  sync.enqueue({ type: 'setSteps', date: TODAY, steps });
  healthStore.countSteps.mockResolvedValue(4500);

  await importRecords();

  expect(getShownDay().metrics.steps).toBe(4500);
});

test('an empty reply queues nothing', async () => {
  const { importRecords, stores } = await launchOffline();

  await importRecords();

  expect(stores.journal.getState().queue).toEqual([]);
});
