/** Returns every layer, from the bottom of the stack to its top. */
export async function listMapLayers(database) {
  const rows = await database.getAllAsync(
    `SELECT id, name, kind, url, wms_layer AS wmsLayer, attribution, opacity, stack_order AS "order", enabled,
       updated_at AS updatedAt
     FROM map_layers ORDER BY stack_order, id`,
    [],
  );
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

/** Inserts the whole record, or overwrites the one with its id. */
export function upsertMapLayer(transaction, layer) {
  const { id, name, kind, url, wmsLayer, attribution, opacity, order, enabled, updatedAt } = layer;
  return transaction.runAsync(
    `INSERT OR REPLACE INTO map_layers
       (id, name, kind, url, wms_layer, attribution, opacity, stack_order, enabled, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, kind, url, wmsLayer, attribution, opacity, order, enabled, updatedAt],
  );
}

export function deleteMapLayer(transaction, id) {
  return transaction.runAsync("DELETE FROM map_layers WHERE id = ?", [id]);
}

export function deleteAllMapLayers(transaction) {
  return transaction.runAsync("DELETE FROM map_layers", []);
}
