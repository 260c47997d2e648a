// Fails if `npm run generate` changes, adds or removes any file.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

function readWorkTree(): Map<string, string> {
  const filePaths = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard"],
    { encoding: "utf8" },
  ).split("\0");
  return new Map(
    filePaths
      .filter((filePath) => existsSync(filePath))
      .map((filePath) => [filePath, readFileSync(filePath, "base64")]),
  );
}

const before = readWorkTree();
execFileSync("npm", ["run", "generate"], { stdio: "inherit" });
const after = readWorkTree();

const changedPaths = [...new Set([...before.keys(), ...after.keys()])].filter(
  (filePath) => before.get(filePath) !== after.get(filePath),
);
if (changedPaths.length > 0) {
  console.error(
    `Generated code was out of date. Commit: ${changedPaths.join(", ")}`,
  );
  process.exitCode = 1;
}
