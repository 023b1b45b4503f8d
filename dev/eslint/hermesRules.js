// The browser build and Jest have these built-ins, so only a phone would fail.
const message = 'Hermes lacks this built-in.';

const GLOBAL_NAMES = ['crypto', 'Iterator', 'structuredClone', 'TextDecoder'];

const ITERATOR_HELPER =
  '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

// Unlike `Object.keys(object)`, a call of `keys()` with no argument returns an iterator.
const ITERATOR_SELECTORS = [
  '[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]',
  '[object.callee.property.name="matchAll"]',
];

export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    {
      globals: GLOBAL_NAMES.map(name => ({name, message})),
      checkGlobalObject: true,
    },
  ],
  'no-restricted-properties': [
    'error',
    {property: 'toSorted', message},
    {object: 'Object', property: 'groupBy', message},
    {object: 'Map', property: 'groupBy', message},
  ],
  'no-restricted-syntax': [
    'error',
    ...ITERATOR_SELECTORS.map(selector => ({
      selector: `MemberExpression[property.name=${ITERATOR_HELPER}]${selector}`,
      message:
        'Hermes lacks iterator helpers. Spread the iterator into an array.',
    })),
  ],
};
