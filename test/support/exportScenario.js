import { SQUARE_100_M } from "./shapes";

const DEFAULT_NAMES = { project: "My Project", folder: "General" };

/** Stands in for the Export screen's stage on a phone that has no imagery. */
export const OFFLINE_STAGE = { captureMap: async () => null };

export function createExportedMeasurement({ services }, fields = {}) {
  const defaults = { name: "North field", points: SQUARE_100_M, defaultNames: DEFAULT_NAMES };
  return services.library.createMeasurement({ ...defaults, ...fields });
}

/** Exports `scope` as the screen does, and resolves with the shared file. */
export async function exportScope({ platform, services, stores }, scope, request, options) {
  const content = await services.exports.loadContent(scope);
  const context = {
    localizer: stores.localizer.getState(),
    settings: stores.settings.getState(),
    stage: OFFLINE_STAGE,
  };
  await services.exports.shareExport({ content, title: content.name, ...context, ...request }, options);
  return platform.shareSheet.sharedFiles.at(-1);
}
