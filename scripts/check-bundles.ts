// Fails if a production bundle in dist/, exported with source maps, has a module from dev/ or test/.
// Also prints each platform's size.
import { readdir, readFile, stat } from 'node:fs/promises';

const PLATFORM_COUNT = 2;
const FORBIDDEN_SOURCE = /^\/(dev|test)\/|^\/(?!node_modules).*\/__tests__\//;

const mapPaths = (await readdir('dist', { recursive: true })).filter((path) =>
  path.endsWith('.map'),
);
if (mapPaths.length < PLATFORM_COUNT) {
  throw new Error(`Expected ${PLATFORM_COUNT} source maps in dist/, found ${mapPaths.length}`);
}

for (const mapPath of mapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`dist/${mapPath}`, 'utf8'));
  // Also proves that the paths have the form that FORBIDDEN_SOURCE assumes.
  if (!sources.includes('/index.ts')) throw new Error(`${mapPath} does not list /index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${mapPath} lists ${forbiddenSources.join(', ')}`);
  console.log(`${mapPath}: ${sources.length} modules, none from dev/ or test/`);
}

type PlatformFiles = { bundle: string; assets: { path: string }[] };

const { fileMetadata } = JSON.parse(await readFile('dist/metadata.json', 'utf8'));
for (const [platform, { bundle, assets }] of Object.entries<PlatformFiles>(fileMetadata)) {
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const files = await Promise.all([...paths].map((path) => stat(`dist/${path}`)));
  const byteCount = files.reduce((sum, { size }) => sum + size, 0);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
}
