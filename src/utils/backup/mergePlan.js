import { differenceBy } from "es-toolkit";

const getId = ({ id }) => id;
const isNewer = (record, otherRecord) => Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);

/** Returns the incoming records that the phone lacks, and those that were edited after the phone's. */
function selectChangedRecords(incomingRecords, localRecords) {
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  return incomingRecords.filter((record) => {
    const localRecord = localRecordsById.get(record.id);
    return !localRecord || isNewer(record, localRecord);
  });
}

/**
 * Maps the ID of each incoming record that the phone lacks to that of a local record with the same key that the backup
 * lacks. A merge changes none of those local records, so repeating it finds the same pairs.
 */
function matchByKey(incomingRecords, localRecords, getKey) {
  const localIdsByKey = new Map(
    differenceBy(localRecords, incomingRecords, getId).map((record) => [getKey(record), record.id]),
  );
  const pairs = differenceBy(incomingRecords, localRecords, getId).map((record) => [
    record.id,
    localIdsByKey.get(getKey(record)),
  ]);
  return new Map(pairs.filter(([, localId]) => localId));
}

function redirectParents(records, field, localIds) {
  return records.map((record) => ({ ...record, [field]: localIds.get(record[field]) ?? record[field] }));
}

/**
 * Returns the projects, folders, measurements, layers and regions of `incoming` that a merge writes. Of a local
 * measurement, it needs only `id` and `updatedAt`.
 */
export function planMerge(incoming, local) {
  const projectIds = matchByKey(incoming.projects, local.projects, ({ name }) => name);
  const projects = incoming.projects.filter(({ id }) => !projectIds.has(id));
  const redirectedFolders = redirectParents(incoming.folders, "projectId", projectIds);
  const folderIds = matchByKey(redirectedFolders, local.folders, ({ projectId, name }) => projectId + name);
  const folders = redirectedFolders.filter(({ id }) => !folderIds.has(id));

  return {
    projects: selectChangedRecords(projects, local.projects),
    folders: selectChangedRecords(folders, local.folders),
    measurements: redirectParents(
      selectChangedRecords(incoming.measurements, local.measurements),
      "folderId",
      folderIds,
    ),
    mapLayers: selectChangedRecords(incoming.mapLayers, local.mapLayers),
    offlineRegions: differenceBy(incoming.offlineRegions, local.offlineRegions, getId),
  };
}

/** The split of the shape that won the merge, `shapeHash`, takes precedence, and between equals the newer one. */
export function shouldReplaceSplit(incomingSplit, localSplit, shapeHash) {
  const isIncomingCurrent = incomingSplit.shapeHash === shapeHash;
  const isLocalCurrent = localSplit.shapeHash === shapeHash;
  return isIncomingCurrent === isLocalCurrent ? isNewer(incomingSplit, localSplit) : isIncomingCurrent;
}
