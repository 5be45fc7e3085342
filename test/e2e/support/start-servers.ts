import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { convertTimeToMinutes, convertToLocalDateTime, MINUTES_PER_DAY } from '@/utils/times';

import { TIME_ZONE } from './accounts';
import { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT, SERVER_LOG_PATH } from './addresses';

function waitForUrl(url: string) {
  return expect(
    async () => expect((await fetch(url)).ok).toBe(true),
    `${url} answers; see ${SERVER_LOG_PATH}`,
  ).toPass({ timeout: 90_000 });
}

const MAX_RUN_DURATION_MIN = 12;

/** Tests seed and read "today", so a run does not start just before that date changes. */
async function waitPastMidnight() {
  const minutesLeft =
    MINUTES_PER_DAY - convertTimeToMinutes(convertToLocalDateTime(new Date(), TIME_ZONE).time);
  if (minutesLeft > MAX_RUN_DURATION_MIN) return;
  console.log(`Waiting ${minutesLeft} minutes for midnight in ${TIME_ZONE}`);
  await setTimeout(minutesLeft * 60_000);
}

/** Starts the dev server on a database of its own, and serves the exported preview. */
export default async function startServers() {
  await waitPastMidnight();
  mkdirSync(dirname(SERVER_LOG_PATH), { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, 'w');
  const env = {
    ...process.env,
    PORT: String(API_PORT),
    DATABASE_URL,
    LLM_BASE_URL: undefined,
    LLM_MODEL: undefined,
  };
  const servers = [
    spawn('npm', ['run', 'dev:server'], {
      env,
      detached: true,
      stdio: ['ignore', logFile, logFile],
    }),
    spawn('npx', ['sirv', 'dev/dist', '--port', String(PREVIEW_PORT)], {
      detached: true,
      stdio: 'ignore',
    }),
  ];

  async function stopServers() {
    for (const server of servers.filter(({ exitCode }) => exitCode === null)) {
      // A negative pid addresses the process group, which includes npm's children.
      process.kill(-server.pid!);
      await once(server, 'exit');
    }
  }

  try {
    await waitForUrl(`${API_URL}/healthz`);
    await waitForUrl(`http://localhost:${PREVIEW_PORT}`);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
