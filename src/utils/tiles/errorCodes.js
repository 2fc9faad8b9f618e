import { AppError } from "../AppError";

/** Returns the key of a failure's text under `errors`. A native error has a code of its own, which has no text. */
export function getErrorCode(error) {
  return error instanceof AppError ? error.code : "unexpected";
}
