import { demoUsers } from "../dev/demo/accounts";
import { loadDemoData } from "../dev/demo/loadDemoData";
import { expect, test } from "./support";

test("demo data that is loaded twice appears once", async ({
  apiUrl,
  openDevice,
}) => {
  await loadDemoData(apiUrl);
  await loadDemoData(apiUrl);

  const { page } = await openDevice(demoUsers.leadAuditor);

  await expect(page.getByText("All 12")).toBeVisible();
});
