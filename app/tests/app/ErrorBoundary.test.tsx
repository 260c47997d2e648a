import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";

import { AppProviders } from "@/app/providers/AppProviders";
import { initializeTranslations } from "@/common/translations/initializeTranslations";

import { createTestDocumentPlatform } from "../support/testDocumentPlatform";
import { createTestDevice } from "../support/testSession";

initializeTranslations();

async function renderFailingScreen() {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { session, core } = await createTestDevice();
  const defect = { isPresent: true };
  function FailingScreen() {
    if (defect.isPresent) throw new Error("render failed");
    return <Text>Recovered</Text>;
  }
  await render(
    <AppProviders
      services={{ session, core, documents: createTestDocumentPlatform() }}
    >
      <FailingScreen />
    </AppProviders>,
  );
  return { core, defect };
}

test("a render error is reported", async () => {
  const { core } = await renderFailingScreen();

  expect(core.reportedErrors).toMatchObject([{ source: "render" }]);
});

test("Restart mounts the screens again", async () => {
  const { defect } = await renderFailingScreen();
  defect.isPresent = false;

  await userEvent.press(screen.getByRole("button", { name: "Restart" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
