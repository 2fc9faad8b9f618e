import { groupBy, keyBy } from "es-toolkit";
import * as hierarchyQueries from "../../db/hierarchyQueries";
import * as measurementQueries from "../../db/measurementQueries";
import * as measurementRepository from "../../db/measurementRepository";
import { mergeBounds } from "../../utils/geometry/bounds";

const PAGE_SIZE = 30;

/** Resolves with `{ items, nextOffset }`, where `nextOffset` is null on the last page. */
async function loadPage(database, listItems, { sortOrder = "date", offset = 0, ...filter }) {
  const items = await listItems(database, { ...filter, sortOrder, offset, limit: PAGE_SIZE });
  return { items, nextOffset: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

export function createLibraryQueries(database) {
  /** Returns the project, the folder or the only measurement that `scope` names, or null. */
  function getScopeRecord({ measurementIds, folderId, projectId }) {
    if (measurementIds?.length === 1) {
      return measurementRepository.getMeasurementAttributes(database, measurementIds[0]);
    }
    if (folderId) {
      return hierarchyQueries.getFolderSummary(database, folderId);
    }
    return projectId ? hierarchyQueries.getProjectSummary(database, projectId) : null;
  }

  return {
    getMeasurement: (id) => measurementRepository.getMeasurement(database, id),
    getMeasurementAttributes: (id) => measurementRepository.getMeasurementAttributes(database, id),
    getLibrarySummary: () => hierarchyQueries.getLibrarySummary(database),
    getProjectSummary: (id) => hierarchyQueries.getProjectSummary(database, id),
    getFolderSummary: (id) => hierarchyQueries.getFolderSummary(database, id),
    getScopeTotals: (scope) => measurementQueries.computeScopeTotals(database, scope),

    listProjectPage: (options = {}) => loadPage(database, hierarchyQueries.listProjectSummaries, options),
    listFolderPage: (options) => loadPage(database, hierarchyQueries.listFolderSummaries, options),
    listMeasurementPage: (options) => loadPage(database, measurementQueries.listMeasurementSummaries, options),
    listMeasurementIds: (filter) => measurementQueries.listMeasurementIds(database, filter),

    /** Returns whole records, by name. */
    listMeasurements: (scope, passCheckpoint) =>
      measurementRepository.listMeasurementsInScope(database, scope, passCheckpoint),

    /** Returns at most `limit` whole records whose bounding box overlaps `bounds`, nearest to its center first. */
    async listMeasurementsInBounds(bounds, limit, scope = {}) {
      const measurementIds = await measurementQueries.listMeasurementIdsInBounds(database, { scope, bounds, limit });
      const measurements = await measurementRepository.listMeasurementsInScope(database, { measurementIds });
      const measurementsById = keyBy(measurements, ({ id }) => id);
      return measurementIds.map((id) => measurementsById[id]).filter(Boolean);
    },

    /** `name` is null for several selected measurements and for the whole library, and `bounds` for an empty scope. */
    async getScopeSummary(scope) {
      const record = await getScopeRecord(scope);
      const totals = await measurementQueries.computeScopeTotals(database, scope);
      const boundsList = await measurementQueries.listMeasurementBounds(database, scope);
      return { name: record?.name ?? null, ...totals, bounds: boundsList.length > 0 ? mergeBounds(boundsList) : null };
    },

    /** Returns every project as `{ id, name, folders: [{ id, name, measurementCount }] }`, by name. */
    async listProjectTree() {
      const pathsByProjectId = groupBy(await hierarchyQueries.listFolderPaths(database), (path) => path.projectId);
      return Object.values(pathsByProjectId).map((paths) => ({
        id: paths[0].projectId,
        name: paths[0].projectName,
        folders: paths
          .filter(({ folderId }) => folderId !== null)
          .map(({ folderId, folderName, measurementCount }) => ({ id: folderId, name: folderName, measurementCount })),
      }));
    },
  };
}
