import { createListeners } from "./listeners";

/** Tests set `permission`, `promptAnswer` and `isEnabled`, and deliver each fix with `emitFix`. */
export function createFakeLocation(overrides = {}) {
  const fixListeners = createListeners();
  const location = {
    areServicesEnabled: async () => location.isEnabled,
    getPermission: async () => location.permission,
    async requestPermission() {
      location.promptCount += 1;
      location.permission = location.promptAnswer;
      return location.permission;
    },
    watchPosition: async (listener) => fixListeners.subscribe(listener),

    isEnabled: true,
    permission: "granted",
    promptAnswer: "denied",
    promptCount: 0,
    isWatching: () => fixListeners.getLast() !== undefined,
    emitFix: (fix) => fixListeners.emit({ accuracyM: 3, timestampMs: Date.now(), ...fix }),
    ...overrides,
  };
  return location;
}
