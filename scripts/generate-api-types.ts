// Writes the app's API types and input limits from the server's OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

type Schema = { properties?: Record<string, Schema>; anyOf?: Schema[] };

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'multipleOf',
  'minItems',
  'maxItems',
];

function getFieldLimits(field: Schema): object {
  // A nullable field keeps its limits in the first member of `anyOf`.
  const keywords = Object.entries(field.anyOf?.[0] ?? field);
  const limits = keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  const type = keywords.filter(([keyword]) => keyword === 'type');
  return limits.length > 0 ? Object.fromEntries([...type, ...limits]) : {};
}

function collectLimits(
  schemas: Record<string, Schema>,
  getLimits: (schema: Schema) => object,
): object {
  const pairs = Object.entries(schemas).map(([name, schema]) => [name, getLimits(schema)] as const);
  return Object.fromEntries(pairs.filter(([, limits]) => Object.keys(limits).length > 0));
}

async function writeSource(path: string, source: string): Promise<void> {
  const options = await resolveConfig(path);
  await writeFile(path, await format(HEADER + source, { ...options, filepath: path }));
}

const document = await readFile('server/openapi.json', 'utf8');
const types = await generateTypes(document, { defaultNonNullable: false });
const limits = collectLimits(JSON.parse(document).components.schemas, (schema) =>
  collectLimits(schema.properties ?? {}, getFieldLimits),
);

await writeSource('types/api-schema.ts', astToString(types));
await writeSource(
  'types/api-limits.ts',
  `export const API_LIMITS = ${JSON.stringify(limits)} as const;`,
);
