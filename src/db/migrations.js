import { DRAFT_TABLES } from "./schema/draftTables";
import { GRID_TABLES } from "./schema/gridTables";
import { LIBRARY_TABLES } from "./schema/libraryTables";
import { RESTORE_TABLES } from "./schema/restoreTables";
import { TILE_TABLES } from "./schema/tileTables";
import { WALK_TABLES } from "./schema/walkTables";

/** The SQL at index N takes `PRAGMA user_version` from N to N + 1. A released migration never changes. */
export const MIGRATIONS = [LIBRARY_TABLES + GRID_TABLES + TILE_TABLES + DRAFT_TABLES + WALK_TABLES + RESTORE_TABLES];
