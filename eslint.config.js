const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const prettierConfig = require("eslint-plugin-prettier/recommended");
const globals = require("globals");

// Each layer imports from its own and later layers only.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["stores", "services"],
  ["i18n"],
  ["constants", "data", "utils"],
  ["engine"],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator" },
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

const RESTRICTED_SYNTAX = [
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
      ":not([object.callee.object.name='Object'])[property.name!='next']",
    message: "Hermes does not implement iterator helpers. Spread the iterator first.",
  },
  {
    selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
    message: "Declare colours in src/constants/theme.js.",
  },
  {
    selector: "JSXElement > JSXExpressionContainer > Literal, JSXText[value=/\\S|^ +$/]",
    message: "Take text from the translations. Outside AppText, even a space is an error.",
  },
];

const RESTRICTED_IMPORTS = [
  { name: "react-native", importNames: ["Text", "Alert"], message: "Use AppText or a dialog." },
  { name: "react-native-paper", importNames: ["Text", "useTheme"], message: "Use the app's own." },
  { name: "@expo/vector-icons", message: "The index bundles every icon font. Use Icon." },
];

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "android", "ios", "coverage", "playwright-report"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["index.js", "App.js", "src/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./*.js"], from: ["./dev", "./test"] }] },
      ],
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS],
      "no-restricted-imports": ["error", { paths: RESTRICTED_IMPORTS }],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ["src/engine/**"],
    rules: {
      "no-restricted-globals": ["error", "Date", ...NETWORK_GLOBALS],
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^[^.]", message: "The engine imports no library." }] },
      ],
    },
  },
  { files: ["src/constants/theme.js"], rules: { "no-restricted-syntax": "off" } },
  { files: ["src/components/common/AppText.js"], rules: { "no-restricted-imports": "off" } },
  {
    files: ["*.config.js", "plugins/**", "dev/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**"],
    ignores: ["test/e2e/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: { "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "fc.assert"] }] },
  },
]);
