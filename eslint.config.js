const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

/** What each folder of client/ may import from the others. */
const LAYERS = {
  domain: [],
  constants: ['domain'],
  locales: ['domain'],
  ports: ['domain'],
  adapters: ['ports', 'domain'],
  store: ['ports', 'domain', 'locales'],
  hooks: ['store', 'ports', 'domain', 'constants', 'locales'],
  components: ['domain', 'constants', 'locales'],
  screens: ['hooks', 'components', 'domain', 'constants', 'locales'],
  navigation: ['screens', 'hooks', 'components', 'domain', 'constants', 'locales'],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./client/${layer}`,
    from: './client',
    except: [layer, ...allowed].map((name) => `./${name}`),
  })),
  { target: './client/App.tsx', from: ['./client/adapters', './modules'] },
  { target: './client/!(adapters)/**', from: './modules' },
  { target: './client', from: ['./dev', './test'] },
  { target: ['./modules', './targets'], from: ['./client', './dev', './test'] },
  { target: './dev', from: './test', except: ['./fakes'] },
];

const ban = (message, names) =>
  names.map((name) => {
    const [object, property] = name.split('.');
    return { ...(object && { object }), property, message };
  });

const missingInHermes = ban('Hermes does not have it.', [
  '.toSorted',
  '.formatRange',
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.ListFormat',
  'Intl.DisplayNames',
  'Intl.Locale',
]);

const unreliableInHermes = [
  ...ban('On iOS, Hermes guesses the parts.', ['.formatToParts']),
  ...ban('Hermes caches the zone offset. Use domain/time.', [
    '.getHours',
    '.getMinutes',
    '.getDay',
    '.getDate',
    '.getMonth',
    '.getFullYear',
    '.getTimezoneOffset',
  ]),
];

const phoneSyntax = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|find|some|every|reduce|flatMap|take|drop|toArray|forEach)$/]',
    message: 'Hermes has no iterator helpers. Spread into an array first.',
  },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Take the time from the clock port.',
  },
  {
    selector:
      'Property[key.name=/^(whiteSpace|wordBreak|overflowWrap|textOverflow|backdropFilter|gridTemplate.*|overflowX|overflowY)$/]',
    message: 'This style exists only in browsers.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'build', 'test-results']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: { enabled: true, export: false },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['client/**'],
    rules: {
      'max-lines': ['error', 300],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'Surerise has no network code.',
        })),
        ...['window', 'document', 'navigator', 'localStorage', 'Temporal'].map((name) => ({
          name,
          message: 'Phones do not have it.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The barrel bundles every icon font.' },
        { name: '@expo-google-fonts/nunito', message: 'The barrel bundles every weight.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' },
      ],
      'no-restricted-properties': ['error', ...missingInHermes, ...unreliableInHermes],
      'no-restricted-syntax': ['error', ...phoneSyntax],
    },
  },
  {
    files: ['client/**'],
    ignores: ['client/adapters/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        ...unreliableInHermes,
        ...ban('Time and randomness come from ports.', ['Date.now', 'Math.random']),
      ],
    },
  },
  {
    files: ['client/{components,screens,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...phoneSyntax,
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from constants/theme.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'Android picks a bundled weight by family name. Use the theme’s fonts.',
        },
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "], JSXText[value=/^ +$/]',
          message: 'On a phone, a space outside a text component is an error.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Visible text comes from the catalogues.',
        },
      ],
    },
  },
]);
