import { screen } from "@testing-library/react-native";

import { layOutViews, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { createTestSession } from "../support/testSession";

async function openCalendar(firstWeekday: number) {
  const device = await createTestSession();
  device.core.device.getFirstWeekday = () => firstWeekday;
  await renderApp(device, { route: { name: "AuditForm" } });
  await pressButton(/^Start date/);
  await layOutViews();
}

test.each([
  [1, "SMTWTFS"],
  [2, "MTWTFSS"],
])("first weekday %i orders the calendar as %s", async (weekday, expected) => {
  await openCalendar(weekday);

  const headings = await screen.findAllByText(/^[MTWFS]$/);

  expect(headings.flatMap(({ children }) => children)).toEqual(
    expected.split(""),
  );
});
