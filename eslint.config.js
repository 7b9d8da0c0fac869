const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Metro does not tree-shake, so importing one of these index modules bundles the whole package.
const INDEX_MODULES = [
  { name: 'date-fns', message: "Import each function from its module, as in 'date-fns/format'." },
  { name: 'date-fns/locale', message: "Import one locale, as in 'date-fns/locale/nl'." },
  { name: '@expo/vector-icons', message: "Use Icon from '@/components/ui/icon'." },
  { name: '@expo-google-fonts/inter', message: 'Import each font weight from its module.' },
  ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({
    name,
    message: "Import 'zod/v3', which has no locale modules.",
  })),
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

/** Forbid source files matching `files` to import from the top-level `directories`. */
function restrictImports(files, directories) {
  const patterns = directories.map((directory) => ({
    regex: `^(@/|(\\.\\.?/)+)${directory}/`,
    message: `Imports point from app to components to lib; ${directory}/ is not importable here.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: INDEX_MODULES, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'backend', 'ios', 'lib/api/generated', '**/dist', '**/.expo']),
  expoConfig,
  {
    rules: {
      // tsc reports the same faults, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['index.ts', 'app/**'], ['dev', 'test']),
  restrictImports(['components/**', 'hooks/**'], ['app', 'dev', 'test']),
  restrictImports(
    ['lib/**', 'constants/**', 'locales/**'],
    ['app', 'components', 'hooks', 'dev', 'test'],
  ),
]);
