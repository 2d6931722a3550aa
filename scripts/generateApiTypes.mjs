import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';

const OPEN_API_FILE = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../common/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

/** VehicleStatus becomes VEHICLE_STATUS_VALUES. */
function getConstantName(schemaName) {
  return `${schemaName.replace(/(?<=.)[A-Z]/g, '_$&').toUpperCase()}_VALUES`;
}

function formatConstant(name, value) {
  return `export const ${name} = ${JSON.stringify(value, null, 2)};\n`;
}

function buildConstants(document) {
  const enumConstants = Object.entries(document.components.schemas)
    .filter(([, schema]) => schema.enum)
    .map(([schemaName, schema]) => formatConstant(getConstantName(schemaName), schema.enum));
  return [formatConstant('LIMITS', document['x-limits']), ...enumConstants].join('\n');
}

const document = JSON.parse(await readFile(OPEN_API_FILE, 'utf8'));
const types = await generateTypes(OPEN_API_FILE, { rootTypes: true, rootTypesNoSchemaPrefix: true });

await writeFile(new URL('schema.d.ts', OUTPUT_DIRECTORY), HEADER + astToString(types));
await writeFile(new URL('constants.js', OUTPUT_DIRECTORY), HEADER + buildConstants(document));
