const expo = require('eslint-config-expo/flat');

// A layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['state'],
  ['storage', 'audio', 'crash', 'offline'],
  ['content'],
  ['rules'],
  ['arabic'],
  ['theme'],
  ['contracts'],
];

const zones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .flatMap((above) =>
      layer.map((folder) => ({
        target: `./src/${folder}`,
        from: `./src/${above}`,
        except: above === 'navigation' && folder === 'screens' ? ['./routes.ts'] : [],
      })),
    ),
);

const unspoken = (selector) => ({ selector, message: 'Put Arabic text in content/labels, where it gets its clip.' });

module.exports = [
  { ignores: ['dist', '.cache', '.expo', 'test-results', 'src/content/generated', '**/node_modules'] },
  ...expo,
  {
    files: ['index.ts', '{src,scripts,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/{navigation,screens,components,hooks}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        unspoken('Literal[value=/[\\u0621-\\u063A\\u0641-\\u064A]/]'),
        unspoken('JSXText[value=/[\\u0621-\\u063A\\u0641-\\u064A]/]'),
        unspoken('TemplateElement[value.raw=/[\\u0621-\\u063A\\u0641-\\u064A]/]'),
      ],
    },
  },
  // The voice's packages are installed only by those who make clips.
  { files: ['scripts/voice/kokoro.ts'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // These parse every imported package, to find what tsc finds.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
];
