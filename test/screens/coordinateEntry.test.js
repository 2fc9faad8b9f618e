import { act, fireEvent, screen } from "@testing-library/react-native";
import { CoordinateEntrySheet } from "../../src/screens/Map/coordinateEntry/CoordinateEntrySheet";
import { measureEdge } from "../../src/utils/geometry/geodesic";
import { courseCases, utmCases } from "../fixtures/geographicLib.json";
import { pressControl, renderApp } from "../support/renderApp";

const SYDNEY_CASE = utmCases.find(({ point }) => point.lat === -33.8688);
// 152.4 m is 500 ft.
const [COURSE_CASE] = courseCases;

async function openSheet(props) {
  const { stores } = await renderApp();
  const onClose = jest.fn();
  await act(async () => void stores.overlays.getState().openOverlay(CoordinateEntrySheet, props).then(onClose));
  return onClose;
}

function fillFields(textsByLabel) {
  Object.entries(textsByLabel).forEach(([label, text]) => fireEvent.changeText(screen.getByLabelText(label), text));
}

function expectPoint(callback, expectedPoint) {
  expect(measureEdge(callback.mock.lastCall[0], expectedPoint).lengthM).toBeLessThan(0.01);
}

test("adds a point by coordinates, and offers no bearing without a previous point", async () => {
  const onClose = await openSheet();
  expect(screen.queryByRole("radio", { name: "Bearing" })).toBeNull();

  fillFields({ "Latitude and longitude": "33 52 07.68 S 151 12 33.48 E" });
  await pressControl("Add point");

  expectPoint(onClose, SYDNEY_CASE.point);
});

test("adds a southern UTM point typed with decimal commas within 1 cm of GeoConvert", async () => {
  const onClose = await openSheet();
  const [Zone, Easting, Northing] = ["zone", "eastingM", "northingM"].map((field) =>
    String(SYDNEY_CASE.utm[field]).replace(".", ","),
  );

  await pressControl("UTM", "radio");
  await pressControl("South", "radio");
  fillFields({ Zone, Easting, Northing });
  await pressControl("Add point");

  expectPoint(onClose, SYDNEY_CASE.point);
});

test("adds a point by a quadrant bearing and feet within 1 cm of GeodSolve", async () => {
  const onClose = await openSheet({ previousPoint: COURSE_CASE.start });

  await pressControl("Bearing", "radio");
  await pressControl("ft", "radio");
  fillFields({ "Bearing from the previous point": COURSE_CASE.bearingText, Distance: "500" });
  await pressControl("Add point");

  expectPoint(onClose, COURSE_CASE.end);
});

test("Add and next measures each course from the point before it", async () => {
  const onAdd = jest.fn(() => true);
  await openSheet({ previousPoint: COURSE_CASE.start, onAdd });
  await pressControl("Bearing", "radio");

  for (const bearing of ["due north", "due south"]) {
    fillFields({ "Bearing from the previous point": bearing, Distance: "80" });
    await pressControl("Add and next");
  }

  expectPoint(onAdd, COURSE_CASE.start);
  expect(screen.getByLabelText("Distance").props.value).toBe("");
});

test("shows each field's error and keeps the sheet open", async () => {
  const onClose = await openSheet({ previousPoint: COURSE_CASE.start });
  await pressControl("Bearing", "radio");

  fillFields({ "Bearing from the previous point": "N 95 E", Distance: "far" });
  await pressControl("Add point");

  expect(screen.getByText(/Write a bearing like/)).toBeOnTheScreen();
  expect(screen.getByText("“far” isn't a number.")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test("confirming an unchanged point does not round it", async () => {
  const onClose = await openSheet({ initialPoint: { lat: 47.123456789, lng: -99.123456789 } });

  await pressControl("Move point");

  expect(onClose).toHaveBeenCalledWith(undefined);
});
