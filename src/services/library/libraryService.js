import { createHierarchyCommands } from "./hierarchyCommands";
import { createLibraryQueries } from "./libraryQueries";
import { createMeasurementCommands } from "./measurementCommands";

/** Projects, folders and measurements. Every command is one transaction. */
export function createLibraryService({ database, photos }) {
  return {
    ...createLibraryQueries(database),
    ...createHierarchyCommands(database, photos),
    ...createMeasurementCommands(database, photos),
  };
}
