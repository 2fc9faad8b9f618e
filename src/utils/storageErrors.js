import { AppError } from "./AppError";

// SQLite, POSIX and Foundation report a full disk only in the message text.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Returns an AppError with the code "disk_full" when `error` reports a full disk, and otherwise `error` itself. */
export function convertStorageError(error) {
  if (!(error instanceof AppError) && DISK_FULL_PATTERN.test(error.message)) {
    return new AppError("disk_full", `write failed on a full disk: ${error.message}`, { cause: error });
  }
  return error;
}
