import { expect, planAudit, test } from "./support";
import { openAuditChecklist } from "./support/auditSteps";
import { getButton } from "./support/controls";
import {
  createSidewaysPhoto,
  dragOnPhoto,
  getThumbnails,
  importPhotos,
  readPixel,
  takePhotos,
  waitForUploads,
} from "./support/evidenceSteps";

test("a second device receives photos and opens them offline", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const author = await openDevice(company.auditor);
  await openAuditChecklist(author.page, audit.title);
  await takePhotos(author.page, 3);
  await waitForUploads(company.planner, 3);

  const colleague = await openDevice(company.planner);
  const { page } = colleague;
  await openAuditChecklist(page, audit.title);
  await expect(getThumbnails(page).locator("img")).toHaveCount(3);
  await colleague.goOffline();
  await colleague.restart();
  await openAuditChecklist(page, audit.title);
  await getThumbnails(page).first().click();

  const photo = page.getByRole("img", { name: "Photo", exact: true });
  const [red = 0, green = 0] = await readPixel(photo, [0.95, 0.95]);
  expect(green, "Chromium's test camera is green").toBeGreaterThan(red);
});

test("an imported photo with EXIF orientation 6 is upright at 2048 px", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAuditChecklist(page, audit.title);
  const buffer = await createSidewaysPhoto(page);

  await importPhotos(page, buffer, 1);

  expect(await waitForUploads(company.planner, 1)).toMatchObject([
    { file: { width: 1536, height: 2048 } },
  ]);
  const thumbnail = page.getByRole("button", { name: /^Photo/ }).locator("img");
  expect((await readPixel(thumbnail, [0.9, 0.1]))[0]).toBeGreaterThan(200);
  expect((await readPixel(thumbnail, [0.1, 0.9]))[0]).toBeLessThan(50);
});

test("annotating, cancelling and restarting leaves the original", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const device = await openDevice(company.auditor);
  const { page } = device;
  await openAuditChecklist(page, audit.title);
  await device.goOffline();
  await takePhotos(page, 1);
  await getButton(page, "Annotate").click();
  await dragOnPhoto(page, [
    [0.1, 0.1],
    [0.95, 0.95],
  ]);
  await getButton(page, "Cancel").click();
  await getButton(page, "Discard").click();

  await device.restart();
  await openAuditChecklist(page, audit.title);
  await getThumbnails(page).click();

  const photo = page.getByRole("img", { name: "Photo", exact: true });
  const [red = 0, green = 0] = await readPixel(photo, [0.95, 0.95]);
  expect(green, "the corner has no red mark").toBeGreaterThan(red);
});

test("leaving the camera keeps the video, which a colleague can play", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const author = await openDevice(company.auditor);
  await openAuditChecklist(author.page, audit.title);
  await getButton(author.page, "Add video").click();
  await getButton(author.page, "Start recording").click();
  await expect(author.page.getByRole("timer")).toHaveText(/0:0[2-9] \/ 2:00/);
  await getButton(author.page, "Done").click();
  await waitForUploads(company.planner, 1);

  const { page } = await openDevice(company.planner);
  await openAuditChecklist(page, audit.title);
  await page.getByRole("button", { name: /^Video, 0:\d\d$/ }).click();

  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 640);
});

test("a recording is transcribed by the server once confirmed", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAuditChecklist(page, audit.title);
  await getButton(page, "Record audio").click();
  await expect(page.getByRole("timer")).toHaveText(/0:0[1-9] \/ 10:00/);
  await getButton(page, "Stop and save").click();

  await getThumbnails(page).click();
  await getButton(page, "Transcribe").click();
  await getButton(page, "Save transcript").click();

  await expect(page.getByRole("textbox", { name: "Transcript" })).toHaveValue(
    /\w+/,
  );
});
