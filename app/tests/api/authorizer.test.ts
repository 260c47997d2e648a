import { ApiError } from "@/api/ApiError";
import { createAuthorizer } from "@/api/authorizer";

function createFixture() {
  let sessionToken = "expired";
  const renewSessionToken = jest.fn(async () => {
    await Promise.resolve();
    return (sessionToken = "renewed");
  });
  const authorize = createAuthorizer({
    getSessionToken: () => sessionToken,
    renewSessionToken,
  });
  return { authorize, renewSessionToken };
}

function sendRequest(token: string) {
  return token === "expired"
    ? Promise.reject(new ApiError("unauthenticated", 401))
    : Promise.resolve(token);
}

test("concurrent requests share one renewal", async () => {
  const { authorize, renewSessionToken } = createFixture();

  const tokens = await Promise.all([
    authorize(sendRequest),
    authorize(sendRequest),
  ]);

  expect(tokens).toEqual(["renewed", "renewed"]);
  expect(renewSessionToken).toHaveBeenCalledTimes(1);
});

test("a refusal that arrives after the renewal reuses its token", async () => {
  const { authorize, renewSessionToken } = createFixture();
  const lateResponse = Promise.withResolvers<null>();
  const lateRequest = authorize(async (token) => {
    await lateResponse.promise;
    return sendRequest(token);
  });

  await authorize(sendRequest);
  lateResponse.resolve(null);

  await expect(lateRequest).resolves.toBe("renewed");
  expect(renewSessionToken).toHaveBeenCalledTimes(1);
});

test("a request is repeated only once", async () => {
  const send = jest.fn(() => sendRequest("expired"));

  await expect(createFixture().authorize(send)).rejects.toMatchObject({
    code: "unauthenticated",
  });
  expect(send).toHaveBeenCalledTimes(2);
});

test("another refusal does not renew the token", async () => {
  const { authorize, renewSessionToken } = createFixture();

  await expect(
    authorize(() => Promise.reject(new ApiError("forbidden", 403))),
  ).rejects.toMatchObject({
    code: "forbidden",
  });
  expect(renewSessionToken).not.toHaveBeenCalled();
});
