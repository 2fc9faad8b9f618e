import { AppError } from "../../utils/AppError";

// Left for zip headers, the draft and the settings.
const RESERVED_BYTES = 2e6;

/** Rejects with "not_enough_space" unless `byteCount` more bytes fit on the disk. */
export async function requireFreeSpace(fileSystem, byteCount) {
  const freeBytes = await fileSystem.getFreeBytes();
  const missingBytes = byteCount + RESERVED_BYTES - freeBytes;
  if (missingBytes > 0) {
    throw new AppError("not_enough_space", `${byteCount} bytes do not fit in ${freeBytes} free bytes`, {
      details: { megabytes: Math.ceil(missingBytes / 1e6) },
    });
  }
}
