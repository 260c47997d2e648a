import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { createEvidenceDevice, pressButton } from "../Evidence/evidenceScreens";

async function openDetails(
  device: Awaited<ReturnType<typeof createEvidenceDevice>>,
) {
  const params = { auditId: device.auditId };
  await renderApp(device, { route: { name: "ReportDetails", params } });
}

test("audio kept from dictating the conclusion opens with Remove", async () => {
  const device = await createEvidenceDevice();
  await device.workspace.media.saveRecording(
    { ...device.target, questionId: null },
    {
      uri: device.media.files.addCacheFile("audio"),
      mimeType: "audio/mp4",
      durationMs: 65_000,
    },
  );
  await openDetails(device);

  await pressButton(/^Audio.*1:05/);

  expect(await screen.findByRole("button", { name: /^Remove/ })).toBeEnabled();
});
