import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";

import { type Page, test } from "@playwright/test";

import { getButton } from "./controls";

interface RenderedPdf {
  /** The text of all pages, with each run of white space as one space. */
  text: string;
  /** In points, rounded. */
  pageSize: number[];
  /** The pixel size of each image on the pages, in page order. */
  images: { width: number; height: number }[];
}

async function runCommand(command: string, args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args)).stdout;
}

/** Paginates the app's HTML with Chromium, as expo-print does on Android. */
export async function sharePdf(
  page: Page,
  buttonName = "Share PDF",
): Promise<RenderedPdf> {
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await getButton(page, buttonName).click();
  const html = await readFile(await (await download).path(), "utf8");
  const path = test.info().outputPath("report.pdf");
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.pdf({ path, preferCSSPageSize: true });
  await printer.close();

  const text = await runCommand("pdftotext", ["-raw", path, "-"]);
  const info = await runCommand("pdfinfo", [path]);
  const imageList = await runCommand("pdfimages", ["-list", path]);
  const pageSize = /Page size: +([\d.]+) x ([\d.]+)/.exec(info) ?? [];
  return {
    text: text.replace(/\s+/g, " "),
    pageSize: pageSize.slice(1).map((length) => Math.round(Number(length))),
    images: [...imageList.matchAll(/\d image +(\d+) +(\d+)/g)].map(
      ([, width, height]) => ({ width: Number(width), height: Number(height) }),
    ),
  };
}
