const nativeOnlyLibraries = [
  '@invertase/react-native-apple-authentication',
  '@mhpdev/react-native-speech',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-config',
  'react-native-file-access',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sound',
];

const restrictedImports = [
  ...nativeOnlyLibraries,
  {
    name: 'date-fns',
    message: 'Metro does no tree shaking. Import from "date-fns/<function>".',
  },
];

const importZones = [
  { target: ['./src', './App.tsx', './index.js'], from: './dev' },
  {
    target: ['./src/shared', './src/platform', './src/store'],
    from: './src/features',
  },
  {
    target: './src/features/*/{api,engine}/**',
    from: './src/features/*/{hooks,components,screens}/**',
  },
  {
    target: './src/features/*/{hooks,components}/**',
    from: './src/features/*/screens/**',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'backend', 'src/shared/api/generated'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/platform/**'],
      rules: {
        'no-restricted-imports': ['error', { paths: restrictedImports }],
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        'react-native/no-color-literals': 'error',
        // The preview renders text outside a Text component; a phone does not.
        'react-native/no-raw-text': [
          'error',
          { skip: ['AppText', 'DriveText'] },
        ],
      },
    },
    {
      files: ['src/features/drive/engine/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: ['react', 'react-native', ...restrictedImports] },
        ],
        'no-restricted-globals': ['error', 'Date', 'setTimeout', 'fetch'],
      },
    },
  ],
};
