import { AppError } from "../../AppError";

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError("file_too_large", `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`);
  }
}
