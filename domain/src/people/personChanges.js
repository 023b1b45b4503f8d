// A person change is `{previous, person, fieldChanges, changedFields, startDate}`.
// `previous` is null for an addition, and `startDate` is the earliest date whose
// terms, employment or tracking changed, or null.
import {listFieldChanges} from '../audit/fieldChanges.js';
import {
  applyTermChanges,
  removeTerm,
  summarizeChanges,
} from '../terms/termChanges.js';
import {createTerms, getTerms} from '../terms/terms.js';
import {
  findFirstDifferentDate,
  getEmploymentDates,
  listEmploymentGaps,
} from './employment.js';
import {applyEmploymentChanges} from './employmentChanges.js';

/** The stored fields that a change sets directly. */
export const PERSON_DETAIL_FIELDS = [
  'name',
  'email',
  'staffNumber',
  'role',
  'supervisorId',
  'successorId',
];

export const DEFAULT_PERSON_TERMS = {
  baseSalary: 0,
  monthlyAllowances: 0,
  workStart: null,
  workEnd: null,
  workDays: null,
};

function mergeFields(fields, defaults, input) {
  return Object.fromEntries(
    fields.map(field => [
      field,
      input[field] === undefined ? (defaults[field] ?? null) : input[field],
    ]),
  );
}

// The periods are listed only if the first and the last day do not describe their change.
function listEmploymentChanges(previous, person) {
  const serializeGaps = ({employmentPeriods}) =>
    JSON.stringify(listEmploymentGaps(employmentPeriods));
  return listFieldChanges(
    {...previous, ...getEmploymentDates(previous)},
    {...person, ...getEmploymentDates(person)},
    ['active', 'joinDate', 'terminationDate'].concat(
      serializeGaps(previous) === serializeGaps(person)
        ? []
        : 'employmentPeriods',
    ),
  );
}

function listEmploymentChangeDates(previous, person) {
  return ['employmentPeriods', 'accessGaps'].map(field =>
    findFirstDifferentDate(previous[field], person[field]),
  );
}

function buildChange(previous, person, termChanges) {
  const fieldChanges = [
    ...listFieldChanges(previous, person, PERSON_DETAIL_FIELDS),
    ...listEmploymentChanges(previous, person),
    ...termChanges,
  ];
  const employmentDates = listEmploymentChangeDates(previous, person);
  const {changedFields, startDate} = summarizeChanges(
    fieldChanges,
    employmentDates,
  );
  return {
    previous,
    person,
    fieldChanges,
    changedFields: employmentDates.some(Boolean)
      ? [...new Set([...changedFields, 'employmentPeriods'])]
      : changedFields,
    startDate,
  };
}

/** Returns the change that adds a person from `input`, a value of `createPersonSchema`. */
export function buildPersonAddition(input, {id, companyId, now, today}) {
  const termFields = Object.keys(DEFAULT_PERSON_TERMS);
  const joinDate = input.joinDate ?? today;
  const person = {
    id,
    companyId,
    ...mergeFields(PERSON_DETAIL_FIELDS, {role: 'staff'}, input),
    terms: createTerms(mergeFields(termFields, DEFAULT_PERSON_TERMS, input)),
    employmentPeriods: [{startDate: joinDate, endDate: null}],
    accessGaps: [],
    active: true,
    addedDate: today,
    createdAt: now,
  };
  const fieldChanges = listFieldChanges(
    null,
    {...person, ...getTerms(person.terms, today), joinDate},
    [...PERSON_DETAIL_FIELDS, 'joinDate', ...termFields],
  );
  return {
    previous: null,
    person,
    fieldChanges,
    ...summarizeChanges(fieldChanges, [joinDate]),
  };
}

/**
 * Returns the change that `input`, a value of `createPersonChangesSchema`, makes
 * to `previous`, with its field `errors` or null. `changeContext` has `today`
 * and `latestLockedMonth`.
 */
export function buildPersonChange(previous, input, changeContext) {
  const {employment, errors} = applyEmploymentChanges(
    previous,
    input,
    changeContext.today,
  );
  const {terms, fieldChanges} = applyTermChanges(previous.terms, input, {
    ...changeContext,
    effectiveDate: input.effectiveDate,
    addedDate: previous.addedDate,
  });
  const person = {
    ...previous,
    ...mergeFields(PERSON_DETAIL_FIELDS, previous, input),
    ...employment,
    terms,
  };
  // An unrelated edit must not end a last shift that has run past midnight.
  if (!listEmploymentChangeDates(previous, person).some(Boolean)) {
    person.active ||= previous.active;
  }
  // The password belongs to whoever reads the previous address.
  if (person.email !== previous.email) {
    person.isActivated = false;
  }
  const hasLeft = !previous.active && !person.active;
  if (hasLeft || getEmploymentDates(person).terminationDate === null) {
    person.successorId = null;
  }
  return {...buildChange(previous, person, fieldChanges), errors};
}

/** Returns the change that sets `links`: a `supervisorId`, a `successorId` or both. */
export function buildLinkChange(previous, links) {
  return buildChange(previous, {...previous, ...links}, []);
}

/** Returns the change that ends access once `hasAccessAt` no longer holds. */
export function buildDeparture(previous) {
  return buildChange(previous, {...previous, active: false}, []);
}

/** Returns the change to an `email` that the person has confirmed, which keeps their password. */
export function buildConfirmedEmailChange(previous, email) {
  return buildChange(previous, {...previous, email}, []);
}

export function buildAccountDeletion(previous) {
  return buildChange(previous, {...previous, isActivated: false}, []);
}

/** Returns the change that removes `datedValue`, `{field, effectiveDate}`, or null if there is none. */
export function buildPersonTermRemoval(previous, datedValue) {
  const removal = removeTerm(previous.terms, datedValue);
  return (
    removal &&
    buildChange(
      previous,
      {...previous, terms: removal.terms},
      removal.fieldChanges,
    )
  );
}

/** Every company keeps one: an HR administrator with a password and no last day. */
export function isPermanentAdministrator(person) {
  return (
    person.role === 'hr' &&
    person.isActivated &&
    getEmploymentDates(person).terminationDate === null
  );
}
