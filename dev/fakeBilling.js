import AsyncStorage from "@react-native-async-storage/async-storage";
import { delay } from "es-toolkit";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { createSimulatedBilling } from "./simulatedStore";
import { simulation } from "./simulation";

const RESPONSE_DELAY_MS = 400;
const TIMEOUT_DELAY_MS = 4000;

/** The purchases of the simulated store account. Like real ones, they outlast a restart. */
export const storeAccount = createStore(
  persist(() => ({ purchases: [] }), { name: "preview-store-account", storage: createJSONStorage(() => AsyncStorage) }),
);

export function createDevelopmentBilling() {
  return createSimulatedBilling({
    account: storeAccount,
    getConditions: simulation.getState,
    waitForResponse: (isTimeout) => delay(isTimeout ? TIMEOUT_DELAY_MS : RESPONSE_DELAY_MS),
  });
}
