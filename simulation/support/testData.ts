import { randomUUID } from "node:crypto";

import type { Role } from "@/domain/records";
import type { SectionDraft } from "@/domain/templateVersion";

import type { UserDraft } from "../../dev/seed/companies";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function buildMemberDraft(role: Role): UserDraft & { role: Role } {
  return {
    email: `${randomUUID()}@example.com`,
    password: "clausemark-simulation",
    displayName: role,
    role,
  };
}

export function buildSections(questionCount: number): SectionDraft[] {
  const questions = Array.from({ length: questionCount }, (_, index) => ({
    clause: "",
    text: `Question ${index + 1}`,
    guidance: "",
    scorable: true,
    maxScore: 5,
    allowNA: true,
  }));
  return [{ title: "Section", questions }];
}

/** Bytes that the server detects as a JPEG file. Nothing decodes them. */
export function buildPhotoContent(body: string): Buffer {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(body)]);
}
