import {listCurrencyUnits} from './cellNumbers.js';
import {getCellText, listWords} from './cellText.js';

const PERSON = '(employee|emp|staff|person|personnel|worker|payroll)';
const EMAIL = '(e?mail(address|id)?)';
const SUPERVISOR =
  '((line|reporting|direct|immediate)?(supervisor|manager|superior)|reports?to|reportingto|approver)';
const JOINING =
  '(join(ed|ing)?|hired?|start(ed|ing)?|commence(ment|d)?|employment(start)?)';

// Each matches a whole heading, with its words joined.
const HEADING_PATTERNS = Object.entries({
  name: `${PERSON}?(full)?name|employee|staff(member)?|person`,
  firstName: `${PERSON}?(first|given|fore)names?`,
  middleName: `${PERSON}?middlenames?`,
  lastName: `${PERSON}?(last|family|sur)name`,
  email: `(${PERSON}|work|company|office|business)?${EMAIL}(work)?`,
  staffNumber: `${PERSON}(number|num|no|nr|id|code)`,
  role: '(user|system|app|access)?role|accesslevel',
  supervisor: `${SUPERVISOR}(name)?`,
  supervisorEmail: `${SUPERVISOR}${EMAIL}`,
  baseSalary:
    '(monthly)?((basic|base)(monthly)?(salary|pay|wage)|salary|basic)(monthly|(per|a)?month)?',
  monthlyAllowances:
    '(total|fixed)?(monthly)?allowances?(monthly|(per|a)?month)?',
  joinDate: `(date(of)?${JOINING}|${JOINING}(date|on)|joined|hired|started|doj|firstday)([dmy]{6,8})?`,
}).map(([field, pattern]) => [field, new RegExp(`^(${pattern})$`)]);

const BALANCE_WORD =
  /^(leaves?|days?|left|remaining|balance|bal|available|unused|of)$/;

const omitBalanceWords = words =>
  words.filter(word => !BALANCE_WORD.test(word)).join('');

/** Returns the only leave type that a heading of `words` names. "Medical" alone could be an allowance. */
function findLeaveType(words, leaveTypes) {
  const matchers = [
    nameWords =>
      ['', 'daysleft'].some(
        suffix => nameWords.join('') + suffix === words.join(''),
      ),
    nameWords =>
      words.some(word => BALANCE_WORD.test(word)) &&
      omitBalanceWords(nameWords) === omitBalanceWords(words) &&
      nameWords.some(word => words.includes(word)),
  ];
  const matches = matchers
    .map(isMatch => leaveTypes.filter(({name}) => isMatch(listWords(name))))
    .find(types => types.length > 0);
  return words.length > 0 && matches?.length === 1 ? matches[0] : undefined;
}

/**
 * Returns `{index, heading, field}` for each of `cells`, a row of headings.
 * `field` is a key of `HEADING_PATTERNS`, the id of one of `leaveTypes`, or
 * undefined for a column that is not imported.
 */
export function matchColumns(cells, {leaveTypes, ...company}) {
  const currencyWords = listCurrencyUnits(company).flatMap(listWords);
  return cells.map((cell, index) => {
    const heading = getCellText(cell);
    const words = listWords(heading.replace('#', ' no'));
    const keys = [
      words.join(''),
      words.filter(word => !currencyWords.includes(word)).join(''),
    ];
    const [field = findLeaveType(listWords(heading), leaveTypes)?.id] =
      HEADING_PATTERNS.find(([, pattern]) =>
        keys.some(key => pattern.test(key)),
      ) ?? [];
    return {index, heading, field};
  });
}
