const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];
const PRODUCTION_FILES = ["index.ts", "{app,components,lib,services}/**/*.{ts,tsx}"];
const PLATFORM_INDEPENDENT_FILES = ["lib/{domain,controller,omnilink,camera}/**/*.ts"];

// Each directory may import only itself and the paths listed for it.
const LOGIC_PATHS = ["lib/domain", "lib/controller", "lib/camera", "services/Services.ts"];
const ALLOWED_IMPORTS_BY_DIRECTORY = {
  app: ["assets", "global.css", "components", "lib/stores", ...LOGIC_PATHS],
  components: ["assets", "lib/stores", ...LOGIC_PATHS],
  "lib/stores": LOGIC_PATHS,
  "lib/controller": ["lib/domain"],
  "lib/camera": ["lib/domain"],
  "lib/omnilink": ["lib/domain", "lib/controller"],
  "lib/domain": [],
  services: ["lib/omnilink", ...LOGIC_PATHS],
};

const importZones = Object.entries(ALLOWED_IMPORTS_BY_DIRECTORY).map(([directory, allowedPaths]) => ({
  target: directory,
  from: ".",
  except: [directory, "node_modules", ...allowedPaths],
}));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/", "playwright-report/"] },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-nodejs-modules": "error",
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...importZones, { target: "index.ts", from: "dev" }] },
      ],
      "no-console": "error",
      "no-restricted-globals": ["error", "Buffer", "document", "window"],
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value=/^es-toolkit(.[a-z]+)?$/]",
          message: "Metro bundles a whole index. Import one function, as in es-toolkit/array/chunk.",
        },
      ],
    },
  },
  {
    files: PLATFORM_INDEPENDENT_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@react-native|@expo|@sentry|zustand$)" }] },
      ],
    },
  },
]);
