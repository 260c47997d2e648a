import {
  deleteDraft,
  getDraft,
  listDrafts,
  saveDraft,
} from "@/database/repositories/drafts";

import { openTestStore } from "../support/testStore";

describe("drafts", () => {
  test("are listed by a literal key prefix", async () => {
    const store = await openTestStore();
    await saveDraft(store, { key: "a_1", value: { title: "Kept" } });
    await saveDraft(store, { key: "ab1", value: { title: "Other" } });

    expect(await listDrafts(store, "a_")).toMatchObject([
      { key: "a_1", value: { title: "Kept" } },
    ]);
  });

  test("are gone once deleted", async () => {
    const store = await openTestStore();
    await saveDraft(store, { key: "form", value: "Text" });

    await deleteDraft(store, "form");

    expect(await getDraft(store, "form")).toBeNull();
  });
});
