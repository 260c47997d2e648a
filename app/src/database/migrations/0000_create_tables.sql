-- WITHOUT ROWID is added by hand, because drizzle-kit cannot declare it.
CREATE TABLE `answerCounts` (
	`auditId` text PRIMARY KEY NOT NULL,
	`positive` integer NOT NULL,
	`negative` integer NOT NULL,
	`na` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `answerVersions` (
	`snapshotSequence` integer NOT NULL,
	`questionId` text NOT NULL,
	`result` text NOT NULL,
	`score` integer,
	`flagged` integer NOT NULL,
	`note` text NOT NULL,
	PRIMARY KEY(`snapshotSequence`, `questionId`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `baseRecords` (
	`collection` text NOT NULL,
	`recordKey` text NOT NULL,
	`record` text,
	PRIMARY KEY(`collection`, `recordKey`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `changes` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`state` text NOT NULL,
	`collection` text NOT NULL,
	`recordKey` text NOT NULL,
	`auditId` text,
	`templateVersion` integer,
	`queuedAt` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`reason` text,
	`settledAt` text,
	`change` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `changes_state` ON `changes` (`state`);--> statement-breakpoint
CREATE INDEX `changes_evidence` ON `changes` (`recordKey`) WHERE collection = 'evidence';--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `historySnapshots` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`auditId` text NOT NULL,
	`kind` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`changes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `historySnapshots_audit` ON `historySnapshots` (`auditId`);--> statement-breakpoint
CREATE TABLE `lastQuestions` (
	`auditId` text PRIMARY KEY NOT NULL,
	`questionId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mediaFiles` (
	`evidenceId` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`questionId` text,
	`file` text NOT NULL,
	`uploadState` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`uploadedAt` text
);
--> statement-breakpoint
CREATE INDEX `mediaFiles_uploadState` ON `mediaFiles` (`uploadState`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`clientId` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`epoch` text,
	`cursor` text,
	`visibilityHash` text,
	`hasAllRecords` integer DEFAULT false NOT NULL,
	`isRecovering` integer DEFAULT false NOT NULL,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL,
	`lastSyncAt` text
);
--> statement-breakpoint
CREATE TABLE `actions` (
	`id` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`findingId` text NOT NULL,
	`ownerId` text NOT NULL,
	`ownerName` text NOT NULL,
	`ownerEmail` text NOT NULL,
	`dueDate` text NOT NULL,
	`status` text NOT NULL,
	`doneBy` text,
	`doneAt` text,
	`verifiedBy` text,
	`verifiedAt` text,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`correction` text NOT NULL,
	`rootCause` text NOT NULL,
	`action` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `actions_audit` ON `actions` (`auditId`);--> statement-breakpoint
CREATE TABLE `answers` (
	`auditId` text NOT NULL,
	`questionId` text NOT NULL,
	`id` text GENERATED ALWAYS AS (auditId || ':' || questionId) VIRTUAL NOT NULL,
	`result` text NOT NULL,
	`score` integer,
	`flagged` integer NOT NULL,
	`updatedBy` text,
	`updatedAt` text NOT NULL,
	`rev` integer NOT NULL,
	`note` text NOT NULL,
	PRIMARY KEY(`auditId`, `questionId`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `audits` (
	`id` text PRIMARY KEY NOT NULL,
	`systemId` text NOT NULL,
	`title` text NOT NULL,
	`site` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`templateId` text NOT NULL,
	`auditorIds` text NOT NULL,
	`leadAuditorId` text NOT NULL,
	`templateVersionId` text,
	`templateVersion` integer,
	`status` text NOT NULL,
	`startedAt` text,
	`closedAt` text,
	`closedBy` text,
	`contentHash` text,
	`reopenings` text NOT NULL,
	`previousAuditId` text,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`objectives` text NOT NULL,
	`scope` text NOT NULL,
	`criteria` text NOT NULL,
	`participants` text NOT NULL,
	`conclusion` text NOT NULL,
	`disagreements` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audits_template` ON `audits` (`templateId`);--> statement-breakpoint
CREATE TABLE `evidence` (
	`id` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`questionId` text,
	`actionId` text,
	`findingId` text,
	`kind` text NOT NULL,
	`annotatedOf` text,
	`durationSec` integer,
	`file` text,
	`remoteKey` text,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`caption` text NOT NULL,
	`text` text,
	`revisions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `evidence_audit` ON `evidence` (`auditId`);--> statement-breakpoint
CREATE TABLE `findings` (
	`id` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`questionId` text,
	`severity` text NOT NULL,
	`ordinal` integer,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`description` text NOT NULL,
	`revisions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `findings_audit` ON `findings` (`auditId`,`deleted`);--> statement-breakpoint
CREATE TABLE `lateChanges` (
	`id` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`createdBy` text NOT NULL,
	`receivedAt` text NOT NULL,
	`appliedAt` text,
	`changeJson` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `lateChanges_audit` ON `lateChanges` (`auditId`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`displayName` text NOT NULL,
	`role` text NOT NULL,
	`removed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`operatorName` text NOT NULL,
	`operatorRole` text NOT NULL,
	`contentHash` text NOT NULL,
	`signedAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`deleted` integer NOT NULL,
	`imagePngBase64` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `signatures_audit` ON `signatures` (`auditId`);--> statement-breakpoint
CREATE TABLE `snapshots` (
	`id` text PRIMARY KEY NOT NULL,
	`auditId` text NOT NULL,
	`questionId` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`reviewedBy` text,
	`reviewedAt` text,
	`answersJson` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `snapshots_audit` ON `snapshots` (`auditId`);--> statement-breakpoint
CREATE TABLE `systems` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`versionId` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`name` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`questionCount` integer NOT NULL,
	`sections` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `templates_id` ON `templates` (`id`,`version`,`createdAt`);