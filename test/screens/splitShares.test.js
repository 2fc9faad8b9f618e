import { screen } from "@testing-library/react-native";
import { typeText } from "../support/library";
import { pressControl } from "../support/renderApp";
import { offsetPoint } from "../support/shapes";
import { openSplitScreen } from "../support/splitScreen";

const findRow = (name) => screen.findByRole("button", { name });

async function openShares(options) {
  const app = await openSplitScreen(options);
  await pressControl("Shares", "radio");
  return app;
}

async function chooseMethod(name) {
  await pressControl(/^How to divide/);
  await pressControl(name, "radio");
}

test("lists equal shares, and each cut's length and ends", async () => {
  const { platform } = await openShares();
  const setText = jest.spyOn(platform.clipboard, "setText");

  await typeText("Number of shares", "4");

  await findRow("Share 4, 25%, 2,500 m²");
  expect(screen.getAllByText("100.00 m")).toHaveLength(3);
  await pressControl("Copy point 1B");
  const { lat, lng } = offsetPoint(-25, 50);
  expect(setText).toHaveBeenCalledWith(`${lat.toFixed(6)},${lng.toFixed(6)}`);
});

test("the last share gets what the typed percentages leave", async () => {
  await openShares();
  await chooseMethod(/^By percentage/);
  await pressControl("Add a share");
  await typeText("Share 1", "70");
  await typeText("Share 2", "30");
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();

  await typeText("Share 2", "12,5");
  await pressControl("Done");

  expect(await findRow("Share 3, 17.5%, 1,750 m²")).toBeOnTheScreen();
});

test("cuts off a typed area, and refuses one as large as the plot", async () => {
  const { services, measurement } = await openShares();
  await chooseMethod(/^Cut off an area/);
  await typeText("Area to cut off", "10001");
  expect(screen.getByText("Enter an area above 0 and below 10,000 m².")).toBeOnTheScreen();

  await typeText("Area to cut off", "1234");
  await findRow("Share 1, 12.34%, 1,234 m²");
  await pressControl("Save shares");

  await screen.findByText("Shares saved");
  expect((await services.splits.getSplit(measurement.id)).parameters.cutOffAreaM2).toBe(1234);
});

test("starting from the other side turns the bearing by 180°", async () => {
  await openShares();
  await typeText("Cut bearing", "179,5");

  await pressControl("Align cuts");
  await pressControl("Start from the other side");

  expect(screen.getByLabelText("Cut bearing")).toHaveDisplayValue("359.5");
});

test("saving shares over a grid asks first", async () => {
  const savedSettings = { kind: "grid", parameters: { cellSizeM: 50, rotationDeg: 0 } };
  const { services, measurement } = await openShares({ savedSettings });
  await findRow(/^Share 1,/);

  await pressControl("Save shares");
  await screen.findByText("Replace the saved grid?");
  expect((await services.splits.getSplit(measurement.id)).kind).toBe("grid");
  await pressControl("Replace");

  await screen.findByText("Shares saved");
  expect((await services.splits.getSplit(measurement.id)).kind).toBe("shares");
});
