// E2E_PORT selects the ports and the database, so that several runs can share a machine.
export const API_PORT = Number(process.env.E2E_PORT ?? 8010);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
databaseUrl.pathname = `dayleaf_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

/** The dev server's output, which includes the e-mails that it would send. */
export const SERVER_LOG_PATH = 'test-results/server.log';
