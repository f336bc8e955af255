import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createConfirmedRecord, createDraftRecord } from "../fakes/createRecord";
import { acceptDisclaimer } from "../support/flows";
import { pressButton, waitUntilIdle } from "../support/interactions";
import { getButton, getByRole, getField, getText, queryByRole } from "../support/queries";
import { renderApp } from "../support/renderApp";

// The tests start at 2026-03-10T12:00Z.
const RECORDS = [
  createDraftRecord({ id: "too-old", createdAt: "2026-03-03T11:59:00.000Z" }),
  createDraftRecord({ id: "oldest-recent", createdAt: "2026-03-03T12:01:00.000Z" }),
  createConfirmedRecord({ id: "today" }),
];

it("opens directly once the disclaimer has been accepted", async () => {
  const app = await renderApp({ isDisclaimerAccepted: false });
  await acceptDisclaimer();

  await app.relaunch();

  expect(getText("Synthetic demo – not for patient care")).toBeOnTheScreen();
  expect(queryByRole("checkbox")).toBeNull();
});

it("opens a preset with its values filled in", async () => {
  await renderApp();

  await pressButton("Confusion in an older adult");

  expect(getField("Age")).toHaveDisplayValue("82");
  expect(getField("Temperature")).toHaveDisplayValue("38.2");
  expect(getField("Pain score")).toHaveDisplayValue("0");
  expect(getByRole("radio", "New confusion")).toBeChecked();
});

describe("the recent count", () => {
  it("includes the cases created in the last 7 days", async () => {
    await renderApp({ records: RECORDS });

    expect(getButton("Last 7 days")).toHaveTextContent(/2 cases/);
  });

  it("includes a case that was just confirmed", async () => {
    await renderApp();

    await pressButton("Minor wound");
    await pressButton("Evaluate");
    await pressButton("Confirm");

    expect(getText("1 case")).toBeOnTheScreen();
  });

  it("is recounted when the app returns to the foreground", async () => {
    await renderApp({ records: RECORDS });
    jest.setSystemTime(new Date("2026-03-11T12:00:00.000Z"));

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
    await waitUntilIdle();

    expect(getText("1 case")).toBeOnTheScreen();
  });
});
