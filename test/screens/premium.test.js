import { act, fireEvent, screen, within, waitFor } from "@testing-library/react-native";
import { PremiumBanner } from "../../src/components/premium/PremiumBanner";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeBilling } from "../fakes/fakeBilling";
import { createPremiumPlatform } from "../support/premium";
import { pressControl, renderApp } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

const BUY_LIFETIME = "Buy lifetime for $29.99";

async function openPremium(platform = createTestPlatform()) {
  const app = await renderApp(platform);
  await app.navigate("Premium");
  await screen.findByRole("button", { name: /^(Buy lifetime|Try again)/ });
  return app;
}

const waitForRoute = (app, name) => waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe(name));

function createMeasurement({ services }) {
  const defaultNames = { project: "My Project", folder: "General" };
  return services.library.createMeasurement({ name: "Field", points: SQUARE_100_M, defaultNames });
}

test("a narrow locked row drops the badge's text and keeps its label", async () => {
  const app = await renderApp();
  await createMeasurement(app).then(({ id }) => app.navigate("Export", { scope: { measurementIds: [id] } }));
  const row = await screen.findByRole("button", { name: /^PDF report, .*, Premium$/ });
  expect(within(row).getByText("Premium")).toBeOnTheScreen();

  fireEvent(row, "layout", { nativeEvent: { layout: { width: 288, height: 64 } } });

  expect(within(screen.getByRole("button", { name: /^PDF report, .*, Premium$/ })).queryByText("Premium")).toBeNull();
});

test("the monthly plan shows its renewal terms, and buying it closes the screen", async () => {
  const app = await openPremium();

  await pressControl(/^Monthly, \$2\.99/, "radio");
  expect(screen.getByText(/Renews every month at \$2\.99/)).toBeOnTheScreen();
  await pressControl("Subscribe for $2.99 a month");

  await waitForRoute(app, "Map");
  expect(app.stores.entitlement.getState().plan).toBe("monthly");
});

test.each([
  ["cancel", /You weren't charged/],
  ["pending", /waiting for approval/],
  ["fail", /didn't go through/],
  ["timeout", /didn't answer in time/],
])("the outcome %s is explained and unlocks nothing", async (purchaseOutcome, message) => {
  const app = await openPremium();
  app.platform.billing.purchaseOutcome = purchaseOutcome;

  await pressControl(BUY_LIFETIME);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByText("You are on the free plan.")).toBeOnTheScreen();
});

test("an unreachable store can be tried again", async () => {
  const platform = createTestPlatform();
  platform.billing.isStoreReachable = false;
  await openPremium(platform);
  await screen.findByText(/Can't get the prices/);

  platform.billing.isStoreReachable = true;
  await pressControl("Try again");

  expect(await screen.findByRole("button", { name: BUY_LIFETIME })).toBeOnTheScreen();
});

test("restoring says when the account has no purchase, and unlocks when it has one", async () => {
  const app = await openPremium();
  await pressControl("Restore purchase");
  expect(await screen.findByText(/No purchase was found/)).toBeOnTheScreen();

  app.platform.billing.restore = createFakeBilling({ plan: "lifetime" }).restore;
  await pressControl("Restore purchase");

  await waitForRoute(app, "Map");
  expect(app.stores.entitlement.getState().plan).toBe("lifetime");
});

test("a subscriber who buys the lifetime plan is told to cancel the subscription", async () => {
  const { platform } = await openPremium(createPremiumPlatform());
  const openManagement = jest.spyOn(platform.billing, "openSubscriptionManagement");

  await pressControl(BUY_LIFETIME);
  expect(await screen.findByText(/You still have a monthly subscription/)).toBeOnTheScreen();
  await pressControl("Manage subscription");

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test.each([
  ["Terms", "Terms of use"],
  ["Privacy", "What stays on your phone"],
])("the %s page opens inside the app", async (link, heading) => {
  await openPremium();

  await pressControl(link, "link");

  expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
});

test("a locked export continues after a purchase, and not after closing the screen", async () => {
  const app = await renderApp();
  const { id } = await createMeasurement(app);
  await app.navigate("Export", { scope: { measurementIds: [id] } });

  await pressControl(/^DXF/);
  await screen.findByRole("button", { name: BUY_LIFETIME });
  await pressControl("Close");
  await waitForRoute(app, "Export");
  await pressControl(/^Shapefile/);
  await pressControl(BUY_LIFETIME);

  await waitFor(() =>
    expect(app.platform.shareSheet.sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.zip$/) }]),
  );
});

test("the ad shows only without Premium, and leads to it", async () => {
  const app = await renderApp(createPremiumPlatform({ AdBanner: PremiumBanner }));
  const { folderId } = await createMeasurement(app);
  await app.navigate("Folder", { folderId });
  await screen.findByRole("button", { name: /^Field/ });
  expect(screen.queryByTestId("ad-slot")).toBeNull();

  await act(async () => app.platform.billing.expireSubscription());
  await pressControl("Ad: Hektami Premium");

  expect(await screen.findByRole("button", { name: BUY_LIFETIME })).toBeOnTheScreen();
});
