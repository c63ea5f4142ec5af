const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** A folder of `src/` may import from those after it, and from none before it. */
const LAYERS = 'app debug components hooks widgets store services db domain utils types constants locales'.split(' ');

const ONLY_IN = { '@react-native-async-storage/*': 'db', '@notifee/*': 'services' };
const NOT_IN_DOMAIN = ['react', 'react-native', 'expo', 'expo-*', 'zustand'];

const layerRule = (layer, index) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...LAYERS.slice(0, index).flatMap((above) => [`@/${above}`, `@/${above}/*`]),
          ...Object.keys(ONLY_IN).filter((name) => ONLY_IN[name] !== layer),
          ...(layer === 'domain' ? NOT_IN_DOMAIN : []),
          ...(layer === 'constants' ? [] : ['../*']),
        ],
      },
    ],
  },
});

const message = 'Hermes does not have it.';
const MISSING_IN_HERMES = [
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
    message,
  })),
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
  { object: 'crypto', property: 'randomUUID', message },
  { property: 'toSorted', message },
];

const SHOWN_ATTRIBUTES = [
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'label',
  'title',
  'subtitle',
  'body',
];

const SHOWN = `JSXAttribute[name.name=/^(${SHOWN_ATTRIBUTES.join('|')}|placeholder|hint)$/]`;
const BRACES = `:matches(JSXElement, JSXFragment, ${SHOWN}) > JSXExpressionContainer`;
const BRANCH = ':matches(ConditionalExpression, LogicalExpression)';
const LITERAL_WORDS = [SHOWN, BRACES, `${BRACES} > ${BRANCH}`].flatMap((parent) => [
  `${parent} > Literal[raw=/^['"].*[A-Za-z]/]`,
  `${parent} > TemplateLiteral > TemplateElement[value.raw=/[A-Za-z]/]`,
]);

const NOT_TEXT = 'JSXElement[openingElement.name.name!=/Text$/]';
const LOOSE_TEXT = [`${NOT_TEXT} > JSXExpressionContainer > Literal`, `${NOT_TEXT} > JSXText[value=/\\S|^ +$/]`];

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  ...LAYERS.map(layerRule),
  {
    files: ['src/**'],
    ignores: ['src/**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/debug/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-text-only', 'jsx-attributes': { include: SHOWN_ATTRIBUTES } },
      ],
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/[A-Za-z]/]', ...LITERAL_WORDS].map((selector) => ({
          selector,
          message: 'Words that are shown or spoken go through i18next.',
        })),
        ...LOOSE_TEXT.map((selector) => ({ selector, message: 'A phone throws on text, even a space, outside Text.' })),
      ],
    },
  },
  { files: ['*.js', 'scripts/**', 'plugins/**', 'tests/**', 'bench/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/unit/**', 'tests/support/**'], languageOptions: { globals: globals.jest } },
]);
