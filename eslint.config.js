import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/tests/**', 'e2e/**', 'bench/**'];

/** Imports point one way: each layer may use only those after it. */
const LAYERS = [
  ['main'],
  ['routes', 'jobs', 'realtime'],
  ['services'],
  ['pipeline'],
  ['rules', 'repositories', 'instagram', 'db'],
];
const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: layer.map((folder) => `backend/src/${folder}/**`),
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              '@reply-agent/simulator',
              ...LAYERS.slice(0, index + 1)
                .flat()
                .map((folder) => `**/${folder}/*`),
            ],
            message: 'Imports point one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
}));

export default defineConfig(
  {
    ignores: [
      '**/dist',
      '**/.cache',
      '**/.expo',
      'data',
      'test-results',
      'mobile/ios',
      'mobile/android',
    ],
  },
  {
    files: ['**/*.{js,mjs,ts}'],
    ignores: ['mobile/**'],
    extends: [ts.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      // The compiler checks these, and far faster.
      ...Object.fromEntries(
        [
          'no-unresolved',
          'namespace',
          'named',
          'default',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'It does nothing on the web. Use `ask`.',
            },
            {
              name: 'date-fns',
              message: 'Metro would bundle all of it. Import each function by its path.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement:matches([name.name=/^(Image|FlashList|Svg|Slider)$/], [name.object.name=Animated]) > JSXAttribute[name.name=className]',
          message: 'NativeWind drops className here on phones. Use style.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowIIFEs: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  layerRules,
  {
    files: ['{agent,contract}/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/backend/**', '@reply-agent/simulator'] }],
    },
  },
  {
    files: ['simulator/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/backend/**', '@reply-agent/*'] }],
    },
  },
);
