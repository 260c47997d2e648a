import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { saveAnswer } from "@/database/repositories/answers";
import { getAudit } from "@/database/repositories/auditQueries";
import { createAudit } from "@/database/repositories/audits";
import { saveSystem } from "@/database/repositories/systems";
import { saveTemplate } from "@/database/repositories/templates";

import { createTestMediaPlatform } from "../../app/tests/support/testMediaPlatform";
import {
  type HeadlessDeviceOptions,
  openEncryptedDatabase,
  openHeadlessDevice,
  signInHeadlessUser,
} from "../../dev/headless/headlessDevice";
import { createCompany, signInMember } from "../../dev/seed/companies";
import { buildMemberDraft, buildPhotoContent, buildSections } from "./testData";
import type { TestServer } from "./TestServer";

export const QUESTION_COUNT = 50;
const PHOTO_BYTE_COUNT = 2 * 1024 * 1024;

/** A new company, and a planner's device on which one audit is synced. */
export async function openRecoveryFixture(
  cleanup: AsyncDisposableStack,
  { apiUrl, dataDirectory }: TestServer,
  { adapter }: Pick<HeadlessDeviceOptions, "adapter"> = {},
) {
  const member = buildMemberDraft("planner");
  const code = randomBytes(6).toString("hex");
  const company = await createCompany(apiUrl, {
    name: code,
    code,
    members: [member],
  });
  const platform = createTestMediaPlatform();
  const device = await openHeadlessDevice({
    apiUrl,
    companyId: company.id,
    user: await signInHeadlessUser(apiUrl, member),
    role: "planner",
    connection: openEncryptedDatabase(path.join(dataDirectory, `${code}.db`)),
    platform,
    adapter,
  });
  cleanup.defer(device.close);

  const { store, media } = device;
  const sections = buildSections(QUESTION_COUNT);
  const auditId = await createAudit(store, {
    systemId: await saveSystem(store, {
      name: "ISO 9001",
      category: "quality",
    }),
    templateId: (await saveTemplate(store, { name: "Checklist", sections })).id,
    title: "Audit",
    site: "Plant",
    startDate: "2030-01-07",
    endDate: "2030-01-07",
    auditorIds: [store.userId],
  });
  await device.sync();
  const questions = (await getAudit(store, auditId))?.checklist.questions ?? [];

  return {
    companyId: company.id,
    auditId,
    device,
    platform,
    observer: await signInMember(apiUrl, company.id, member),
    answerAllQuestions: async (note: string) => {
      for (const { id: questionId } of questions) {
        await saveAnswer(store, { auditId, questionId, patch: { note } });
      }
    },
    takePhoto: async () => {
      const content = buildPhotoContent(
        randomBytes(PHOTO_BYTE_COUNT / 2).toString("hex"),
      );
      const target = {
        auditId,
        questionId: null,
        findingId: null,
        actionId: null,
      };
      const id = await media.savePhoto(
        target,
        platform.files.addCacheFile(content),
      );
      return { id, content };
    },
    /** The number of the company's files in the server's media directory. */
    countStoredFiles: async () => {
      const entries = await readdir(path.join(dataDirectory, "media"), {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter(
        (entry) => entry.isFile() && entry.parentPath.includes(company.id),
      ).length;
    },
  };
}

export type RecoveryFixture = Awaited<ReturnType<typeof openRecoveryFixture>>;
