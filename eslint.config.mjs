import { globSync } from "node:fs";
import path from "node:path";

import expoConfig from "eslint-config-expo/flat.js";
import prettierConfig from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

/** Directories of app/src. Each may import only those after it. */
const layers = [
  "app",
  "features",
  "common",
  "session",
  "sync",
  "media",
  "database",
  "api",
  "platform",
  "domain",
];

const layerZones = layers.flatMap((layer, index) =>
  layers.slice(0, index).map((upperLayer) => ({
    target: `app/src/${layer}`,
    from: `app/src/${upperLayer}`,
    except: layer === "domain" ? ["./schema.gen.ts"] : [],
    message: `${layer} must not import from ${upperLayer}.`,
  })),
);

const features = globSync("*", {
  cwd: path.join(import.meta.dirname, "app/src/features"),
});

const featureZones = features.map((feature) => ({
  target: [
    "app/src/app",
    ...features
      .filter((other) => other !== feature)
      .map((other) => `app/src/features/${other}`),
  ],
  from: `app/src/features/${feature}`,
  except: ["./index.ts"],
  message: `Import ${feature} through its index.ts.`,
}));

const productionZone = {
  target: "app/src",
  from: ["dev", "e2e", "app/tests"],
  message: "Production code must not import development or test code.",
};

const userInterfaceImports = {
  regex:
    "^(@?react|@?expo|@tanstack/react|zustand$)|^@/platform/.*([eE]xpo)[A-Z]",
  caseSensitive: true,
  message: "This layer runs in Node: inject a platform interface instead.",
};

export default defineConfig([
  globalIgnores([
    "**/*.gen.ts",
    "**/{.expo,android,coverage,dist,ios}/",
    "{.data,playwright-report,server,test-results}/",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": {
        typescript: {
          project: ["app/tsconfig.json"],
        },
      },
    },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      // tsc reports these, and they parse every imported package.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{mts,ts,tsx}"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/no-confusing-void-expression": [
        "error",
        { ignoreArrowShorthand: true },
      ],
      // Text limits count code points, which is what spreading a string yields.
      "@typescript-eslint/no-misused-spread": ["error", { allow: ["string"] }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
    },
  },
  {
    files: ["{app/src,app/plugins,dev,scripts}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["app/src/**/*.{ts,tsx}"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, ...featureZones, productionZone],
        },
      ],
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXAttribute[name.name=/[sS]tyle$/] ObjectExpression > Property[value.type='Literal']",
          message: "Move constant styles to the component's style hook.",
        },
        {
          selector:
            "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "Browser code belongs in a stand-in under dev/.",
        },
      ],
      "react/jsx-no-literals": [
        "error",
        { noStrings: true, ignoreProps: true },
      ],
    },
  },
  {
    files: ["app/src/{session,sync,media,database,api,domain}/**/*.ts"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [userInterfaceImports] }],
    },
  },
  {
    files: ["app/tests/**/*.{ts,tsx}"],
    rules: {
      // Jest types its asymmetric matchers as `any`.
      "@typescript-eslint/no-unsafe-assignment": "off",
      // `expect(object.method)` does not call the method.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: ["dev/index.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["e2e/**/*.ts"],
    rules: {
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      "no-empty-pattern": "off",
      // This code is not bundled, so nothing is inlined.
      "expo/no-dynamic-env-var": "off",
    },
  },
  prettierConfig,
]);
