export function countLibraryContents(database) {
  return database.getFirstAsync(
    `SELECT (SELECT count(*) FROM measurements) AS measurementCount, (SELECT count(*) FROM photos) AS photoCount,
       (SELECT count(*) FROM projects) AS projectCount, (SELECT count(*) FROM folders) AS folderCount,
       (SELECT count(*) FROM map_layers) AS layerCount, (SELECT count(*) FROM offline_regions) AS regionCount`,
    [],
  );
}
