export async function getDraftContent(database, slot) {
  const row = await database.getFirstAsync("SELECT content FROM drafts WHERE slot = ?", [slot]);
  return row?.content ?? null;
}

export function setDraftContent(transaction, slot, content) {
  return transaction.runAsync("INSERT OR REPLACE INTO drafts (slot, content) VALUES (?, ?)", [slot, content]);
}

export function deleteDraftContent(transaction, slot) {
  return transaction.runAsync("DELETE FROM drafts WHERE slot = ?", [slot]);
}
