const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-sound',
  'react-native-sqlite-storage',
];

const HERMES_MESSAGE = 'Hermes lacks this API or implements only part of it.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'Intl',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];
const HERMES_MISSING_SYNTAX = [
  'MemberExpression[property.name=/^(toSorted|toLocale\\w+)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
].map(selector => ({ selector, message: HERMES_MESSAGE }));

const ENVIRONMENT_BRANCHES = [
  'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
].map(selector => ({
  selector,
  message: 'Do not branch on the environment: an entry injects the services.',
}));

// ESLint 8's default parser rejects the import attributes that Node needs for JSON.
const JSON_IMPORT_FILE = 'shared/exercises/catalog.js';

const SCREEN_LAYERS = ['app/src/screens', 'app/src/components'];

const HOOKS_ONLY_ZONE = {
  target: SCREEN_LAYERS,
  from: ['app/src/store', 'app/src/services'],
  message: 'Screens and components use hooks.',
};

/** Files in `target` must not import from `from`. */
const IMPORT_ZONES = [
  { target: ['app', 'server', 'shared'], from: ['dev', 'test'] },
  { target: 'shared', from: ['app', 'server'] },
  { target: 'app', from: 'server' },
  { target: 'server', from: 'app' },
  { target: 'server/queries', from: 'server/routes' },
  HOOKS_ONLY_ZONE,
  { target: ['app/src/components', 'app/src/hooks'], from: 'app/src/screens' },
  {
    target: ['app/src/store', 'app/src/services'],
    from: [...SCREEN_LAYERS, 'app/src/hooks', 'app/src/navigation'],
  },
];

const NATIVE_ADAPTER_ZONE = {
  target: 'app',
  from: 'app/src/services/native',
  message: 'Only an entry imports the native adapters.',
};

const restrictPaths = zones => ['error', { basePath: __dirname, zones }];

const COMMON_RULES = {
  eqeqeq: ['error', 'always', { null: 'ignore' }],
  'no-undef': 'error',
  'no-unused-vars': [
    'error',
    { argsIgnorePattern: '^_', ignoreRestSiblings: true },
  ],
  'no-var': 'error',
  'prefer-const': 'error',
};

const JSX_RULES = {
  'react/jsx-key': 'error',
  'react/jsx-no-undef': 'error',
  'react/jsx-uses-vars': 'error',
  'react/react-in-jsx-scope': 'off',
  'react-hooks/exhaustive-deps': 'error',
  'react-hooks/rules-of-hooks': 'error',
};

module.exports = {
  root: true,
  ignorePatterns: ['/app/android', '/app/ios', '/app/build'],
  env: { es2024: true },
  parserOptions: {
    ecmaVersion: 'latest',
    sourceType: 'module',
    ecmaFeatures: { jsx: true },
  },
  extends: ['eslint:recommended', 'prettier'],
  plugins: ['import', 'react', 'react-hooks'],
  settings: {
    // Unlike the default resolver, this one reads package `exports` maps.
    'import/resolver': {
      typescript: {
        alwaysTryTypes: false,
        conditionNames: ['import', 'require', 'node', 'default'],
        mainFields: ['main', 'module', 'react-native'],
      },
    },
    'import/ignore': ['node_modules', JSON_IMPORT_FILE],
  },
  rules: {
    ...COMMON_RULES,
    ...JSX_RULES,
    'import/default': 'error',
    'import/export': 'error',
    'import/extensions': [
      'error',
      'always',
      {
        ignorePackages: true,
        pathGroupOverrides: [{ pattern: '@hoofspoor/**', action: 'enforce' }],
      },
    ],
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': restrictPaths(IMPORT_ZONES),
    'import/no-unresolved': 'error',
  },
  overrides: [
    {
      files: [JSON_IMPORT_FILE],
      extends: ['@react-native'],
      parserOptions: { requireConfigFile: false },
    },
    {
      files: ['server/**', 'dev/**', 'test/**', '*.config.js', '*.cjs'],
      env: { node: true },
    },
    {
      files: ['dev/preview/**', 'test/flows/**', 'test/support/flows/**'],
      env: { browser: true },
    },
    {
      files: ['test/screens/**', 'test/support/screens/**'],
      env: { jest: true },
    },
    {
      files: ['server/**/*.js'],
      rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES] },
    },
    {
      files: ['app/**/*.js'],
      extends: ['@react-native'],
      // The app has no Flow syntax, and the default parser is faster than Babel.
      parser: 'espree',
      rules: {
        ...COMMON_RULES,
        ...JSX_RULES,
        'ft-flow/define-flow-type': 'off',
        'ft-flow/use-flow-type': 'off',
        'react-native/no-raw-text': ['error', { skip: ['AppText', 'SvgText'] }],
      },
    },
    {
      files: ['app/**/*.js'],
      excludedFiles: ['app/index.js', 'app/src/services/native/**'],
      rules: {
        'import/no-restricted-paths': restrictPaths([
          ...IMPORT_ZONES,
          NATIVE_ADAPTER_ZONE,
        ]),
        'no-restricted-imports': [
          'error',
          {
            paths: ['date-fns', 'lucide-react-native'].map(name => ({
              name,
              message: 'Import by subpath: Metro does not tree-shake.',
            })),
            patterns: [
              {
                group: PHONE_ONLY_LIBRARIES,
                message: 'Import it only in app/src/services/native/.',
              },
            ],
          },
        ],
      },
    },
    {
      // A feature manifest also lists its store modules.
      files: ['app/src/screens/*/index.js'],
      rules: {
        'import/no-restricted-paths': restrictPaths([
          ...IMPORT_ZONES.filter(zone => zone !== HOOKS_ONLY_ZONE),
          NATIVE_ADAPTER_ZONE,
        ]),
      },
    },
    {
      // Native views, such as the date picker's dialog, render kit components.
      files: ['app/src/services/native/**'],
      rules: {
        'import/no-restricted-paths': restrictPaths([
          { target: 'app', from: ['dev', 'test', 'server', 'app/src/screens'] },
        ]),
      },
    },
    { files: ['shared/**/*.js'], globals: { setTimeout: 'readonly' } },
    {
      files: ['app/**/*.js', 'shared/**/*.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          ...HERMES_MISSING_SYNTAX,
          ...ENVIRONMENT_BRANCHES,
        ],
      },
    },
  ],
};
