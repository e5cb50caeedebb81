import path from 'node:path';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const within = (file, folder) => `${file}/`.startsWith(`${folder}/`);
const featureOf = (file) => /^apps\/mobile\/src\/features\/([^/]+)/.exec(file)?.[1];
const isRule = (file) => within(file, 'packages/domain/src') && !within(file, 'packages/domain/src/contract');
const isTest = (file) => /(^|\/)(test|__tests__|e2e|bench)\//.test(file);

/** The app's plumbing, from the bottom up. What is not listed here, such as the strings, lies below it all. */
const APP_LAYERS = ['storage', 'device', 'api', 'session', 'queries', 'forms', 'services', 'viewer', 'start'];
const APP_LIB = /^apps\/mobile\/src\/shared\/lib\/([^/.]+)/;
const appLayerOf = (file) => APP_LAYERS.indexOf(APP_LIB.exec(file)?.[1]);

/** The server's modules, from the bottom up. */
const SERVER_LAYERS = [
  ['customers'],
  ['auth'],
  ['alerts'],
  ['loans', 'fx'],
  ['tranches', 'documents', 'reminders', 'live'],
  ['import', 'search'],
];
const SERVER = 'apps/server/src';
const moduleOf = (file) => /^apps\/server\/src\/modules\/([^/]+)/.exec(file)?.[1];
const serverLayerOf = (file) => SERVER_LAYERS.findIndex((layer) => layer.includes(moduleOf(file)));
const isInPlatform = (file) => within(file, `${SERVER}/platform`);

function mayModuleUse(from, to) {
  if (!within(to, SERVER) || isInPlatform(to) || moduleOf(to) === moduleOf(from)) return true;
  return serverLayerOf(to) >= 0 && serverLayerOf(to) < serverLayerOf(from);
}

/** Both ends are paths from the repository's root, except that a package keeps its name. */
const boundaries = [
  {
    crossed: (from, to) => isRule(from) && !isRule(to) && to !== 'ibantools',
    message: 'The rules import only one another, and ibantools for the formats of bank codes.',
  },
  {
    crossed: (from, to) =>
      within(from, 'packages/domain/src') &&
      !within(to, 'packages/domain/src') &&
      !['zod', 'ibantools'].some((name) => within(to, name)),
    message: 'The domain package runs on phones and servers alike, so it depends on zod and ibantools alone.',
  },
  {
    crossed: (from, to) => featureOf(from) && featureOf(to) && featureOf(from) !== featureOf(to),
    message: 'Features do not import one another: move what both need to src/shared.',
  },
  {
    crossed: (from, to) => within(from, 'apps/mobile/src/shared') && featureOf(to),
    message: 'Shared code does not import a feature.',
  },
  {
    crossed: (from, to) =>
      APP_LIB.test(from) && (appLayerOf(to) > appLayerOf(from) || within(to, 'apps/mobile/src/shared/ui')),
    message: `Each part of shared/lib uses only those before it: ${APP_LAYERS.join(', ')}.`,
  },
  {
    crossed: (from, to) => within(from, 'apps/mobile') && !isTest(from) && within(to, 'apps/server'),
    message: 'The app knows the server only through the contract in the domain package.',
  },
  {
    crossed: (from, to) => isInPlatform(from) && within(to, SERVER) && !isInPlatform(to),
    message: 'The platform imports nothing else of the server.',
  },
  {
    crossed: (from, to) => moduleOf(from) && !mayModuleUse(from, to),
    message: `A module uses only the platform and the modules below it: ${SERVER_LAYERS.map((layer) => layer.join(', ')).join(' < ')}.`,
  },
  {
    crossed: (from, to) =>
      within(to, 'apps/server/src/demo') &&
      !within(from, 'apps/server/src/demo') &&
      from !== 'apps/server/src/commands/demo.ts' &&
      !isTest(from),
    message: 'Only the demo command and tests import the demo, so its fixed code cannot reach a real server.',
  },
];

function locate(from, specifier) {
  if (specifier.startsWith('.')) return path.posix.join(path.posix.dirname(from), specifier);
  return specifier.replace(/^@\//, 'apps/mobile/src/').replace(/^@edloan\/(server|mobile)/, 'apps/$1');
}

// ESLint's own no-restricted-imports sees neither where a relative path leads nor import().
const importDirection = {
  create(context) {
    const from = path.relative(import.meta.dirname, context.filename).replaceAll(path.sep, '/');
    const check = (node) => {
      if (typeof node?.value !== 'string') return;
      const boundary = boundaries.find(({ crossed }) => crossed(from, locate(from, node.value)));
      if (boundary) context.report({ node, message: boundary.message });
    };
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': (node) =>
        check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    };
  },
};

const HEX_COLOUR = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b/i`;
const PURE = 'The rules use no clock, chance or I/O: take the value as an argument.';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/{android,ios}/',
    'apps/mobile/{expo,nativewind}-env.d.ts',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { edloan: { rules: { 'import-direction': importDirection } } },
    rules: {
      'edloan/import-direction': 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['packages/domain/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['console', 'crypto', 'fetch', 'performance', 'process', 'setInterval', 'setTimeout'].map(
          (name) => ({ name, message: PURE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: PURE },
        { object: 'Math', property: 'random', message: PURE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PURE },
        { selector: 'CallExpression[callee.name="Date"]', message: PURE },
      ],
    },
  },
  { files: ['apps/mobile/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['apps/mobile/src/shared/ui/theme{/**,.*}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${HEX_COLOUR}], TemplateElement[value.raw=${HEX_COLOUR}]`,
          message: 'Colours come from the theme.',
        },
        {
          selector: 'MemberExpression[object.name="router"][property.name="push"]',
          message: 'Use router.navigate: with push, a double tap opens the screen twice.',
        },
      ],
    },
  },
  {
    // Metro, Babel and Tailwind load their settings as CommonJS, and Jest's mock factories cannot import.
    files: ['apps/mobile/**/*.{js,cjs}', 'apps/mobile/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // In a test, a missing value fails the test, which is the check that the rule asks for.
    files: ['**/{test,__tests__,e2e}/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
