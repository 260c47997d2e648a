// Renders each SVG in app/assets/source to a PNG in app/assets.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "../e2e/support/findChromium";

const assetDirectory = path.resolve("app/assets");
const sourceDirectory = path.join(assetDirectory, "source");

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

for (const fileName of await readdir(sourceDirectory)) {
  const svg = await readFile(path.join(sourceDirectory, fileName), "utf8");
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({
    path: path.join(assetDirectory, `${path.parse(fileName).name}.png`),
    omitBackground: true,
  });
}

await browser.close();
