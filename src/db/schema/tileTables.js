// A tile's `path` is "<sourceId>/<z>/<x>/<y>". The viewed cache is every tile whose region_count is 0. The triggers keep
// the counts and sizes right through cascading deletes, so that no lookup or eviction has to scan a table.
export const TILE_TABLES = `
CREATE TABLE map_layers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  url TEXT NOT NULL,
  wms_layer TEXT,
  attribution TEXT NOT NULL,
  opacity REAL NOT NULL,
  stack_order INTEGER NOT NULL,
  enabled INTEGER NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE offline_regions (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  source_json TEXT NOT NULL,
  center_lat REAL NOT NULL,
  center_lng REAL NOT NULL,
  radius_km REAL NOT NULL,
  min_zoom INTEGER NOT NULL,
  max_zoom INTEGER NOT NULL,
  tile_count INTEGER NOT NULL,
  stored_tile_count INTEGER NOT NULL DEFAULT 0,
  byte_count INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL,
  error_code TEXT,
  created_at TEXT NOT NULL
);

CREATE TABLE tiles (
  path TEXT PRIMARY KEY,
  byte_count INTEGER NOT NULL,
  derived_from_zoom INTEGER,
  last_used_ms INTEGER NOT NULL,
  region_count INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;
CREATE INDEX cached_tiles_by_last_use ON tiles (last_used_ms) WHERE region_count = 0;

CREATE TABLE region_tiles (
  region_id TEXT NOT NULL REFERENCES offline_regions (id) ON DELETE CASCADE,
  path TEXT NOT NULL,
  PRIMARY KEY (region_id, path)
) WITHOUT ROWID;

CREATE TABLE tile_cache (byte_count INTEGER NOT NULL);
INSERT INTO tile_cache VALUES (0);

CREATE TRIGGER tile_inserted AFTER INSERT ON tiles WHEN NEW.region_count = 0 BEGIN
  UPDATE tile_cache SET byte_count = byte_count + NEW.byte_count;
END;
CREATE TRIGGER tile_updated AFTER UPDATE OF byte_count, region_count ON tiles BEGIN
  UPDATE tile_cache SET byte_count =
    byte_count + NEW.byte_count * (NEW.region_count = 0) - OLD.byte_count * (OLD.region_count = 0);
END;
CREATE TRIGGER tile_deleted AFTER DELETE ON tiles WHEN OLD.region_count = 0 BEGIN
  UPDATE tile_cache SET byte_count = byte_count - OLD.byte_count;
END;
CREATE TRIGGER region_tile_inserted AFTER INSERT ON region_tiles BEGIN
  UPDATE tiles SET region_count = region_count + 1 WHERE path = NEW.path;
  UPDATE offline_regions
  SET stored_tile_count = stored_tile_count + 1,
    byte_count = byte_count + (SELECT byte_count FROM tiles WHERE path = NEW.path)
  WHERE id = NEW.region_id;
END;
CREATE TRIGGER region_tile_deleted AFTER DELETE ON region_tiles BEGIN
  UPDATE tiles SET region_count = region_count - 1 WHERE path = OLD.path;
END;
`;
