import { expect, planAudit, test } from "../support";
import { openAuditChecklist } from "../support/auditSteps";
import { getButton } from "../support/controls";
import {
  dragOnPhoto,
  getThumbnails,
  readPixel,
  takePhotos,
  waitForUploads,
} from "../support/evidenceSteps";

test("an annotated photo is a second item that references the original", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAuditChecklist(page, audit.title);

  await takePhotos(page, 1);
  await getButton(page, "Annotate").click();
  await page.getByRole("radio", { name: "Rectangle" }).click();
  await dragOnPhoto(page, [
    [0.25, 0.25],
    [0.75, 0.75],
  ]);
  await getButton(page, "Save").click();
  await getButton(page, "Done").click();

  await expect(getThumbnails(page)).toHaveCount(2);
  const [original, copy] = await waitForUploads(company.planner, 2);
  expect(original?.annotatedOf).toBeNull();
  expect(copy).toMatchObject({
    annotatedOf: original?.id,
    file: { width: original?.file?.width, height: original?.file?.height },
  });

  await page.getByRole("button", { name: /^Annotated photo/ }).click();
  const photo = page.getByRole("img", { name: "Annotated photo" });
  const [red = 0, green = 0] = await readPixel(photo, [0.25, 0.5]);
  expect(red - green, "the rectangle's left edge is red").toBeGreaterThan(60);
});
