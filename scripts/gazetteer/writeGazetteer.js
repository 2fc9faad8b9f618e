const fs = require("node:fs");
const Database = require("better-sqlite3");
const { RANK_PREFIX_SQL } = require("../../src/db/gazetteerRepository.js");

// A prefix of more names than this has its results stored, so that no search ranks more rows.
const MAX_SCANNED_NAME_COUNT = 150;

const TABLES = `
  CREATE TABLE localities (id INTEGER PRIMARY KEY, locality TEXT NOT NULL, locality_words TEXT NOT NULL);
  -- Ids ascend as population descends. Coordinates are in units of 0.00001 degrees.
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    locality_id INTEGER NOT NULL,
    lat_e5 INTEGER NOT NULL,
    lng_e5 INTEGER NOT NULL
  );
  CREATE TABLE place_names (
    name_key TEXT,
    place_id INTEGER,
    score INTEGER NOT NULL,
    PRIMARY KEY (name_key, place_id)
  ) WITHOUT ROWID;
  CREATE TABLE common_prefixes (
    prefix TEXT,
    place_id INTEGER,
    rank INTEGER NOT NULL,
    PRIMARY KEY (prefix, place_id)
  ) WITHOUT ROWID;
`;

function insertPlaces(database, places) {
  const insertLocality = database.prepare("INSERT INTO localities (locality, locality_words) VALUES (?, ?)");
  const insertPlace = database.prepare("INSERT INTO places (name, locality_id, lat_e5, lng_e5) VALUES (?, ?, ?, ?)");
  const insertName = database.prepare("INSERT INTO place_names VALUES (?, ?, ?)");
  const localityIds = new Map();
  for (const { name, lat, lng, nameScores, locality, localityWords } of places) {
    if (!localityIds.has(locality)) {
      localityIds.set(locality, insertLocality.run(locality, localityWords).lastInsertRowid);
    }
    const placeId = insertPlace.run(
      name,
      localityIds.get(locality),
      Math.round(lat * 1e5),
      Math.round(lng * 1e5),
    ).lastInsertRowid;
    nameScores.forEach((score, key) => insertName.run(key, placeId, score));
  }
}

function insertCommonPrefixes(database) {
  const selectPrefixes = database.prepare(`
    SELECT substr(name_key, 1, $length) AS prefix FROM place_names WHERE length(name_key) >= $length
    GROUP BY prefix HAVING COUNT(*) > ${MAX_SCANNED_NAME_COUNT}`);
  const insertResults = database.prepare(`INSERT INTO common_prefixes SELECT $key, * FROM (${RANK_PREFIX_SQL})`);
  for (let length = 1; ; length++) {
    const prefixes = selectPrefixes.pluck().all({ length });
    if (prefixes.length === 0) {
      return;
    }
    prefixes.forEach((key) => insertResults.run({ key }));
  }
}

/** Writes `places`, most populous first, as a compact SQLite file. The same places give the same bytes. */
function writeGazetteer(places, outputPath) {
  const database = new Database(":memory:");
  database.exec(TABLES);
  database.transaction(() => {
    insertPlaces(database, places);
    insertCommonPrefixes(database);
  })();
  database.exec("VACUUM");
  fs.writeFileSync(outputPath, database.serialize());
}

module.exports = { writeGazetteer };
