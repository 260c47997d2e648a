import { ApiError } from "@/api/ApiError";
import { createHttpClient } from "@/api/httpClient";

import { FakeHttpServer, type FakeResponse } from "../support/fakeHttpServer";

function sendRequest(response?: FakeResponse) {
  const server = new FakeHttpServer();
  if (response) server.setRoute("GET /me", response);
  return createHttpClient("https://api.example.test/", server.adapter).send({
    method: "GET",
    url: "/me",
    headers: { Authorization: "Bearer secret-token" },
  });
}

test("resolves with the JSON body", async () => {
  await expect(sendRequest({ status: 200, body: '{"id":1}' })).resolves.toEqual(
    { id: 1 },
  );
});

test("rejects with the server's code and status", async () => {
  const body = { code: "invalid_code", message: "expired", fields: ["code"] };

  await expect(sendRequest({ status: 400, body })).rejects.toMatchObject({
    code: "invalid_code",
    status: 400,
  });
});

test("rejects with `network` when there is no response", async () => {
  await expect(sendRequest()).rejects.toStrictEqual(new ApiError("network"));
});

test.each([200, 401, 403, 502])(
  "treats an HTML page with status %i as `unavailable`",
  async (status) => {
    await expect(
      sendRequest({ status, body: "<html>Guest Wi-Fi</html>" }),
    ).rejects.toMatchObject({
      code: "unavailable",
    });
  },
);
