export async function getPendingSettings(database) {
  const row = await database.getFirstAsync("SELECT content FROM pending_settings", []);
  return row ? JSON.parse(row.content) : null;
}

export function setPendingSettings(transaction, settings) {
  return transaction.runAsync("INSERT OR REPLACE INTO pending_settings (id, content) VALUES (1, ?)", [
    JSON.stringify(settings),
  ]);
}

export function deletePendingSettings(transaction) {
  return transaction.runAsync("DELETE FROM pending_settings", []);
}
