import { act, screen, waitFor } from "@testing-library/react-native";
import { answerDialog, renderDetail, typeText } from "../support/library";
import { pressControl } from "../support/renderApp";

const readNote = async ({ services, measurement }) => (await services.library.getMeasurement(measurement.id)).note;

test("a note saves by itself after a pause", async () => {
  const app = await renderDetail();

  await typeText("Notes", "Spring wheat");

  await waitFor(async () => expect(await readNote(app)).toBe("Spring wheat"));
});

test.each([
  ["goes back", () => pressControl("Back")],
  ["switches to another app", (app) => act(async () => app.platform.device.setForeground(false))],
])("a note saves at once when the user %s mid-sentence", async (_description, leaveScreen) => {
  const app = await renderDetail();
  await typeText("Notes", "The gate is on the");

  await leaveScreen(app);

  expect(await readNote(app)).toBe("The gate is on the");
});

test("a note past the limit is neither cut nor dropped without a question", async () => {
  const app = await renderDetail({ note: "Saved text" });
  await typeText("Notes", "n".repeat(5001));
  expect(screen.getByText("5,001 of 5,000")).toBeOnTheScreen();

  await pressControl("Back");
  await answerDialog("Discard what you typed?", "Keep editing");
  expect(screen.getByLabelText("Notes").props.value).toHaveLength(5001);

  await pressControl("Back");
  await answerDialog("Discard what you typed?", "Discard");
  expect(app.navigation.getCurrentRoute().name).toBe("Map");
  expect(await readNote(app)).toBe("Saved text");
});

test("a failed save keeps the text, and can be tried again", async () => {
  const app = await renderDetail();
  jest.spyOn(app.services.database, "runTransaction").mockRejectedValueOnce(new Error("disk I/O error"));
  await typeText("Notes", "Spring wheat");

  await pressControl("Try again");

  await waitFor(() => expect(screen.queryByRole("button", { name: "Try again" })).toBeNull());
  expect(await readNote(app)).toBe("Spring wheat");
});
