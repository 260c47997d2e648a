import { expect, type Locator, type Page } from "@playwright/test";

import type { ApiClient } from "../../dev/seed/apiClient";
import { chooseFiles, getButton } from "./controls";

/** The thumbnails of the open question. */
export function getThumbnails(page: Page): Locator {
  return page.getByRole("group", { name: "Evidence" }).getByRole("button");
}

/** Opens the camera, takes `count` photos and leaves the camera open. */
export async function takePhotos(page: Page, count: number): Promise<void> {
  await getButton(page, "Add photo").click();
  for (let index = 0; index < count; index++) {
    await getButton(page, "Take photo").click();
  }
  await expect(page.getByText(`${count} saved`)).toBeVisible();
}

/** Adds `count` copies of a JPEG from the library and leaves the camera open. */
export async function importPhotos(
  page: Page,
  buffer: Buffer,
  count: number,
): Promise<void> {
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer };
  await getButton(page, "Add photo").click();
  await chooseFiles(
    page,
    "Choose from library",
    Array.from({ length: count }, () => file),
  );
}

/** Drags over the editor's photo. Points are fractions of its size. */
export async function dragOnPhoto(
  page: Page,
  [start, ...points]: [[number, number], ...[number, number][]],
): Promise<void> {
  const canvas = page.getByRole("img", { name: "Photo to annotate" });
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error("The editor's canvas has no bounding box.");
  const moveTo = ([x, y]: [number, number]) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: 6,
    });
  await moveTo(start);
  await page.mouse.down();
  for (const point of points) await moveTo(point);
  await page.mouse.up();
}

/** The red, green and blue values at a point given in fractions of `image`. */
export async function readPixel(
  image: Locator,
  point: [number, number],
): Promise<number[]> {
  return image.evaluate(async (element: HTMLImageElement, [x, y]) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    if (!context) throw new Error("OffscreenCanvas has no 2d context.");
    context.drawImage(element, 0, 0);
    return [
      ...context.getImageData(x * width, y * height, 1, 1).data.slice(0, 3),
    ];
  }, point);
}

/** Waits until the server has the files of `count` evidence records. */
export async function waitForUploads(client: ApiClient, count: number) {
  const listUploaded = async () =>
    (await client.pull()).evidence
      .filter(({ remoteKey }) => remoteKey !== null)
      .sort((left, right) => left.id.localeCompare(right.id));
  await expect.poll(listUploaded).toHaveLength(count);
  return listUploaded();
}

/** A JPEG APP1 segment whose only EXIF tag is Orientation = 6. */
const EXIF_ORIENTATION_6 = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

/**
 * A 12 MP photo as a sensor stores a portrait: on its side, with the red half
 * on the left. Upright, the red half is on top.
 */
export async function createSidewaysPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = document.createElement("canvas");
    canvas.width = 4000;
    canvas.height = 3000;
    const context = canvas.getContext("2d");
    if (!context) throw new Error("The canvas has no 2d context.");
    context.fillStyle = "red";
    context.fillRect(0, 0, 2000, 3000);
    return canvas.toDataURL("image/jpeg");
  });
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
  return Buffer.concat([
    jpeg.subarray(0, 2),
    EXIF_ORIENTATION_6,
    jpeg.subarray(2),
  ]);
}
