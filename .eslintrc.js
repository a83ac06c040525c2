const missingOnPhone = 'Hermes or React Native does not provide this.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  ignorePatterns: ['build/', 'src/api/schema.ts', 'src/api/limits.ts'],
  rules: {
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**/*.test.*'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['**/dev/**', '**/test/**'] },
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'window',
            'document',
            'localStorage',
            'crypto',
            'structuredClone',
            'URL',
          ].map(name => ({ name, message: missingOnPhone })),
        ],
        'no-restricted-properties': [
          'error',
          {
            object: 'Intl',
            property: 'RelativeTimeFormat',
            message: missingOnPhone,
          },
          { object: 'Intl', property: 'ListFormat', message: missingOnPhone },
          {
            object: 'AbortSignal',
            property: 'timeout',
            message: missingOnPhone,
          },
          { object: 'response', property: 'body', message: missingOnPhone },
          { property: 'formatToParts', message: missingOnPhone },
          { property: 'toSorted', message: missingOnPhone },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web']",
            message: 'src/ is the phone app; pass a service instead.',
          },
          {
            selector: "Property[key.name='notation']",
            message: missingOnPhone,
          },
        ],
        'react-native/no-color-literals': 'error',
        // A browser shows text outside <Text>, but a phone reports an error.
        'react-native/no-raw-text': 'error',
      },
    },
    {
      files: ['test/**'],
      env: { jest: true },
    },
    {
      files: ['e2e/**'],
      rules: { 'no-empty-pattern': 'off' },
    },
  ],
};
