import { type Clock, getLocalDateTime } from '@/services/device/clock';
import type { Socket } from '@/services/services';
import { buildAccount, EGGS, TOAST } from '@/test/factories';
import { assistantRoutes } from '@/test/fake-server/assistant-routes';
import { entryRoutes } from '@/test/fake-server/entry-routes';
import { FakeHttpError, type FakeRoutes, type FakeUser } from '@/test/fake-server/fake-user';
import { habitRoutes } from '@/test/fake-server/habit-routes';
import { metricRoutes } from '@/test/fake-server/metric-routes';
import { routineRoutes } from '@/test/fake-server/routine-routes';
import { summaryRoutes } from '@/test/fake-server/summary-routes';
import type { Account, Change } from '@/types/api';
import { addDays } from '@/utils/dates';
import { sumNutrition } from '@/utils/nutrition';

export const PASSWORD = 'correct horse';
export const SIGN_IN_CODE = '123456';

async function readBody(request: Request) {
  if (request.headers.get('Content-Type')?.startsWith('multipart/'))
    return Object.fromEntries((await request.formData()) as any);
  return JSON.parse((await request.text()) || '{}');
}

/** An in-memory server that estimates every entry as eggs and toast, and counts usage per day. */
export class FakeServer {
  readonly users: FakeUser[] = [];

  private readonly usersByToken = new Map<string, FakeUser>();
  private readonly idempotencyKeys = new Set<string>();
  readonly sockets = new Set<any>();
  private tokenCount = 0;

  /** Assign a handler to add a route, or to replace one for a test. */
  readonly routes: FakeRoutes = {
    'POST /auth/signup': ({ body: { email, password, timeZone } }) => {
      if (this.users.some(({ account }) => account.email === email))
        throw new FakeHttpError(409, 'email_taken');
      const user = this.addUser({
        id: `user-${email}`,
        email,
        timeZone,
        displayName: '',
        aiConsentAccepted: false,
      });
      return this.createCredentials(Object.assign(user, { password }));
    },
    'POST /auth/login': ({ body }) => {
      const user = this.users.find(
        ({ account, password }) => account.email === body.email && password === body.password,
      );
      if (!user) throw new FakeHttpError(401, 'invalid_credentials');
      return this.createCredentials(user);
    },
    'POST /auth/code/request': () => undefined,
    'POST /auth/code/verify': ({ body: { email, code, disclaimerAccepted } }) => {
      const user = this.users.find(({ account }) => account.email === email);
      if (code !== SIGN_IN_CODE) throw new FakeHttpError(401, 'invalid_code');
      if (!user && !disclaimerAccepted) throw new FakeHttpError(422, 'disclaimer_required');
      return this.createCredentials(user ?? this.addUser({ email, hasPassword: false }));
    },
    'PUT /account/password': ({ user, body }) => {
      if (body.currentPassword && body.currentPassword !== user.password)
        throw new FakeHttpError(403, 'wrong_password');
      user.password = body.newPassword;
    },
    'POST /auth/logout': () => undefined,
    'GET /healthz': () => undefined,
    'GET /account': ({ user }) => user.account,
    'PATCH /account': ({ user, body }) => Object.assign(user.account, body),
    'DELETE /account': ({ user }) => {
      this.users.splice(this.users.indexOf(user), 1);
      this.revokeTokens();
    },
    ...entryRoutes,
    ...metricRoutes,
    ...habitRoutes,
    ...routineRoutes,
    ...summaryRoutes,
    ...assistantRoutes,
  };

  constructor(private readonly clock: Clock) {}

  addUser(account: Partial<Account> = {}) {
    const user: FakeUser = {
      account: buildAccount(account),
      password: PASSWORD,
      entries: [],

      metrics: {},
      habits: [],
      habitChecks: [],
      routines: [],
      readings: [],
      chatMessages: [],
    };
    this.users.push(user);
    return user;
  }

  createCredentials(user: FakeUser) {
    const token = `token-${++this.tokenCount}`;
    this.usersByToken.set(token, user);
    return { token, user: JSON.parse(JSON.stringify(user.account)) as Account };
  }

  revokeTokens() {
    this.usersByToken.clear();
  }

  /** Does the worker's job. Entries stay pending until a test calls this. */
  finishEstimates() {
    const items = [EGGS, TOAST];
    for (const entry of this.users.flatMap(({ entries }) => entries)) {
      if (entry.status !== 'pending') continue;
      Object.assign(entry, { status: 'parsed', items }, sumNutrition(items));
      this.publishChange({ topic: 'entries', date: entry.date });
    }
  }

  publishChange(change: Change) {
    this.sockets.forEach((socket) =>
      socket.onmessage?.({ data: JSON.stringify({ type: 'changed', ...change }) }),
    );
  }

  openSocket = (): Socket => {
    const socket: any = {
      send: () => {
        this.sockets.add(socket);
        socket.onmessage?.({ data: '{"type":"ready"}' });
      },
      close: () => this.sockets.delete(socket),
    };
    queueMicrotask(() => socket.onopen?.());
    return socket;
  };

  fetch = async (request: Request) => {
    try {
      const body = await this.handleRequest(request);
      return body === undefined
        ? new Response(null, { status: 204 })
        : new Response(JSON.stringify(body));
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      return new Response(JSON.stringify({ code: error.code, message: error.code }), {
        status: error.status,
      });
    }
  };

  private async handleRequest(request: Request) {
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;

    const body = await readBody(request);

    const user = this.usersByToken.get(
      request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    );
    if (user) this.resetUsageOnNewDay(user.account);
    else if (!url.pathname.startsWith('/auth/')) throw new FakeHttpError(401, 'unauthorized');

    const idempotencyKey = request.headers.get('Idempotency-Key');
    if (idempotencyKey && this.idempotencyKeys.has(idempotencyKey)) return undefined;

    for (const [route, handler] of Object.entries(this.routes)) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
      if (!match) continue;
      const result = handler({
        user: user!,
        body,
        params: { ...match.groups, ...Object.fromEntries(url.searchParams) },
      });
      if (idempotencyKey) this.idempotencyKeys.add(idempotencyKey);
      return result;
    }
    throw new FakeHttpError(404, 'not_found');
  }

  private resetUsageOnNewDay(account: Account) {
    const { date } = getLocalDateTime(this.clock);
    if (account.usage.date === date) return;
    account.usage = {
      date,
      resetsAt: `${addDays(date, 1)}T00:00:00+01:00`,
      parses: 0,
      photos: 0,
      chats: 0,
      readings: 0,
    };
  }
}
