import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/types/api';
import { convertToLocalDateTime } from '@/utils/times';

import { API_URL } from './addresses';

export const PASSWORD = 'correct horse battery';
export const TIME_ZONE = 'Europe/Berlin';

export function generateEmail() {
  return `maya.${randomUUID().slice(0, 8)}@example.com`;
}

export function getToday() {
  return convertToLocalDateTime(new Date(), TIME_ZONE).date;
}

async function callApi(token: string, method: string, path: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path} answered ${response.status}: ${text}`).toBe(true);
  return JSON.parse(text || 'null');
}

function createAccountHandle(credentials: Schemas['SessionResponse']) {
  return { ...credentials, callApi: callApi.bind(null, credentials.token) };
}

export type TestAccount = ReturnType<typeof createAccountHandle>;

/** Signs up and onboards a new user through the API. */
export async function createAccount(settings: Schemas['AccountUpdate'] = {}) {
  const { token } = await callApi('', 'POST', '/auth/signup', {
    email: generateEmail(),
    password: PASSWORD,
    disclaimerAccepted: true,
    timeZone: TIME_ZONE,
  });
  const user = await callApi(token, 'PATCH', '/account', {
    displayName: 'Maya',
    aiConsentAccepted: true,
    ...settings,
  });
  return createAccountHandle({ token, user });
}

export async function signInAccount(email: string, password: string) {
  return createAccountHandle(await callApi('', 'POST', '/auth/login', { email, password }));
}

/** Logs entries through the API, today unless they have a date, and waits for their estimates. */
export async function seedEntries(
  account: TestAccount,
  entries: Partial<Schemas['EntryCreate']>[],
) {
  const datedEntries = entries.map((entry) => ({ date: getToday(), time: '08:10', ...entry }));
  for (const entry of datedEntries) await account.callApi('POST', '/entries', entry);
  for (const date of new Set(datedEntries.map((entry) => entry.date))) {
    const listStatuses = async () =>
      (await account.callApi('GET', `/days/${date}`)).entries.map(({ status }: any) => status);
    await expect.poll(listStatuses).not.toContain('pending');
  }
}

export async function createPremiumAccount() {
  const account = await createAccount();
  const user = await account.callApi('POST', '/billing/purchases', {
    productId: 'premium_monthly',
    receipt: `sandbox:${randomUUID()}`,
  });
  return { ...account, user };
}

/** Polls the server's entries of today, which a write reaches a moment after the screen. */
export function expectServerEntries({ callApi }: TestAccount) {
  return expect.poll(async () => (await callApi('GET', `/days/${getToday()}`)).entries);
}
