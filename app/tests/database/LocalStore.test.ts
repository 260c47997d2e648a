import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { getAnswer, listAnswers } from "@/database/repositories/answers";
import { getDraft } from "@/database/repositories/drafts";
import { createEvidence } from "@/database/repositories/evidence";
import {
  getMediaFile,
  markMediaUploading,
} from "@/database/repositories/media";
import { countQueue } from "@/database/repositories/queue";
import { drafts } from "@/database/schema/local";

import { openAuditFixture } from "../support/auditFixture";
import { openNodeSqlConnection } from "../support/nodeSqlConnection";
import { buildPhotoFile, buildQuestions } from "../support/recordBuilders";
import { openTestStore } from "../support/testStore";

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "clausemark-store-"));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function openFile(hexKey = "ab".repeat(32)) {
  const file = { path: path.join(directory, "store.db"), hexKey };
  return { connection: openNodeSqlConnection(file) };
}

describe("encryption", () => {
  test("no file holds saved text in the clear", async () => {
    const { saveAnswerAt } = await openAuditFixture({}, openFile());

    await saveAnswerAt(0, { note: "Confidential remark" });

    const contents = readdirSync(directory)
      .map((name) => readFileSync(path.join(directory, name), "latin1"))
      .join("");
    expect(contents.length).toBeGreaterThan(0);
    expect(contents).not.toMatch(/Confidential remark|SQLite format/);
  });

  test("the file does not open with another key", async () => {
    await (await openTestStore(openFile())).close();

    await expect(
      openTestStore(openFile("cd".repeat(32))),
    ).rejects.toMatchObject({ code: "SQLITE_NOTADB" });
  });
});

describe("after a kill, which closes nothing", () => {
  test("all 345 answers and their changes are there", async () => {
    const { auditId, saveAnswerAt } = await openAuditFixture(
      { questions: buildQuestions(345) },
      openFile(),
    );
    for (let index = 0; index < 345; index++) {
      await saveAnswerAt(index, { result: "positive" });
    }

    const store = await openTestStore(openFile());

    const answers = await listAnswers(store, auditId);
    expect(answers.filter((it) => it.result === "positive")).toHaveLength(345);
    expect((await countQueue(store)).pendingCount).toBe(345);
  });

  test("a note saved just before a jump is on its own question", async () => {
    const { saveAnswerAt, getKey } = await openAuditFixture({}, openFile());
    await Promise.all([
      saveAnswerAt(0, { note: "First" }),
      saveAnswerAt(1, { result: "positive" }),
    ]);

    const store = await openTestStore(openFile());

    expect((await getAnswer(store, getKey(0))).note).toBe("First");
    expect((await getAnswer(store, getKey(1))).note).toBe("");
  });

  test("the client id is the same", async () => {
    const { clientId } = await openTestStore(openFile());

    expect((await openTestStore(openFile())).clientId).toBe(clientId);
  });

  test("an upload in progress is local again", async () => {
    const { store, getKey } = await openAuditFixture({}, openFile());
    const file = buildPhotoFile();
    const id = await createEvidence(store, {
      ...getKey(0),
      kind: "photo",
      file,
    });
    await markMediaUploading(store, id);

    const reopened = await openTestStore(openFile());

    expect((await getMediaFile(reopened, id))?.uploadState).toBe("local");
  });
});

test("a database from a newer build is refused", async () => {
  const connection = openNodeSqlConnection();
  await connection.execute("PRAGMA user_version = 999");

  await expect(openTestStore({ connection })).rejects.toThrow("user_version");
});

describe("transactions", () => {
  const draft = { key: "form", value: "Confidential", updatedAt: "" };

  test("a failed write leaves nothing", async () => {
    const store = await openTestStore();

    const write = store.write(async ({ db }) => {
      await db.insert(drafts).values(draft);
      throw new Error("Failure after the insert");
    });

    await expect(write).rejects.toThrow("Failure after the insert");
    expect(await getDraft(store, "form")).toBeNull();
  });

  test("an SQL error does not quote the parameters", async () => {
    const store = await openTestStore();

    const write = store.write(async ({ db }) => {
      await db.insert(drafts).values([draft, draft]);
    });

    await expect(write).rejects.toMatchObject({
      message: "UNIQUE constraint failed: drafts.key",
    });
  });

  test("a listener learns the audit and the entities of a save", async () => {
    const { store, auditId, saveAnswerAt } = await openAuditFixture();
    const listener = jest.fn();
    store.subscribe(listener);

    await saveAnswerAt(0, { result: "positive" });

    expect(listener.mock.calls).toEqual([
      [
        {
          auditIds: new Set([auditId]),
          entities: new Set(["answers", "queue", "history"]),
          isLocalEdit: true,
        },
      ],
    ]);
  });
});
