import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { SERVER_LOG_PATH } from './addresses';

/** The sign-in code that the dev server printed for `email`. */
export async function readSignInCode(email: string) {
  const findCode = () =>
    readFileSync(SERVER_LOG_PATH, 'utf8')
      .split(`Mail to ${email}`)[1]
      ?.match(/\b\d{6}\b/)?.[0];
  await expect.poll(findCode).toBeDefined();
  return findCode()!;
}
