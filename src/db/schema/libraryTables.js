// Coordinates have a table of their own, so that no list, search or rename reads or rewrites them.
// Triggers keep each folder's totals, so that opening a folder does not scan it. The total area is an integer number of
// square millimetres, because adding and subtracting floating-point areas would drift.
// The library-wide sort indexes end with search_text, so that a search reads the table only for the rows that match.
export const LIBRARY_TABLES = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE folders (
  id TEXT PRIMARY KEY NOT NULL,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  measurement_count INTEGER NOT NULL DEFAULT 0,
  total_area_mm2 INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX folders_by_project ON folders (project_id);

CREATE TABLE measurements (
  id TEXT PRIMARY KEY NOT NULL,
  folder_id TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
  search_text TEXT NOT NULL,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  kind TEXT NOT NULL,
  color TEXT NOT NULL,
  area_m2 REAL NOT NULL,
  perimeter_m REAL NOT NULL,
  roof_pitch_deg REAL,
  accuracy_m REAL,
  source TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  south REAL NOT NULL,
  west REAL NOT NULL,
  north REAL NOT NULL,
  east REAL NOT NULL,
  shape_hash TEXT NOT NULL,
  thumbnail_path TEXT NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX measurements_by_folder_and_date ON measurements (folder_id, updated_at DESC, sort_key);
CREATE INDEX measurements_by_folder_and_name ON measurements (folder_id, sort_key);
CREATE INDEX measurements_by_folder_and_area ON measurements (folder_id, area_m2 DESC, perimeter_m DESC);
CREATE INDEX measurements_by_date ON measurements (updated_at DESC, sort_key, search_text);
CREATE INDEX measurements_by_name ON measurements (sort_key, search_text);
CREATE INDEX measurements_by_area ON measurements (area_m2 DESC, perimeter_m DESC, search_text);
CREATE INDEX measurements_by_bounds ON measurements (south, north, west, east);

CREATE TABLE measurement_shapes (
  measurement_id TEXT PRIMARY KEY NOT NULL REFERENCES measurements (id) ON DELETE CASCADE,
  rings TEXT NOT NULL
);

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  measurement_id TEXT NOT NULL REFERENCES measurements (id) ON DELETE CASCADE,
  local_uri TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  taken_at TEXT NOT NULL
);
CREATE INDEX photos_by_measurement ON photos (measurement_id, taken_at);

CREATE TRIGGER add_to_folder_totals AFTER INSERT ON measurements BEGIN
  UPDATE folders
  SET measurement_count = measurement_count + 1, total_area_mm2 = total_area_mm2 + CAST(NEW.area_m2 * 1e6 AS INTEGER)
  WHERE id = NEW.folder_id;
END;

CREATE TRIGGER subtract_from_folder_totals AFTER DELETE ON measurements BEGIN
  UPDATE folders
  SET measurement_count = measurement_count - 1, total_area_mm2 = total_area_mm2 - CAST(OLD.area_m2 * 1e6 AS INTEGER)
  WHERE id = OLD.folder_id;
END;

CREATE TRIGGER update_folder_totals AFTER UPDATE OF folder_id, area_m2 ON measurements BEGIN
  UPDATE folders
  SET measurement_count = measurement_count - 1, total_area_mm2 = total_area_mm2 - CAST(OLD.area_m2 * 1e6 AS INTEGER)
  WHERE id = OLD.folder_id;
  UPDATE folders
  SET measurement_count = measurement_count + 1, total_area_mm2 = total_area_mm2 + CAST(NEW.area_m2 * 1e6 AS INTEGER)
  WHERE id = NEW.folder_id;
END;
`;
