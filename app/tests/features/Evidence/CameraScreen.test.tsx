import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { createEvidenceDevice, pressButton } from "./evidenceScreens";

async function openCamera(mode: "photo" | "video") {
  const device = await createEvidenceDevice();
  const { navigation } = await renderApp(device, {
    route: { name: "Camera", params: { target: device.target, mode } },
  });
  await screen.findByTestId("camera");
  return { ...device, navigation };
}

test("several photos are taken without leaving the camera", async () => {
  const device = await openCamera("photo");

  await pressButton("Take photo");
  await pressButton("Take photo");

  await screen.findByText("2 saved");
  expect(await device.listStoredEvidence()).toMatchObject([
    { kind: "photo", ...device.target },
    { kind: "photo", ...device.target },
  ]);
});

test("flash and flip reach the camera", async () => {
  await openCamera("photo");

  await pressButton("Flash: auto");
  await pressButton("Switch camera");

  expect(screen.getByTestId("camera").props).toMatchObject({
    flash: "on",
    facing: "front",
  });
});

test("the media quality setting reaches the video camera", async () => {
  const { session } = await openCamera("video");

  await act(() => session.preferences.update({ mediaQuality: "low" }));

  expect(screen.getByTestId("camera")).toHaveProp("videoQuality", "480p");
});

test("a full disk is reported before a photo is taken", async () => {
  const device = await openCamera("photo");
  device.media.files.availableBytes = 0;

  await pressButton("Take photo");

  await screen.findByText(/not enough free space/);
  expect(device.media.files.cacheFiles.size).toBe(0);
});

test("a denied library is explained", async () => {
  const device = await openCamera("photo");
  device.media.deniedPermissions.add("library");

  await pressButton("Choose from library");

  expect(
    await screen.findByText("Photo library access is off"),
  ).toBeOnTheScreen();
});

test("a camera that cannot start says so and disables the shutter", async () => {
  await openCamera("photo");

  await fireEvent(screen.getByTestId("camera"), "mountError");

  expect(screen.getByText("The camera could not start")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("a video is saved after Stop recording", async () => {
  const device = await openCamera("video");

  await pressButton("Start recording");
  await pressButton("Stop recording");

  await screen.findByText("1 saved");
  expect(await device.listStoredEvidence()).toMatchObject([
    { kind: "video", durationSec: 24 },
  ]);
});

test("a video is kept when the app goes to the background", async () => {
  const device = await openCamera("video");
  await pressButton("Start recording");
  await screen.findByText(/ \/ 2:00$/);

  await act(() => device.core.setForeground(false));

  expect(await screen.findByText("1 saved")).toBeOnTheScreen();
});

test("leaving during a video saves it before the camera closes", async () => {
  const device = await openCamera("video");
  await pressButton("Start recording");
  await screen.findByText(/ \/ 2:00$/);

  await pressButton("Done");

  await screen.findByRole("heading", { name: "Audit Plan" });
  expect(await device.listStoredEvidence()).toMatchObject([{ kind: "video" }]);
});
