import { createServices } from "../services/createServices";
import { createStores } from "./createStores";

/** Creates the services and stores and loads the settings. It needs no database, so it cannot fail on a damaged one. */
export async function createApp(platform) {
  const services = createServices(platform);
  const { queryClient, ...stores } = createStores(services);
  await Promise.all(Object.values(stores).map((store) => store.persist?.rehydrate()));
  return { platform, services, stores, queryClient };
}

/**
 * Opens the database, then calls `initialize` on each store that has one. An `initialize` resolves once its store can be
 * shown, and leaves slow work, such as asking the app store, running.
 */
export async function startApp({ services, stores }) {
  await services.database.open();
  await Promise.all(Object.values(stores).map((store) => store.getState().initialize?.()));
}
