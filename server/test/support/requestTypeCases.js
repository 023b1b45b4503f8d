import {
  allowOwner,
  allowSignedIn,
  attachBody,
  defineCase,
  OWNER_AND_MANAGERS,
  targetRecord,
} from './caseBuilders.js';
import * as rules from './fieldRules.js';
import {saveDraft} from './records.js';
import {REQUEST_BODIES} from './routeFixture.js';

// No common candidate value is a type's name, so other types need no entry here.
export const REQUEST_TYPE = rules.matchEnum(
  'mileage',
  'leave',
  'claim',
  'overtime',
);

export const SOURCE_FIELDS = {sourceRequestId: rules.allowMissing(rules.ID)};

/**
 * The cases of a request `type`. A draft has the rules of `fields`, each optional,
 * except those in `draftFields`. With `isPaid`, the fixture's payslip has one.
 */
export function defineRequestTypeCases(
  type,
  {
    access = allowSignedIn(201),
    buildBody = REQUEST_BODIES[type],
    fields,
    draftFields,
    isPaid,
  },
) {
  const commonFields = {
    type: rules.matchEnum(type),
    isDraft: rules.allowMissing(rules.FLAG),
    idempotencyKey: rules.IDEMPOTENCY_KEY,
    ...SOURCE_FIELDS,
  };
  const allDraftFields = {...rules.allowAllMissing(fields), ...draftFields};
  const paidCase = defineCase(
    `GET /requests/:id of paid ${type}`,
    OWNER_AND_MANAGERS,
    {
      buildCall: targetRecord(({payslip}) => ({
        id: payslip.items.find(item => item.type === type).requestId,
      })),
    },
  );
  return [
    defineCase(`POST /requests ${type}`, access, {
      buildCall: attachBody(buildBody),
      fields: {...commonFields, ...fields},
    }),
    defineCase(`POST /requests ${type} draft`, access, {
      buildCall: attachBody(async fixture => ({
        ...(await buildBody(fixture)),
        isDraft: true,
      })),
      fields: allDraftFields,
    }),
    defineCase(`PATCH /requests/:id ${type}`, allowOwner(200), {
      buildCall: targetRecord(fixture => saveDraft(fixture, {type}), buildBody),
      fields: {
        type: rules.allowMissing(commonFields.type),
        ...SOURCE_FIELDS,
        ...allDraftFields,
      },
    }),
    ...(isPaid ? [paidCase] : []),
  ];
}
