import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/test/**'];

/** Imports run one way. Each entry lists the directories that its files must not import. */
const FORBIDDEN_IMPORTS = {
  'domain/**': ['mobile', 'server', 'tools'],
  'server/**': ['mobile', 'tools'],
  'server/src/db/**': ['mobile', 'tools', 'routes'],
  'server/src/recognition/**': ['mobile', 'tools', 'routes', 'db'],
  'mobile/**': ['server', 'tools'],
  'mobile/components/**': ['server', 'tools', 'screens'],
  'mobile/hooks/**': ['server', 'tools', 'screens', 'components'],
  'mobile/store/**': ['server', 'tools', 'screens', 'components', 'hooks', 'navigation'],
  'mobile/services/**': ['server', 'tools', 'screens', 'components', 'hooks', 'navigation', 'store'],
};

/** A store directory imports only from the rows before its own. */
const STORE_LAYERS = [
  ['core'],
  ['storage'],
  ['account'],
  ['finds'],
  ['games', 'recognition', 'sharing', 'transfer'],
];
const STORE_ROOT_MODULES = readdirSync(new URL('mobile/store', import.meta.url))
  .filter((name) => name.endsWith('.ts'))
  .map((name) => name.slice(0, -'.ts'.length));

STORE_LAYERS.forEach((directories, index) => {
  for (const directory of directories) {
    FORBIDDEN_IMPORTS[`mobile/store/${directory}/**`] = [
      ...FORBIDDEN_IMPORTS['mobile/store/**'],
      ...STORE_ROOT_MODULES,
      ...STORE_LAYERS.slice(index)
        .flat()
        .filter((other) => other !== directory),
    ];
  }
});

const importRules = Object.entries(FORBIDDEN_IMPORTS).map(([files, directories]) => ({
  files: [files],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^((\\.\\.?/)+|@leafmark/)(${[...directories, 'dev', 'test'].join('|')})(/|$)|^\\.\\.$`,
            message: 'This import breaks the layering in docs/architecture.md.',
          },
        ],
      },
    ],
  },
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/.venv',
    'mobile/{android,ios}',
    'mobile/public',
    'dev/app/public',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  { files: ['mobile/**/*.{js,ts,tsx}', 'dev/app/*.{js,ts}'], extends: [expoConfig] },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'mobile/tsconfig.json', 'mobile/serviceWorker/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.webp$'] }],
      // The type checker covers these, and they parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: [...TEST_FILES, '**/*.js', '*.config.ts'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['**/*.js', 'mobile/**/*.test.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importRules,
  {
    files: ['mobile/**/*.tsx'],
    ignores: ['mobile/components/base/Pressable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='react-native'] > [imported.name='Pressable']",
          message: 'Use components/base/Pressable, which ignores the second tap of a double tap.',
        },
      ],
    },
  },
);
