import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {
  DATE_ORDERS,
  FILE_SIZE_MESSAGE,
  MAX_IMPORT_BYTES,
} from '@tallyday/domain/imports/peopleFile';
import {z} from 'zod';
import {csvRouteSchema, sendCsv} from '../../lib/csv.js';
import {parseInput} from '../../lib/errors.js';
import {readUploadedFile, registerMultipart} from '../../lib/multipart.js';
import {createProcessPool} from '../../lib/poolOfProcesses.js';
import {runCompanyCommand} from '../access/commands.js';
import {importResultSchema} from './imports.schemas.js';
import {
  importPeople,
  parseImportFile,
  prepareTemplate,
  previewImport,
} from './imports.service.js';
import {getInvitationSummary, inviteEveryone} from './invitations.service.js';

const PARSER_HEAP_MIB = 256;
const PARSER_TIMEOUT_MS = 20_000;

const FILE_MESSAGES = {
  missingMessage: 'Attach one CSV or XLSX file as the multipart field "file".',
  sizeMessage: FILE_SIZE_MESSAGE,
};

const importOptionsSchema = z.object({
  isDryRun: z.stringbool('Use true or false.').optional(),
  dateOrder: z.enum(DATE_ORDERS, 'Use dmy or mdy.').optional(),
});

/** Returns the file's `content` and the options, each from the query or else from a multipart field. */
async function readImportRequest(request) {
  const fields = {};
  const onField = (name, value) => {
    fields[name] = value || undefined;
  };
  const content = await buffer(
    readUploadedFile(request, {...FILE_MESSAGES, onField}),
  );
  return {
    content,
    ...parseInput(importOptionsSchema, fields),
    ...request.query,
  };
}

export default async function registerImportRoutes(server) {
  const parserPool = createProcessPool({
    filename: path.join(import.meta.dirname, 'spreadsheetWorker.js'),
    processCount: 2,
    execArgv: [`--max-old-space-size=${PARSER_HEAP_MIB}`],
    taskTimeoutMs: PARSER_TIMEOUT_MS,
    logger: server.log,
  });
  server.addHook('onClose', () => parserPool.close());
  await registerMultipart(server, MAX_IMPORT_BYTES);

  server.post('/admin/imports/people', {
    schema: {
      summary:
        'Preview or import a CSV or XLSX file, sent as the multipart field "file"',
      consumes: ['multipart/form-data'],
      querystring: importOptionsSchema,
      response: {200: importResultSchema},
    },
    async handler(request) {
      const {context} = request;
      const {content, dateOrder, isDryRun} = await readImportRequest(request);
      const file = await parseImportFile(
        context,
        parserPool,
        content,
        dateOrder,
      );
      return isDryRun
        ? previewImport(context, file)
        : runCompanyCommand(context, importPeople, file);
    },
  });

  server.get('/admin/imports/people/template', {
    schema: {
      summary: 'Download a CSV with the headings of an import',
      ...csvRouteSchema,
    },
    handler: async ({context}, reply) =>
      sendCsv(reply, await prepareTemplate(context)),
  });

  server.get('/admin/invitations', {
    schema: {
      summary: 'Count the people who were never invited',
      response: {200: z.object({uninvitedCount: z.int()})},
    },
    handler: ({context}) => getInvitationSummary(context),
  });

  server.post('/admin/invitations', {
    schema: {
      summary: 'Invite everyone who was never invited',
      response: {200: z.object({invitedCount: z.int()})},
    },
    handler: ({context}) => runCompanyCommand(context, inviteEveryone),
  });
}
