export function listWalkFixes(database) {
  return database.getAllAsync(
    "SELECT lat, lng, accuracy_m AS accuracyM, timestamp_ms AS timestampMs FROM walk_fixes ORDER BY id",
    [],
  );
}

export function insertWalkFix(transaction, { lat, lng, accuracyM, timestampMs }) {
  return transaction.runAsync("INSERT INTO walk_fixes (lat, lng, accuracy_m, timestamp_ms) VALUES (?, ?, ?, ?)", [
    lat,
    lng,
    accuracyM,
    timestampMs,
  ]);
}

export function deleteWalkFixes(transaction) {
  return transaction.runAsync("DELETE FROM walk_fixes", []);
}

export function deleteWalkFixesAfter(transaction, timestampMs) {
  return transaction.runAsync("DELETE FROM walk_fixes WHERE timestamp_ms > ?", [timestampMs]);
}
