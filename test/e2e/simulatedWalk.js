/** Starts the dev panel's walk round a hectare. The panel is hidden at phone size, so its controls get events. */
export async function startSimulatedWalk(page, speedFactor) {
  await page.getByLabel("Walk speed").selectOption(String(speedFactor), { force: true });
  await page.getByText("Walk round 1 ha").dispatchEvent("click");
}

export function waitForWalkedDistance(page, minDistanceM) {
  return page.waitForFunction(
    (distanceM) => window.preview.stores.walk.getState().distanceM > distanceM,
    minDistanceM,
    {
      timeout: 90_000,
    },
  );
}
