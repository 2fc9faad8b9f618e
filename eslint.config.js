const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only the layers after it.
const LAYERS = ["screens", "components", "state", "services", "db", "i18n", "utils"];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: "./src/platform", from: LAYERS.slice(0, -1).map((layer) => `./src/${layer}`) },
  { target: ["./App.js", ...LAYERS.map((layer) => `./src/${layer}`)], from: "./src/platform" },
  { target: ["./App.js", "./index.js", "./src"], from: ["./dev", "./test", "./bench"] },
];

// Each of these works in the browser preview and fails on a phone, or the reverse.
const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrowFunctionExpression",
    message: "NativeWind drops a style function on a phone. Use active: classes.",
  },
  {
    selector:
      "JSXOpeningElement:matches([name.name=/^(BlurView|LinearGradient|Image)$/], [name.object.name='Animated']) > JSXAttribute[name.name='className']",
    message: "className has no effect on this component on a phone. Use style.",
  },
  {
    selector: "JSXAttribute[name.name=/[cC]lassName$/] Literal[value=/(^| )(grid|space-[xy]-|divide-|truncate|fixed)/]",
    message: "This Tailwind utility has no effect on a phone.",
  },
  {
    selector: "MemberExpression[property.name=/^(toSorted|groupBy|PluralRules|formatToParts|absoluteFillObject)$/]",
    message: "Hermes or React Native does not implement this API.",
  },
  {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: "The preview passes its stand-ins through the platform object.",
  },
  {
    selector:
      ":matches(JSXText, JSXAttribute[name.name=/(label|title|placeholder|message)$/i] > Literal)[value=/\\p{L}{2}/u]",
    message: "Visible text comes from a locale file.",
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "coverage/", "screenshots/", "test-results/"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      // The import plugin's resolver does not read a package's "exports"; Metro and Jest report a missing module.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/namespace": ["error", { allowComputed: true }],
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["App.js", "src/**"],
    rules: { "no-restricted-syntax": ["error", ...PHONE_SYNTAX_RESTRICTIONS] },
  },
  {
    files: ["src/{services,db,i18n,utils}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@expo|@react)", message: "This layer runs without React and Expo." }] },
      ],
    },
  },
  {
    files: ["**/*.config.js", "scripts/**", "plugins/**", "bench/**", "dev/server/**", "test/**"],
    languageOptions: { globals: globals.node },
    // That rule is for bundled code, in which Metro inlines each variable.
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
