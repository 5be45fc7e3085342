import { TODAY } from '@/test/factories';
import type { createFakeClock } from '@/test/fake-clock';
import type { NetworkFault } from '@/test/fake-network';
import { createPhone, launchHeadless, type Phone } from '@/test/fake-phone';
import type { FakeServer } from '@/test/fake-server/fake-server';
import type { FakeUser } from '@/test/fake-server/fake-user';

/** A user's actions on one running phone, with a record of what they should add up to. */
export class SimulatedPhone {
  readonly textsByEntryId = new Map<string, string>();
  addedWaterMl = 0;
  loggedCount = 0;
  private readonly phone: Phone;
  private app: Awaited<ReturnType<typeof launchHeadless>> | undefined;

  constructor(
    clock: ReturnType<typeof createFakeClock>,
    server: FakeServer,
    private readonly user: FakeUser,
  ) {
    this.phone = createPhone(clock, server);
  }

  getSession() {
    return this.app!.getSession();
  }

  logEntry() {
    const id = this.phone.services.generateId();
    const rawText = `meal ${++this.loggedCount}`;
    this.textsByEntryId.set(id, rawText);
    this.getSession().sync.enqueue({
      type: 'createEntry',
      entry: { id, rawText, date: TODAY, time: '08:10' },
    });
  }

  editEntry() {
    const [entryId, text] = [...this.textsByEntryId].at(-1) ?? [];
    if (!entryId) return;
    const rawText = `${text}, edited`;
    this.textsByEntryId.set(entryId, rawText);
    this.getSession().sync.enqueue({ type: 'updateEntry', entryId, changes: { rawText } });
  }

  deleteEntry() {
    const [entryId] = this.textsByEntryId.keys();
    if (!entryId) return;
    this.textsByEntryId.delete(entryId);
    this.getSession().sync.enqueueUndoable({ type: 'deleteEntry', entryId }, 5000);
  }

  addWater() {
    this.addedWaterMl += 250;
    this.getSession().sync.enqueue({ type: 'addWater', date: TODAY, deltaMl: 250 });
  }

  addFault(fault: NetworkFault) {
    this.phone.network.faults.push(fault);
  }

  goOffline() {
    this.phone.network.setOnline(false);
  }

  goOnline() {
    this.phone.network.setOnline(true);
  }

  async restart() {
    if (this.isSignedIn()) await this.getSession().close();
    await jest.advanceTimersByTimeAsync(0);
    this.app = await launchHeadless(this.phone);
    await this.signInIfSignedOut();
  }

  async signInIfSignedOut() {
    if (!this.isSignedIn()) {
      // Typing a password takes longer than the writes that end the previous session.
      await jest.advanceTimersByTimeAsync(1);
      await this.app!.authStore.getState().startSession(
        this.phone.server.createCredentials(this.user),
      );
    }
    this.getSession().sync.watch({ type: 'day', date: TODAY });
  }

  async reconnectWithoutFaults() {
    this.phone.network.faults.length = 0;
    await this.signInIfSignedOut();
    this.goOffline();
    this.goOnline();
  }

  private isSignedIn() {
    return this.app?.authStore.getState().phase.name === 'signedIn';
  }
}
