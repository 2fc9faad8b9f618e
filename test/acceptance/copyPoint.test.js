import { pressControl, renderApp } from "../support/renderApp";

test("acceptance 5: copying point 2 puts its lat,lng to 6 decimals on the clipboard", async () => {
  const app = await renderApp();
  const points = [
    { lat: 47.02477, lng: -99.173281 },
    { lat: 47.0248149, lng: -99.1639026 },
    { lat: 47.021082, lng: -99.163834 },
  ];
  const { id } = await app.services.library.createMeasurement({ name: "North field", points });
  await app.navigate("Detail", { measurementId: id });

  await pressControl("Copy point 2");

  expect(app.platform.clipboard.text).toBe("47.024815,-99.163903");
});
