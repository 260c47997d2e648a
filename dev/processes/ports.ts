import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** Listens on `port` briefly, and returns the port that was bound. */
async function bindPort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

export async function findFreePort(): Promise<string> {
  return String(await bindPort(0));
}

export async function requireFreePort(
  port: string,
  variableName: string,
): Promise<void> {
  await bindPort(Number(port)).catch(() => {
    throw new Error(`Port ${port} is not available: set ${variableName}.`);
  });
}
