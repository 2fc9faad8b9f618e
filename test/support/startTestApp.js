import { createApp, startApp } from "../../src/state/startApp";
import { createTestPlatform } from "../fakes/createTestPlatform";

/** Starts the services and stores without screens, and resolves with `{ platform, services, stores, queryClient }`. */
export async function startTestApp(platform = createTestPlatform()) {
  const app = await createApp(platform);
  await startApp(app);
  return app;
}
