import { AppError } from "./AppError";

// SQLite, POSIX and Foundation report these conditions only in the message text.
const MESSAGE_PATTERNS = {
  disk_full: /disk is full|ENOSPC|no space left|enough space|out of space/i,
  database_unreadable: /disk image is malformed/,
};

/** Returns an AppError when `error` reports a full disk or a corrupt database, and otherwise `error` itself. */
export function convertStorageError(error) {
  const code = Object.keys(MESSAGE_PATTERNS).find((name) => MESSAGE_PATTERNS[name].test(error.message));
  return code && !(error instanceof AppError) ? new AppError(code, error.message, { cause: error }) : error;
}
