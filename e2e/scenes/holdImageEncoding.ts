import type { Page } from "@playwright/test";

/** Leaves `canvas.toBlob` pending, and returns a function that resumes it. */
export async function holdImageEncoding(
  page: Page,
): Promise<() => Promise<void>> {
  const resume = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    const { prototype } = HTMLCanvasElement;
    // eslint-disable-next-line @typescript-eslint/unbound-method -- `apply` binds it.
    const { toBlob } = prototype;
    prototype.toBlob = function (...parameters) {
      void promise.then(() => toBlob.apply(this, parameters));
    };
    return resolve;
  });
  return () => resume.evaluate((resolve) => resolve(undefined));
}
