import { AppError } from "../../utils/AppError";

/** Returns `record`, or throws when a lookup found none. `entityName` is "project", "folder" or "measurement". */
export function requireRecord(record, entityName, id) {
  if (!record) {
    throw new AppError(`${entityName}_not_found`, `no ${entityName} has the id ${id}`);
  }
  return record;
}
