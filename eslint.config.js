const fs = require("node:fs");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Highest first. A layer may import only from those after it.
const LAYERS = ["navigation", "scenes", "components", "hooks", "stores", "services", "entities", "content", "styles"];
const SCENES = fs.readdirSync(`${__dirname}/src/scenes`);

const forbidImports = (files, patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const layerRules = LAYERS.map((layer, index) => {
  const above = LAYERS.slice(0, index);
  const patterns = [
    { regex: `^(@|\\.\\.)/(.*/)?(${[...above, "App"].join("|")})(/|$)`, message: "Imports run downward only." },
  ];
  if (layer === "scenes") {
    patterns.push({ regex: `^(@/scenes|(\\.\\./)+(${SCENES.join("|")}))/`, message: "No scene imports another." });
  }
  if (layer === "entities") patterns.push({ regex: "^(react|expo|zustand)", message: "Entities are pure rules." });
  return forbidImports([`src/${layer}/**`], patterns);
});

const MISSING_FROM_HERMES = ["toSorted", "groupBy", "Segmenter", "RelativeTimeFormat", "PluralRules", "ListFormat"];

module.exports = [
  ...expo,
  { ignores: ["dist/", "android/", "ios/", "test-results/", ".expo/"] },
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: {
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  ...layerRules,
  {
    files: ["src/**", "App.js"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-properties": ["error", ...MISSING_FROM_HERMES.map((property) => ({ property }))],
    },
  },
  {
    files: ["*.config.js", "plugins/**", "scripts/**", "bench/**", "__tests__/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["__tests__/**"], ignores: ["__tests__/browser/**"], languageOptions: { globals: globals.jest } },
];
