// The other screen tests leave class names as inert props. These compile them as Metro does, and run NativeWind's runtime.
import { execFileSync } from "node:child_process";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { uniq } from "es-toolkit";
import { StyleSheet } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { renderAppWithPlots } from "../support/library";
import { renderMap } from "../support/mapScreen";
import { createPremiumPlatform } from "../support/premium";
import { pressControl } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

const COMPILER_OPTIONS = { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] };
const CLASS_PROP_NAMES = ["className", "contentContainerClassName"];

const css = execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"], {
  env: { ...process.env, NATIVEWIND_OS: "ios", BROWSERSLIST: "last 1 version" },
  encoding: "utf8",
  stdio: "pipe",
});
const { rules } = cssToReactNativeRuntime(css, COMPILER_OPTIONS);

const getStyle = ({ props }) => StyleSheet.flatten(props.style);
const listClassNames = ({ props }) => CLASS_PROP_NAMES.flatMap((name) => props[name]?.match(/\S+/g) ?? []);
const hasNativeStyle = (className) => rules[className]?.n?.some(({ d: declarations }) => declarations?.length > 0);

/** A class is lost when it has no native style, or when it reaches a host view, which means that nothing compiled it. */
function listLostClassNames() {
  return uniq(
    screen.UNSAFE_root.findAll((element) => listClassNames(element).length > 0).flatMap((element) =>
      listClassNames(element).filter((className) => typeof element.type === "string" || !hasNativeStyle(className)),
    ),
  );
}

let logSpy;

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, COMPILER_OPTIONS);
  logSpy = jest.spyOn(console, "log");
});

afterEach(() => {
  // NativeWind logs each view that it remounts because a class added a variable or an animation after the first render.
  expect(logSpy).not.toHaveBeenCalled();
  logSpy.mockRestore();
});

test("text has Inter with its weight, size and line height in points", async () => {
  await renderMap(SQUARE_100_M);
  await pressControl("Library");

  expect(getStyle(await screen.findByRole("heading", { name: "Library" }))).toMatchObject({
    fontFamily: "Inter",
    fontWeight: "800",
    fontSize: 32,
    lineHeight: 40,
  });
});

test("a pressed button shrinks and fades, and keeps the shadow of its style prop", async () => {
  await renderMap(SQUARE_100_M);
  const getButton = () => screen.getByRole("button", { name: "Save" });
  const restingStyle = getStyle(getButton());

  fireEvent(getButton(), "pressIn", {});

  expect(restingStyle).toMatchObject({ backgroundColor: "#2563eb", boxShadow: expect.anything() });
  expect(getStyle(getButton())).toMatchObject({
    ...restingStyle,
    opacity: expect.closeTo(0.8),
    transform: expect.arrayContaining([{ scaleX: expect.closeTo(0.97) }, { scaleY: expect.closeTo(0.97) }]),
  });
});

test("a FlatList's content container gets the styles of its classes", async () => {
  const app = await renderAppWithPlots([{ name: "North field" }]);
  await app.navigate("Folder", { folderId: app.plots[0].folderId });
  await screen.findByText("North field");

  const { contentContainerStyle } = screen.UNSAFE_getAllByType("RCTScrollView").at(-1).props;
  expect(StyleSheet.flatten(contentContainerStyle)).toMatchObject({ maxWidth: 560, paddingLeft: 16, flexGrow: 1 });
});

test.each(["Save", "More"])("the map and its %s sheet lose no class", async (controlName) => {
  await renderMap(SQUARE_100_M);
  await pressControl(controlName);

  expect(listLostClassNames()).toEqual([]);
});

test("no other screen loses a class", async () => {
  const app = await renderAppWithPlots([{ name: "North field" }], createPremiumPlatform());
  const [{ id: measurementId, folderId }] = app.plots;
  const [{ id: projectId }] = await app.services.library.listProjectTree();
  const params = { measurementId, folderId, projectId, scope: { folderId }, page: "terms" };

  for (const routeName of app.navigation.getRootState().routeNames) {
    await app.navigate(routeName, params);
    await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));

    expect({ routeName, classNames: listLostClassNames() }).toEqual({ routeName, classNames: [] });
  }
});
