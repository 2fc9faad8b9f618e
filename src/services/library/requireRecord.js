import { AppError } from "../../utils/AppError";

const ERROR_CODES = { project: "project_not_found", folder: "folder_not_found", measurement: "measurement_not_found" };

/** Returns `record`, or throws when a lookup found none. `entityName` is "project", "folder" or "measurement". */
export function requireRecord(record, entityName, id) {
  if (!record) {
    throw new AppError(ERROR_CODES[entityName], `no ${entityName} has the id ${id}`);
  }
  return record;
}
