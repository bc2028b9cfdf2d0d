// Rejects code that works in the tests and the browser preview, and fails on a phone.
const HERMES_MESSAGE = 'Hermes may lack this built-in.';

const MISSING_METHODS = [
  'toSorted',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];

const MISSING_PROPERTIES = [
  ...MISSING_METHODS.map((property) => ({ property, allowObjects: ['z'] })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_GLOBALS = [
  ...['Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'window'].map((name) => ({
    name,
    message: HERMES_MESSAGE,
  })),
  ...['__DEV__', 'process'].map((name) => ({
    name,
    message: 'Only the entry point selects what differs between environments.',
  })),
  ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
    name,
    message: 'The geocoder is the only network call.',
  })),
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes may lack iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
    message: 'React Native renders text only inside a Text component.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The preview passes its stand-ins as services.',
  },
];

const CLOCK_READ = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  message: 'src/domain reads no clock. Pass the time as a parameter.',
};

exports.phoneRules = [
  {
    rules: {
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, CLOCK_READ] },
  },
  {
    files: ['**/*.tsx'],
    rules: {
      // `{text && <View />}` renders an empty string, or a 0, outside a Text component.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        { allowString: false, allowNumber: false, allowNullableBoolean: true },
      ],
    },
  },
];
