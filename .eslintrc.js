const iconIndexRestriction = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import icons singly, from lucide-react-native/icons/<name>: the index bundles them all.',
}

const testFiles = ['**/*.test.ts', '**/*.test.tsx', 'src/testing/**']

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'dist/', 'src/api/schema.d.ts'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        // React Navigation's options take render functions, such as headerRight.
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [iconIndexRestriction],
            patterns: [
              {
                group: ['**/dev', '**/dev/**', '**/testing', '**/testing/**'],
                message: 'Release code must not import dev/ or src/testing/.',
              },
            ],
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
  ],
}
