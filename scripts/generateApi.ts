// Writes the app's API types and input limits from server/openapi.yaml.
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const HEADER =
  '// Code generated from server/openapi.yaml by `npm run generate`. DO NOT EDIT.\n\n';
const LIMIT_KEYWORDS = [
  'minimum',
  'maximum',
  'maxLength',
  'minItems',
  'maxItems',
  'enum',
];

type Schemas = Record<string, Record<string, unknown>>;

function extractLimits(schemas: Schemas): Schemas {
  const entries = Object.entries(schemas).flatMap(([name, schema]) => {
    const limits = Object.entries(schema).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    );
    return limits.length > 0 ? [[name, Object.fromEntries(limits)]] : [];
  });
  return Object.fromEntries(entries);
}

async function generateApi() {
  const source = readFileSync('server/openapi.yaml', 'utf8');
  const types = await openapiTS(source, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  writeFileSync('src/api/schema.ts', HEADER + astToString(types));

  const limits = JSON.stringify(
    extractLimits(parse(source).components.schemas),
    null,
    2,
  );
  writeFileSync(
    'src/api/limits.ts',
    `${HEADER}export const limits = ${limits} as const;\n`,
  );
}

generateApi();
