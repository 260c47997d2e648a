import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

import { stopProcess, waitForUrl } from "../../dev/processes/childProcesses";
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from "../../dev/processes/databases";
import { buildGoPackage } from "../../dev/processes/devServer";
import { findFreePort } from "../../dev/processes/ports";
import * as settings from "../../dev/processes/settings";

const MAIL_TIMEOUT_MS = 45_000;

export interface ProductionServer {
  apiUrl: string;
  /** Runs an administration command of the binary. */
  runCommand: (...commandArguments: string[]) => Promise<unknown>;
  /** Returns the text of the first message that matches. */
  waitForMail: (recipient: string, subject: RegExp) => Promise<string>;
}

async function startSmtpServer(cleanup: AsyncDisposableStack) {
  const messages: Email[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      buffer(stream)
        .then((content) => PostalMime.parse(content))
        .then((message) => {
          messages.push(message);
          callback();
        }, callback);
    },
  });
  const port = await findFreePort();
  await once(server.listen(Number(port), "127.0.0.1"), "listening");
  cleanup.defer(() => new Promise((resolve) => server.close(resolve)));
  return { port, messages };
}

/**
 * Runs `clausemark serve` and `clausemark worker` on an empty database, the
 * Redis at REDIS_URL and a loopback SMTP server. `cleanup` stops them.
 */
export async function startProductionServer(
  cleanup: AsyncDisposableStack,
  outputDirectory: string,
): Promise<ProductionServer> {
  const executablePath = path.join(outputDirectory, "clausemark");
  const mediaDirectory = path.join(outputDirectory, "media");
  await mkdir(mediaDirectory, { recursive: true });
  await buildGoPackage("./cmd/clausemark", executablePath);

  const name = `clausemark_onboarding_${randomBytes(4).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(settings.databaseUrl, name);
  await createDatabase(databaseUrl);
  cleanup.defer(() => dropDatabase(databaseUrl));

  const smtp = await startSmtpServer(cleanup);
  const address = `127.0.0.1:${await findFreePort()}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: randomBytes(32).toString("hex"),
    MEDIA_DIRECTORY: mediaDirectory,
    LISTEN_ADDRESS: address,
    ALLOWED_ORIGINS: process.env.E2E_PREVIEW_URL,
    REDIS_URL: process.env.REDIS_URL ?? "redis://127.0.0.1:6379",
    JOB_QUEUE: name,
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: smtp.port,
    SMTP_SECURITY: "none",
    MAIL_FROM: "clausemark@example.com",
    LOG_LEVEL: "warn",
  };
  const runCommand = (...commandArguments: string[]) =>
    promisify(execFile)(executablePath, commandArguments, { env });
  const startProcess = (command: string) =>
    cleanup.adopt(
      spawn(executablePath, [command], { env, stdio: "inherit" }),
      stopProcess,
    );

  await runCommand("migrate");
  startProcess("worker");
  const apiUrl = `http://${address}`;
  await waitForUrl(startProcess("serve"), `${apiUrl}/readyz`);

  return {
    apiUrl,
    runCommand,
    async waitForMail(recipient, subject) {
      const findMessage = () =>
        smtp.messages.find(
          (message) =>
            message.to?.[0]?.address === recipient &&
            subject.test(message.subject ?? ""),
        );
      await expect
        .poll(findMessage, { timeout: MAIL_TIMEOUT_MS })
        .toBeDefined();
      return findMessage()?.text ?? "";
    },
  };
}
