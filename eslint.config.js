const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const textPointerEvents = require('./scripts/lint/textPointerEvents');

// Top to bottom. A folder may import only from itself and those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'rendering',
  'design',
  'catalog',
  'utils',
  'constants',
];

const importsPointDown = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: 'Imports point down the layers: see docs/architecture.md.',
}));

const servicesComeByArgument = {
  target: './src/store',
  from: './src/services',
  message: 'A thunk gets services as its third argument.',
};

const message = 'Hermes or React Native lacks this on phones.';
const SET_ALGEBRA = [
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const missingOnPhones = [
  ...['toSorted', 'absoluteFillObject', ...SET_ALGEBRA].map((property) => ({ property, message })),
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({ object: 'Intl', property, message })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
];
const iteratorHelper =
  'CallExpression[callee.property.name=/^(map|filter|reduce|forEach|find|some|every|flatMap|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]';

const browserOnlyProps = Object.entries({
  'aria-live|accessibilityLiveRegion': 'iOS has no live regions, and Android none on text. Call useAnnouncement.',
  autoFocus: 'In a dialog, Android raises no keyboard for this. Give the Dialog an inputRef.',
}).map(([names, why]) => ({ selector: `JSXAttribute[name.name=/^(${names})$/]`, message: why }));

module.exports = [
  { ignores: ['dist/', 'build/', '.expo/', 'test-results/'] },
  ...expo,
  {
    rules: {
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'parent', 'sibling'], alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...importsPointDown, servicesComeByArgument] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index*.js'],
    plugins: { phone: { rules: { 'text-pointer-events': textPointerEvents } } },
    rules: {
      'phone/text-pointer-events': 'error',
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', { name: 'crypto', message }, { name: 'Iterator', message }],
      'no-restricted-properties': ['error', ...missingOnPhones],
      'no-restricted-syntax': ['error', { selector: iteratorHelper, message }, ...browserOnlyProps],
    },
  },
  { files: ['src/**/*.web.js'], rules: { 'no-restricted-properties': 'off' } },
  {
    files: ['src/design/**', 'src/catalog/**', 'src/utils/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'react-redux'] },
  },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
