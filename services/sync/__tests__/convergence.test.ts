// Drives the real stores and sync loop of two phones through random writes and faults.
import * as fc from 'fast-check';

import { getDay } from '@/store/journal';
import { TODAY } from '@/test/factories';
import { createFakeClock } from '@/test/fake-clock';
import type { NetworkFault } from '@/test/fake-network';
import { FakeServer } from '@/test/fake-server/fake-server';
import { getMetrics } from '@/test/fake-server/fake-user';
import { SimulatedPhone } from '@/test/simulated-phone';

const FAULTS: NetworkFault[] = [
  'lostRequest',
  'lostResponse',
  'noResponse',
  'serverError',
  'rateLimited',
  'captivePortal',
];
const PARSE_LIMIT = 4;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('logEntry', 'editEntry', 'deleteEntry', 'addWater') },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'addFault',
        'restart',
        'goOffline',
        'goOnline',
        'expireTokens',
        'finishEstimates',
      ),
    },
  ),
  fault: fc.constantFrom(...FAULTS),
  // Null starts the next step while this one's request is still in flight.
  delayMs: fc.constantFrom(null, 1, 600, 20_000),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario(steps: Step[]) {
  const clock = createFakeClock();
  const server = new FakeServer(clock);
  const user = server.addUser({
    limits: { parses: PARSE_LIMIT, photos: 3, chats: 10, readings: 2 },
  });
  const phones = [new SimulatedPhone(clock, server, user), new SimulatedPhone(clock, server, user)];
  for (const phone of phones) await phone.restart();

  for (const { phoneIndex, action, fault, delayMs } of steps) {
    const phone = phones[phoneIndex]!;
    await phone.signInIfSignedOut();
    if (action === 'expireTokens') server.revokeTokens();
    else if (action === 'finishEstimates') server.finishEstimates();
    else await phone[action](fault);
    if (delayMs !== null) await jest.advanceTimersByTimeAsync(delayMs);
  }

  // Three passes: one meets an expired token, one sends the queue, one sees the other phone's writes.
  for (let pass = 0; pass < 3; pass += 1) {
    for (const phone of phones) await phone.reconnectWithoutFaults();
    await jest.advanceTimersByTimeAsync(60_000);
  }
  jest.clearAllTimers();
  return { user, phones };
}

function checkProperty(assertOutcome: (outcome: Awaited<ReturnType<typeof runScenario>>) => void) {
  const scenarios = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  return fc.assert(
    fc.asyncProperty(scenarios, async (steps) => assertOutcome(await runScenario(steps))),
    { seed: 20270112, numRuns: 60 },
  );
}

test('every accepted write ends on the server exactly once', () =>
  checkProperty(({ user, phones }) => {
    expect({
      texts: user.entries.map(({ rawText }) => rawText).sort(),
      waterMl: getMetrics(user, TODAY).waterMl,
      parses: user.account.usage.parses,
    }).toEqual({
      texts: phones.flatMap((phone) => [...phone.textsByEntryId.values()]).sort(),
      waterMl: phones[0]!.addedWaterMl + phones[1]!.addedWaterMl,
      parses: Math.min(PARSE_LIMIT, phones[0]!.loggedCount + phones[1]!.loggedCount),
    });
  }));

test('both phones end up showing what the server holds', () =>
  checkProperty(({ user, phones }) => {
    for (const phone of phones) {
      const { journal, queue, rejected } = phone.getSession().stores.journal.getState();
      expect({ ...getDay(journal, TODAY), queue, rejected }).toMatchObject({
        entries: user.entries,
        metrics: getMetrics(user, TODAY),
        queue: [],
        rejected: [],
      });
    }
  }));
