import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../http/openApiDocument.js';
import { routes } from '../routes/index.js';

const OUTPUT_FILE = new URL('../../openapi.json', import.meta.url);

await writeFile(OUTPUT_FILE, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
