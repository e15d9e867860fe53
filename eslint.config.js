import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**'];

const ban = (selector, message) => ({ selector, message });

const NOT_IN_HERMES = [
  ban('MemberExpression[property.name="toSorted"]', 'Hermes has no toSorted. Copy, then sort.'),
  ban(
    'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    'Hermes has no groupBy.',
  ),
  ban('Literal[regex.flags=/v/]', 'Hermes has no v flag. Use u.'),
];
const GLOBALS_NOT_IN_HERMES = [
  { name: 'crypto', message: 'Hermes has no global crypto.' },
  { name: 'Intl', message: 'Hermes has only part of Intl, and no Ethiopian calendar.' },
];
const IMPURE = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
  ':matches(NewExpression, CallExpression)[callee.name=/^(Date|dayjs)$/][arguments.length=0]',
  'ImportDeclaration[source.value="@internationalized/date"] > ImportSpecifier[imported.name=/^(now|today|getLocalTimeZone)$/]',
].map((selector) => ban(selector, 'The rules take time and chance as arguments.'));
const COLOUR = ban(
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  'Colours come from constants/theme.',
);
const PLATFORM_CHECK = ban(
  'MemberExpression[object.name="Platform"][property.name=/^(OS|select)$/]',
  'What differs by platform belongs in platform/.',
);

const QUEUE_SQL = ['Literal[value', 'TemplateElement[value.raw'].map((node) =>
  ban(`${node}=/(FROM|INTO|JOIN|UPDATE) queue/]`, "The queue's SQL belongs in database/queue/."),
);

const SYNC_ITEM_SQL = [
  'Literal[value=/^syncItems/]',
  'TemplateElement[value.raw=/sync_items/]',
].map((selector) => ban(selector, "The sync items' SQL belongs in items/."));

const onlyImports = (allowed, message) => ({ regex: `^(?!(${allowed})$)`, message });
const folders = (names, message) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message,
});
const NO_TEST_CODE = { regex: '(^|/)testing(/|$)', message: 'Only tests import test code.' };
const NOT_ON_A_PHONE = {
  regex: `^(node:|@cbhi/server|(\\.\\./)+server/|(${builtinModules.join('|')})$)`,
  message: 'The app runs on a phone, and reaches the server over HTTP.',
};

/** Lowest first. A folder may import those before it, and none after it. */
const APP_LAYERS = [
  'constants',
  'platform',
  'services',
  'forms',
  'stores',
  'i18n',
  'session',
  'hooks',
  'components',
  'app',
];
const SERVER_LAYERS = [
  'db',
  'clock',
  'reference',
  'users',
  'households',
  'duplicates',
  'items',
  'cash',
  'sync',
  'oversight',
  'reports',
  'importing',
  'exporting',
  'demo',
  'backup',
  'http',
  'auth',
  'fhir',
  'routes',
  'app',
  'settings',
  'cli',
];

function notAbove(layers, layer) {
  const above = layers.slice(layers.indexOf(layer) + 1);
  return above.length > 0 ? [folders(above, `Imports run one way: ${layers.join(' < ')}.`)] : [];
}

function restrict(files, rules, ignores = []) {
  const entries = Object.entries(rules).map(([kind, list]) => [
    `no-restricted-${kind}`,
    ['error', ...list],
  ]);
  return { files, ignores: [...TESTS, ...ignores], rules: Object.fromEntries(entries) };
}

/** A folder that is in no list could import anything, and be imported by anything. */
function noOtherFolders(root, layers, others = []) {
  const unlisted = ban('Program', 'Give this folder its place in the order in eslint.config.js.');
  const known = [...layers, ...others].map((name) => `${root}/${name}/**`);
  return restrict([`${root}/*/**/*.{ts,tsx}`], { syntax: [unlisted] }, known);
}

const imports = (...patterns) => [{ patterns: [NO_TEST_CODE, ...patterns] }];
const appImports = (...patterns) => imports(NOT_ON_A_PHONE, ...patterns);
const NO_DIRECT_IO = {
  regex: '^(axios|expo-sqlite|expo-secure-store)$',
  message: 'Screens reach storage and the server through hooks and services.',
};
const DRAWS_NOTHING = {
  regex: '^(react|react-native|expo-router)$',
  message: 'This layer draws nothing, so that it also runs under Node.',
};
const ALSO_BANNED = {
  app: [NO_DIRECT_IO],
  components: [NO_DIRECT_IO],
  services: [DRAWS_NOTHING],
  session: [DRAWS_NOTHING],
};
const NOT_THE_APP = {
  regex: '^(@/|@cbhi/mobile|(\\.\\./)+mobile/)',
  message: 'What the server shares with the app belongs in domain/.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'mobile/{android,ios}/',
    '{data,test-results,playwright-report}/',
  ]),
  { files: ['mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty-pattern': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // Metro takes assets, and Jest its mocks, through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // The compiler checks these, and knows the `@/` alias and the platform file endings.
    files: ['mobile/**'],
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },

  restrict(['domain/**'], {
    syntax: [...NOT_IN_HERMES, ...IMPURE],
    globals: [...GLOBALS_NOT_IN_HERMES, 'console', 'fetch', 'performance', 'process', 'setTimeout'],
    imports: imports(
      onlyImports(
        '\\..*|zod|dayjs(/.*)?|@internationalized/date',
        'The rules are pure: no I/O, no React, and nothing of the app or the server.',
      ),
    ),
  }),
  restrict(['server/**'], { imports: imports(NOT_THE_APP) }),
  restrict(['server/src/**'], { syntax: SYNC_ITEM_SQL }, ['server/src/{db,items}/**']),
  SERVER_LAYERS.map((layer) =>
    restrict([`server/src/${layer}/**`], {
      imports: imports(NOT_THE_APP, ...notAbove(SERVER_LAYERS, layer)),
    }),
  ),

  restrict(
    ['mobile/*/**'],
    {
      syntax: [...NOT_IN_HERMES, COLOUR, PLATFORM_CHECK, ...QUEUE_SQL],
      globals: GLOBALS_NOT_IN_HERMES,
      imports: appImports(),
    },
    ['mobile/plugins/**'],
  ),
  restrict(['mobile/constants/theme.ts'], { syntax: [...NOT_IN_HERMES, PLATFORM_CHECK] }),
  restrict(['mobile/services/database/{migrations.ts,*Migration.ts,queue/**}'], {
    syntax: NOT_IN_HERMES,
  }),
  restrict(['mobile/platform/**'], { syntax: [...NOT_IN_HERMES, COLOUR] }),
  APP_LAYERS.map((layer) =>
    restrict([`mobile/${layer}/**`], {
      imports: appImports(...notAbove(APP_LAYERS, layer), ...(ALSO_BANNED[layer] ?? [])),
    }),
  ),
  noOtherFolders('server/src', SERVER_LAYERS),
  noOtherFolders('mobile', APP_LAYERS, ['plugins']),
);
