import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeNetwork } from "../fakes/fakeNetwork";
import { renderMap } from "../support/mapScreen";
import { createPremiumPlatform } from "../support/premium";
import { findMap, pressControl, renderApp } from "../support/renderApp";
import { PARCEL_LAYER, respondWithTile } from "../support/tiles";

const CAPABILITIES = `<WMS_Capabilities><Capability>
  <Layer><Name>soil</Name><Title>Soil types</Title></Layer></Capability></WMS_Capabilities>`;

const createPlatform = (respond = respondWithTile) => createPremiumPlatform({ network: createFakeNetwork(respond) });
const listLayers = ({ stores }) => stores.tiles.getState().layers;

async function openEditor(respond) {
  const app = await renderApp(createPlatform(respond));
  await app.navigate("Layers");
  await pressControl("Add a layer");
  return app;
}

async function enterAddress(url) {
  fireEvent.changeText(await screen.findByLabelText("Address"), url);
}

test("a free user who adds a layer is led to Premium", async () => {
  const app = await renderApp();
  await app.navigate("Layers");

  await pressControl("Add a layer");

  expect(await screen.findByText("Lifetime")).toBeOnTheScreen();
});

test("a rejected address says which part is wrong, and is not requested", async () => {
  const { platform } = await openEditor();
  await enterAddress("https://parcels.example.test/{z}/{x}.png");

  await pressControl("Preview");

  expect(screen.getByText("The address is missing {y}.")).toBeOnTheScreen();
  expect(platform.network.requestedUrls).toEqual([]);
});

test("a WMS layer is chosen from the capabilities, previewed and saved", async () => {
  const app = await openEditor((url) => (url.includes("GetMap") ? respondWithTile() : new Response(CAPABILITIES)));
  await enterAddress("https://soil.example.test/ows?service=WMS&request=GetCapabilities");

  await pressControl("Choose from the server's layers");
  await pressControl("Soil types, soil");
  await pressControl("Preview");
  await screen.findByLabelText("A sample of the layer");
  await pressControl("Save");

  await screen.findByText("WMS · soil.example.test");
  expect(listLayers(app)).toMatchObject([{ name: "Soil types", kind: "wms", wmsLayer: "soil", enabled: true }]);
});

test("a failed preview says why, and the layer can be saved anyway", async () => {
  const app = await openEditor(() => new Response(null, { status: 403 }));
  await enterAddress(PARCEL_LAYER.url);

  await pressControl("Preview");
  await screen.findByText("The map server refused access. Check the key in the address.");
  await pressControl("Save anyway");

  await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe("Layers"));
  expect(listLayers(app)).toHaveLength(1);
});

test("leaving the editor asks before discarding a typed address", async () => {
  const app = await openEditor();
  await enterAddress(PARCEL_LAYER.url);

  await pressControl("Back");
  await pressControl("Keep editing");

  expect(app.navigation.getCurrentRoute().name).toBe("LayerEditor");
});

test("the list toggles, fades, reorders and deletes layers", async () => {
  const app = await renderApp(createPlatform());
  for (const name of ["Parcels", "Roads", "Soil"]) {
    await act(() => app.stores.tiles.getState().saveLayer({ ...PARCEL_LAYER, name }));
  }
  await app.navigate("Layers");

  await pressControl("Delete Roads");
  await pressControl("Delete");
  await screen.findByText("Layer deleted");
  await pressControl("Move Parcels up");
  await act(async () => fireEvent(screen.getAllByLabelText("Opacity")[0], "valueChange", 5));
  await act(async () => fireEvent(screen.getByLabelText("Show Soil"), "valueChange", false));

  expect(listLayers(app)).toMatchObject([
    { name: "Soil", enabled: false },
    { name: "Parcels", opacity: 0.25 },
  ]);
});

test("a failing layer gets a badge on the map and the reason on its row", async () => {
  const app = await renderMap(
    [],
    createPlatform(() => new Response(null, { status: 500 })),
  );

  await act(() => app.stores.tiles.getState().saveLayer(PARCEL_LAYER));

  expect(await screen.findByText("“Parcels” didn't load")).toBeOnTheScreen();
  await app.navigate("Layers");
  expect(await screen.findByText("The map server has a problem. Try again later.")).toBeOnTheScreen();
});

test("where High detail has no imagery, the map says so and keeps the satellite view", async () => {
  await renderMap();

  await pressControl("Map style");
  await pressControl("High detail", "radio");

  expect(await screen.findByText("No high detail here. Showing satellite.")).toBeOnTheScreen();
  expect((await findMap()).props.mapType).toBe("satellite");
});

test("a build without a high-detail source explains that and offers layers", async () => {
  const app = await renderApp(createTestPlatform({ config: { appVersion: "1.0.0", highDetailSource: null } }));

  await pressControl("Map style");
  await pressControl("High detail", "radio");
  expect(screen.getByText(/has no high-detail imagery/)).toBeOnTheScreen();
  await pressControl("Add a layer");

  expect(app.navigation.getCurrentRoute().name).toBe("Layers");
  expect(app.stores.settings.getState().mapStyle).toBe("satellite");
});
