import createConfig from "../app.config";

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, "env", { NODE_ENV: "test", ...variables });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test("the default profile is development with a local API", () => {
  setEnvironment({});

  expect(createConfig()).toMatchObject({
    android: { package: "app.clausemark.dev" },
    extra: { apiUrl: "http://localhost:8080" },
  });
});

test("the production profile accepts an HTTPS address", () => {
  setEnvironment({
    APP_PROFILE: "production",
    API_URL: "https://audit.example.com",
  });

  expect(createConfig()).toMatchObject({
    android: { package: "app.clausemark" },
    extra: { apiUrl: "https://audit.example.com" },
  });
});

test.each(["http://audit.example.com", "audit.example.com", "https://", ""])(
  "the production profile refuses API_URL=%j",
  (apiUrl) => {
    setEnvironment({ APP_PROFILE: "production", API_URL: apiUrl });

    expect(createConfig).toThrow("API_URL must start with https://");
  },
);

test("the preview profile has no default API address", () => {
  setEnvironment({ APP_PROFILE: "preview" });

  expect(createConfig).toThrow("API_URL must start with");
});

test("an unknown profile is refused", () => {
  setEnvironment({ APP_PROFILE: "staging" });

  expect(createConfig).toThrow("APP_PROFILE must be");
});
