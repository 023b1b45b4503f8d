import {getYear} from '@tallyday/domain/common/dates';
import {
  formatDecimal,
  formatFullDate,
  formatMoney,
} from '@tallyday/domain/common/format';
import {
  createClaimCategorySchema,
  holidaySchema,
  siteSchema,
} from '@tallyday/domain/settings/settings';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {MoneyInput} from '../forms/MoneyInput';
import {leaveTypeCatalog} from '../leave/leaveTypeCatalog';
import {HolidayFields} from './HolidayFields';
import {SiteFields} from './SiteFields';

// Covers a building plus the error of an indoor location fix.
const DEFAULT_RADIUS_M = 150;

const sites = {
  path: '/admin/sites',
  title: 'Work sites',
  noun: 'work site',
  icon: 'map-pin',
  exampleName: 'Head office',
  emptyMessage:
    'Add the places where people clock in. Until then, punches save without a site.',
  deleteMessage:
    'New punches no longer match this site. Earlier punches keep its name.',
  describeEntry: ({radiusM}) => `Within ${formatDecimal(radiusM)} m`,
  getDefaultValues: ({lat, lng, radiusM = DEFAULT_RADIUS_M}) => ({
    lat: formatDecimalInput(lat),
    lng: formatDecimalInput(lng),
    radiusM: formatDecimalInput(radiusM),
  }),
  getSchema: () => siteSchema,
  getDecimalDigits: () => ({lat: Infinity, lng: Infinity, radiusM: 0}),
  Fields: SiteFields,
};

const claimCategories = {
  path: '/admin/claim-categories',
  title: 'Claim categories',
  noun: 'claim category',
  icon: 'file-text',
  exampleName: 'Meals',
  emptyMessage: 'People can claim expenses once you add a category.',
  deleteMessage:
    'Nobody can claim under it any more. Existing claims stay as they are.',
  describeEntry: ({capPerClaim}, company) =>
    capPerClaim === null
      ? 'No cap'
      : `Up to ${formatMoney(capPerClaim, company)} a claim`,
  getDefaultValues: ({capPerClaim}, {currencyDigits}) => ({
    capPerClaim: formatDecimalInput(capPerClaim, currencyDigits),
  }),
  getSchema: ({currencyDigits}) => createClaimCategorySchema(currencyDigits),
  getDecimalDigits: ({currencyDigits}) => ({capPerClaim: currencyDigits}),
  Fields: ({form}) => (
    <MoneyInput
      form={form}
      name="capPerClaim"
      label="Cap per claim"
      placeholder="No cap"
      hint="A larger claim cannot be submitted. Leave empty for no cap."
    />
  ),
};

const holidays = {
  path: '/admin/holidays',
  title: 'Holidays',
  noun: 'holiday',
  icon: 'flag',
  exampleName: 'New Year’s Day',
  emptyMessage:
    'Nobody is absent or uses leave on a holiday, and overtime earns the holiday rate.',
  deleteMessage:
    'The date counts as an ordinary day again, for attendance and for leave.',
  describeEntry: ({date}) => formatFullDate(date),
  getGroupTitle: ({date}) => String(getYear(date)),
  getDefaultValues: ({date}, {today}) => ({date: date ?? today}),
  getSchema: () => holidaySchema,
  Fields: HolidayFields,
  bulkAddition: {
    title: 'Add public holidays',
    subtitle: 'A whole year for your country or region',
    routeName: 'HolidayImport',
  },
};

/**
 * The lists that HR maintains, by their key in the profile. Every entry has a
 * `name`; `getDefaultValues(entry, context)` and `Fields` cover its other fields.
 * `context`, which `getSchema` and the optional `getDecimalDigits` also take,
 * is `{currencyDigits, today}`. `bulkAddition` is a row that opens a screen for adding many.
 */
export const CATALOGS = {
  sites,
  leaveTypes: leaveTypeCatalog,
  claimCategories,
  holidays,
};
