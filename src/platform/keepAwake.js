import { noop } from "es-toolkit";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// The screen stays on while any tag is active. Android rejects both calls while the app has no activity, and then there
// is no screen to keep on.
export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(noop),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(noop),
};
