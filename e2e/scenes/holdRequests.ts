import type { Page } from "@playwright/test";

/** Leaves requests to `url` pending, and returns a function that fails them. */
export async function holdRequests(
  page: Page,
  url: string | RegExp,
): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  await page.route(url, (route) => promise.then(() => route.abort()));
  return () => resolve(undefined);
}
