import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';
import {buildOpenApiDocument, OPENAPI_FILE} from './testing/openApiDocument.js';

await writeFile(
  OPENAPI_FILE,
  await format(JSON.stringify(await buildOpenApiDocument()), {
    ...(await resolveConfig(OPENAPI_FILE)),
    filepath: OPENAPI_FILE,
  }),
);
