import { setImmediate } from "node:timers/promises";

import { type AxiosAdapter, getAdapter } from "axios";
import pLimit from "p-limit";

import type { FileTransfer } from "@/platform/media/FileTransfer";
import type { PushRequest, PushResponse } from "@/sync/SyncTransport";

import type { DeviceDatabase } from "./DeviceDatabase";
import type { Simulation } from "./Simulation";

const FAULT_WEIGHTS = [
  ["none", 16],
  ["dropRequest", 1],
  ["dropResponse", 2],
  ["duplicate", 1],
] as const;
const DELAYED_COPY_PERCENT = 10;
const SMALL_PAGE_PERCENT = 25;

const httpAdapter = getAdapter("http");

/**
 * One device's link to the server. It carries one request at a time, so that
 * the order of events depends only on the seed.
 */
export class FaultyNetwork {
  isReliable = true;
  /** Runs after the server has answered and before the app has the response. */
  onResponseInFlight?: () => Promise<void>;
  private requestCount = 0;
  private readonly enqueue = pLimit(1);

  constructor(
    private readonly simulation: Simulation,
    private readonly database: DeviceDatabase,
  ) {}

  readonly adapter: AxiosAdapter = (config) =>
    config.method === "post" ? this.sendPush(config) : this.sendPull(config);

  wrapTransfer(transfer: FileTransfer): FileTransfer {
    return {
      uploadFile: (request) =>
        this.transmit("upload", async () => {
          const response = await transfer.uploadFile(request);
          await this.simulation.server.observeWrite();
          return response;
        }),
      downloadFile: (request) =>
        this.transmit("download", () => transfer.downloadFile(request)),
    };
  }

  /** Downloads continue after `engine.sync` has resolved. */
  async waitUntilIdle(): Promise<void> {
    let initialCount: number;
    do {
      initialCount = this.requestCount;
      await this.enqueue(() => Promise.resolve());
      await setImmediate();
    } while (this.requestCount > initialCount);
  }

  private readonly sendPush: AxiosAdapter = (config) => {
    const { server, delayedPushes } = this.simulation;
    const deliver = async () => {
      const response = await httpAdapter(config);
      if (response.status === 200) {
        await server.observePush(
          JSON.parse(config.data as string) as PushRequest,
          JSON.parse(response.data as string) as PushResponse,
        );
      }
      return response;
    };
    if (this.hasFault(DELAYED_COPY_PERCENT)) delayedPushes.push(deliver);
    return this.transmit("push", deliver);
  };

  private readonly sendPull: AxiosAdapter = (config) => {
    const params = { ...(config.params as object) };
    if (this.hasFault(SMALL_PAGE_PERCENT)) {
      Object.assign(params, {
        limit: this.simulation.random.nextInteger(1, 6),
      });
    }
    return this.transmit("pull", () => httpAdapter({ ...config, params }));
  };

  private hasFault(percent: number): boolean {
    return !this.isReliable && this.simulation.random.nextBoolean(percent);
  }

  private transmit<Response extends { status: number }>(
    name: string,
    deliver: () => Promise<Response>,
  ): Promise<Response> {
    this.requestCount += 1;
    return this.enqueue(async () => {
      const response = await this.exchange(name, deliver).catch(
        (error: unknown) => void this.simulation.errors.push(error),
      );
      if (!response) throw new Error(`The ${name} request has no response.`);
      return response;
    });
  }

  /** Resolves to null if the request or its response is lost. */
  private async exchange<Response extends { status: number }>(
    name: string,
    deliver: () => Promise<Response>,
  ): Promise<Response | null> {
    const { random, log } = this.simulation;
    const fault = this.isReliable ? "none" : random.pickWeighted(FAULT_WEIGHTS);
    if (this.database.hasCrashed || fault === "dropRequest") {
      log(`  ${name} dropped`);
      return null;
    }
    if (fault === "duplicate") await deliver();
    const response = await deliver();
    log(`  ${name} status=${response.status} fault=${fault}`);
    await this.onResponseInFlight?.();
    return fault === "dropResponse" ? null : response;
  }
}
