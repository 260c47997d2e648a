import { sql } from "drizzle-orm";

import {
  listTemplateDrafts,
  publishTemplateDraft,
  saveTemplateDraft,
} from "@/database/repositories/templateDrafts";
import { listTemplates } from "@/database/repositories/templates";
import { toDraftSections } from "@/domain/templateDraft";

import { buildTemplate } from "../support/recordBuilders";
import { openTestStore } from "../support/testStore";

async function openStoreWithDraft() {
  const store = await openTestStore();
  const { id, name, sections } = buildTemplate();
  const draft = {
    templateId: id,
    baseVersionId: null,
    name,
    sections: toDraftSections(sections),
  };
  await saveTemplateDraft(store, draft);
  return { store, draft };
}

test("publishing replaces the draft with a version", async () => {
  const { store, draft } = await openStoreWithDraft();

  await publishTemplateDraft(store, draft);

  expect(await listTemplates(store)).toMatchObject([{ id: draft.templateId }]);
  expect(await listTemplateDrafts(store)).toEqual([]);
});

test("no version is published if the draft cannot be deleted", async () => {
  const { store, draft } = await openStoreWithDraft();
  await store.write(({ db }) =>
    db.run(sql`
      create trigger failDelete before delete on drafts
      begin select raise(abort, 'disk I/O error'); end`),
  );

  await expect(publishTemplateDraft(store, draft)).rejects.toThrow();

  expect(await listTemplates(store)).toEqual([]);
});
