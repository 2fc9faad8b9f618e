import { pickBy } from "es-toolkit";
import * as v from "valibot";
import { AppError } from "../AppError";
import {
  folderRecordSchema,
  measurementRecordSchema,
  photoRecordSchema,
  projectRecordSchema,
  timestampSchema,
} from "../schemas/librarySchemas";
import { settingsSchema } from "../schemas/settingsSchema";
import { splitRecordSchema } from "../schemas/splitSchema";
import { mapLayerSchema, offlineRegionSchema } from "../schemas/tileSchemas";

export const FORMAT_NAME = "hektami-backup";
export const FORMAT_VERSION = 1;
export const DATA_FILE_NAME = "data.json";

/** The largest entry, unpacked. data.json has to fit in one JavaScript string. */
export const MAX_ENTRY_BYTES = 200e6;

/** The lists of data.json, each after the list that it refers to. */
const COLLECTIONS = {
  projects: { schema: projectRecordSchema },
  folders: { schema: folderRecordSchema, parent: { name: "projects", field: "projectId" } },
  measurements: { schema: measurementRecordSchema, parent: { name: "folders", field: "folderId" } },
  photos: {
    schema: photoRecordSchema,
    parent: { name: "measurements", field: "measurementId" },
    uniqueFields: ["id", "localUri"],
  },
  splits: {
    schema: splitRecordSchema,
    parent: { name: "measurements", field: "measurementId" },
    uniqueFields: ["measurementId"],
  },
  mapLayers: { schema: mapLayerSchema },
  offlineRegions: { schema: offlineRegionSchema },
};

const headerSchema = v.object({
  appVersion: v.string(),
  createdAt: timestampSchema,
  settings: v.record(v.string(), v.unknown()),
});

const createInvalidRecordError = (path, reason) => new AppError("backup_invalid_record", `${path}: ${reason}`);

function parseRecord(schema, record, path) {
  const { success, output, issues } = v.safeParse(schema, record, { abortEarly: true });
  if (!success) {
    throw createInvalidRecordError(`${path}.${v.getDotPath(issues[0]) ?? ""}`, issues[0].message);
  }
  return output;
}

/** Keeps the valid values of known settings, so that nothing else in a file, such as Premium, reaches a store. */
export function pickValidSettings(settings) {
  const { entries } = settingsSchema;
  return pickBy(settings, (value, key) => Object.hasOwn(entries, key) && v.is(entries[key], value));
}

/** Returns the content of data.json, once it is known to be a backup in a format that this release reads. */
export function parseDataFile(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (cause) {
    throw new AppError("backup_damaged", `${DATA_FILE_NAME} is not JSON: ${cause.message}`, { cause });
  }
  if (document?.format !== FORMAT_NAME) {
    throw new AppError("backup_foreign", `format must be "${FORMAT_NAME}", received ${document?.format}`);
  }
  if (document.version !== FORMAT_VERSION) {
    throw new AppError("backup_unknown_version", `version must be ${FORMAT_VERSION}, received ${document.version}`);
  }
  return document;
}

async function validateCollection(name, records, validatedData, passCheckpoint) {
  const { schema, parent, uniqueFields = ["id"] } = COLLECTIONS[name];
  if (!Array.isArray(records)) {
    throw createInvalidRecordError(name, "expected an array");
  }
  const parentIds = parent && new Set(validatedData[parent.name].map(({ id }) => id));
  const seenKeys = new Set();
  const validRecords = [];
  for (const [index, input] of records.entries()) {
    const path = `${name}[${index}]`;
    const record = parseRecord(schema, input, path);
    if (parent && !parentIds.has(record[parent.field])) {
      throw createInvalidRecordError(path, `${parent.field} ${record[parent.field]} is not in ${parent.name}`);
    }
    for (const field of uniqueFields) {
      if (seenKeys.has(record[field])) {
        throw createInvalidRecordError(path, `${field} ${record[field]} is a duplicate`);
      }
      seenKeys.add(record[field]);
    }
    validRecords.push(record);
    await passCheckpoint();
  }
  return validRecords;
}

/** Resolves with the header and records of `document`, or rejects with "backup_invalid_record". */
export async function validateBackupData(document, passCheckpoint) {
  const header = parseRecord(headerSchema, document, DATA_FILE_NAME);
  const data = { ...header, settings: pickValidSettings(header.settings) };
  for (const name of Object.keys(COLLECTIONS)) {
    data[name] = await validateCollection(name, document[name], data, passCheckpoint);
  }
  return data;
}

/** Returns the counts that the Backup screen shows, in the form of `countLibraryContents`. */
export function countBackupContents(data) {
  return {
    projectCount: data.projects.length,
    folderCount: data.folders.length,
    measurementCount: data.measurements.length,
    photoCount: data.photos.length,
    layerCount: data.mapLayers.length,
    regionCount: data.offlineRegions.length,
  };
}
