// The stored text is the JSON of `{version, entries}`, oldest entry first.
// Version 1 was the bare array. An unreadable entry is stored as a string: the
// text of an outbox of its own, which keeps its version for a build that can read it.
import {z} from 'zod';
import {OUTBOX_COMMANDS} from './commands';
import {ENTRY_MIGRATIONS} from './migrations';

const OUTBOX_VERSION = ENTRY_MIGRATIONS.length + 1;

export const UNREADABLE_KIND = 'unreadable';

// The durable copy of each photo, and its upload once that is made.
const photosSchema = z.array(
  z.looseObject({fileName: z.string().optional(), url: z.string().optional()}),
);

const baseEntrySchema = z.looseObject({
  // The idempotency key.
  id: z.string().min(1),
  kind: z.enum(Object.keys(OUTBOX_COMMANDS)),
  // The API body, without its photos.
  body: z.looseObject({}),
  photos: photosSchema,
  // Whether the form takes photos, so that an empty list removes a draft's.
  hasPhotoField: z.boolean(),
  // How many entries of this `id` it has replaced.
  revision: z.int().optional(),
  // The draft on the server that the entry edits, submits or deletes.
  draftId: z.string().nullish(),
  // Whether that was still a draft before the first attempt to submit it.
  isDraftChecked: z.boolean().optional(),
  // The body with which an earlier revision may have created that draft.
  unconfirmedDraft: z.looseObject({}).nullish(),
  // The unsent draft that the entry replaced, which a discard restores.
  savedDraft: z
    .looseObject({body: z.looseObject({}), photos: photosSchema})
    .nullish(),
  // Failed attempts after which the server answered another call, and the last error.
  failureCount: z.int().optional(),
  lastFailure: z.looseObject({}).optional(),
});

const entrySchema = z.discriminatedUnion('status', [
  baseEntrySchema.extend({status: z.literal('waiting')}),
  baseEntrySchema.extend({
    status: z.literal('refused'),
    error: z.looseObject({message: z.string()}),
  }),
  baseEntrySchema.extend({
    status: z.literal('sent'),
    record: z.looseObject({}),
    sentAt: z.number(),
  }),
]);

const outboxSchema = z.union([
  z.object({
    version: z.int().min(1).max(OUTBOX_VERSION),
    entries: z.array(z.unknown()),
  }),
  z.array(z.unknown()).transform(entries => ({version: 1, entries})),
]);

/** Wraps `text` as a refused entry, which is shown, never sent, and can be discarded. */
export function createUnreadableEntry(text, photos = []) {
  return {
    id: `${UNREADABLE_KIND}:${text}`,
    kind: UNREADABLE_KIND,
    status: 'refused',
    error: {message: 'This phone cannot read what it saved.'},
    photos,
    text,
  };
}

function parseEntry(storedEntry, version) {
  try {
    const entry = entrySchema.parse(
      ENTRY_MIGRATIONS.slice(version - 1).reduce(
        (result, migrateEntry) => migrateEntry(result),
        storedEntry,
      ),
    );
    OUTBOX_COMMANDS[entry.kind].bodySchema.parse(entry.body);
    return entry;
  } catch {
    return createUnreadableEntry(
      JSON.stringify({version, entries: [storedEntry]}),
      photosSchema.safeParse(storedEntry?.photos).data,
    );
  }
}

/** Returns the entries of the stored `text` in the current version. It never throws. */
export function parseOutbox(text) {
  let outbox;
  try {
    outbox = outboxSchema.parse(JSON.parse(text));
  } catch {
    return [createUnreadableEntry(text)];
  }
  return outbox.entries.flatMap(storedEntry =>
    typeof storedEntry === 'string'
      ? parseOutbox(storedEntry)
      : parseEntry(storedEntry, outbox.version),
  );
}

export function serializeOutbox(entries) {
  return JSON.stringify({
    version: OUTBOX_VERSION,
    entries: entries.map(entry =>
      entry.kind === UNREADABLE_KIND ? entry.text : entry,
    ),
  });
}
