import {
  deleteSystem,
  listSystems,
  saveSystem,
} from "@/database/repositories/systems";

import { openAuditFixture } from "../support/auditFixture";
import { openTestStore } from "../support/testStore";

test("a management system can be renamed", async () => {
  const store = await openTestStore();
  const id = await saveSystem(store, { name: "ISO", category: "other" });

  await saveSystem(store, { id, name: "ISO 14001", category: "environment" });

  expect(await listSystems(store)).toMatchObject([
    { id, name: "ISO 14001", category: "environment", auditCount: 0 },
  ]);
});

test("a management system that an audit uses cannot be deleted", async () => {
  const { store, system } = await openAuditFixture();

  await expect(deleteSystem(store, system.id)).rejects.toMatchObject({
    code: "in_use",
  });
});
