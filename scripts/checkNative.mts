// Checks what can be checked of the iOS and Android builds without their SDKs.
import assert from "node:assert/strict";
import {
  cpSync,
  globSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import { spawnExpo, waitForSuccess } from "../dev/processes/childProcesses";

/** Metro writes a source map with one section per module. */
interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

const productionEnvironment = {
  APP_PROFILE: "production",
  API_URL: "https://audit.example.com",
};

// Inside the repository, so that a copied project resolves node_modules.
const temporaryDirectoryName = ".expo/check-native";

function runExpo(projectDirectory: string, expoArguments: string[]) {
  return waitForSuccess(
    spawnExpo(expoArguments, {
      cwd: projectDirectory,
      env: productionEnvironment,
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
}

function createTemporaryDirectory(project: string, name: string): string {
  const directory = path.resolve(project, temporaryDirectoryName, name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Bundles `project` and returns the paths of all modules in its bundles. */
async function exportBundles(
  project: string,
  platforms: string[],
): Promise<string[]> {
  const outputDirectory = createTemporaryDirectory(project, "export");
  await runExpo(project, [
    "export",
    ...platforms.flatMap((platform) => ["--platform", platform]),
    // Hermes source maps omit JSON and empty modules.
    "--no-bytecode",
    "--no-minify",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  return globSync(`${outputDirectory}/**/*.map`)
    .map((mapPath) => JSON.parse(readFileSync(mapPath, "utf8")) as IndexMap)
    .flatMap(({ sections }) => sections)
    .flatMap(({ map }) => map.sources);
}

async function checkProductionBundles(): Promise<void> {
  const modulePaths = await exportBundles("app", ["ios", "android"]);
  assert.equal(
    modulePaths.filter((modulePath) => modulePath === "/app/src/index.ts")
      .length,
    2,
    "Each of the two source maps must list /app/src/index.ts.",
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) =>
      /^\/(dev|e2e|app\/tests)\//.test(modulePath),
    ),
    [],
    "A production bundle contains development or test code.",
  );
}

/** Generates the native projects in a copy of app/ with `extraFiles` added. */
async function prebuild(
  name: string,
  extraFiles: Record<string, string>,
): Promise<string> {
  const directory = createTemporaryDirectory("app", name);
  for (const entry of [
    "app.config.ts",
    "assets",
    "package.json",
    "plugins",
    "react-native.config.js",
  ]) {
    cpSync(path.join("app", entry), path.join(directory, entry), {
      recursive: true,
    });
  }
  for (const [fileName, content] of Object.entries(extraFiles)) {
    writeFileSync(path.join(directory, fileName), content);
  }
  await runExpo(directory, ["prebuild", "--no-install"]);
  return directory;
}

function assertContains(directory: string, file: string, pattern: RegExp) {
  const content = readFileSync(path.join(directory, file), "utf8");
  assert.ok(pattern.test(content), `${file} does not match ${pattern.source}.`);
}

async function checkNativeProjects(): Promise<void> {
  const directory = await prebuild("default", {});
  const manifest = "android/app/src/main/AndroidManifest.xml";
  const infoPlist = "ios/Clausemark/Info.plist";
  assertContains(directory, manifest, /allowBackup="false"/);
  assertContains(directory, manifest, /usesCleartextTraffic="false"/);
  assert.doesNotMatch(
    readFileSync(path.join(directory, manifest), "utf8"),
    /READ_MEDIA_IMAGES/,
  );
  assertContains(directory, "android/gradle.properties", /useSQLCipher=true/);
  assertContains(
    directory,
    "ios/Podfile.properties.json",
    /useSQLCipher": "true"/,
  );
  assertContains(
    directory,
    infoPlist,
    /NSAllowsArbitraryLoads<\/key>\s*<false/,
  );
  assertContains(directory, infoPlist, /Clausemark uses the camera/);
  assertContains(
    directory,
    "ios/Clausemark/Supporting/es.lproj/InfoPlist.strings",
    /usa la cámara/,
  );
}

async function checkFirebaseProjects(): Promise<void> {
  const directory = await prebuild("firebase", {
    "google-services.json": "{}",
    "GoogleService-Info.plist": '<plist version="1.0"><dict/></plist>',
  });
  assertContains(
    directory,
    "ios/Clausemark/AppDelegate.swift",
    /import FirebaseCore[^]*FirebaseApp\.configure\(\)/,
  );
  assertContains(
    directory,
    "android/app/build.gradle",
    /firebase\.crashlytics/,
  );
}

try {
  await checkProductionBundles();
  console.log("The production bundles build and contain no development code.");
  await exportBundles("dev", ["android"]);
  console.log("The development entry bundles for a device.");
  await checkNativeProjects();
  await checkFirebaseProjects();
  console.log("The native projects generate, with and without Firebase.");
} finally {
  for (const project of ["app", "dev"]) {
    rmSync(path.join(project, temporaryDirectoryName), {
      recursive: true,
      force: true,
    });
  }
}
