import { memoize } from "es-toolkit";
import { AppError } from "../../src/utils/AppError";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeFileSystem } from "../fakes/fakeFileSystem";
import { openSqliteDatabase } from "../fakes/sqliteDatabase";

/**
 * At its write, an "error" rejects once, a "diskFull" rejects that and every later write that needs space, and a "kill"
 * stops the app: neither that call nor any later one settles.
 */
export const FAULT_KINDS = ["error", "diskFull", "kill"];

const waitForever = () => new Promise(() => {});
const takeFirstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);

/** Resolves with a copy of everything that the platform has stored. An open transaction is lost, as in a kill. */
export async function captureStorage({ fileSystem, keyValueStorage, openDatabase }) {
  const { connection } = await openDatabase("hektami.db");
  if (connection.inTransaction) {
    connection.exec("ROLLBACK");
  }
  return { files: [...fileSystem.files], entries: [...keyValueStorage.entries], databaseBytes: connection.serialize() };
}

function createInjector() {
  let fault = null;
  const injector = {
    writeCount: 0,
    isKilled: false,

    /** Resolves when the fault kills the app. `writeIndex` counts from this call. */
    armFault(kind, writeIndex) {
      injector.writeCount = 0;
      return new Promise((resolve) => (fault = { kind, writeIndex, reportKill: resolve }));
    },

    /** `writePartially` leaves what an interrupted call would. A call that frees space has `needsSpace` false. */
    async interceptWrite(write, { writePartially, needsSpace = true, diskFullError } = {}) {
      if (injector.isKilled) {
        return waitForever();
      }
      const index = injector.writeCount++;
      const isFaulty =
        fault?.kind === "diskFull" ? needsSpace && index >= fault.writeIndex : index === fault?.writeIndex;
      if (!isFaulty) {
        return write();
      }
      injector.isKilled = fault.kind === "kill";
      await writePartially?.();
      if (injector.isKilled) {
        fault.reportKill();
        return waitForever();
      }
      throw fault.kind === "error"
        ? new Error(`injected I/O error at write ${index}`)
        : (diskFullError ?? new AppError("disk_full", `injected full disk at write ${index}`));
    },
  };
  return injector;
}

function interceptFileSystem(fileSystem, { interceptWrite }) {
  const writeBytes = (uri, bytes) =>
    interceptWrite(() => fileSystem.writeBytes(uri, bytes), {
      writePartially: () => fileSystem.writeBytes(uri, takeFirstHalf(bytes)),
    });
  return {
    ...fileSystem,
    writeBytes,
    copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, await fileSystem.readBytes(sourceUri)),
    moveFile: (sourceUri, destinationUri) => interceptWrite(() => fileSystem.moveFile(sourceUri, destinationUri)),
    deleteEntry: (uri) => interceptWrite(() => fileSystem.deleteEntry(uri), { needsSpace: false }),
    async openWriter(uri) {
      const writer = await interceptWrite(() => fileSystem.openWriter(uri));
      return {
        writeBytes: (bytes) =>
          interceptWrite(() => writer.writeBytes(bytes), {
            writePartially: () => writer.writeBytes(takeFirstHalf(bytes)),
          }),
        close: () => interceptWrite(() => writer.close()),
      };
    },
  };
}

function interceptDatabase(sqlite, { interceptWrite }) {
  const diskFullError = new Error("database or disk is full");
  return {
    ...sqlite,
    runAsync: (sql, parameters) => interceptWrite(() => sqlite.runAsync(sql, parameters), { diskFullError }),
    execAsync: (sql) =>
      interceptWrite(() => sqlite.execAsync(sql), { diskFullError, needsSpace: !/^(BEGIN|ROLLBACK)/.test(sql) }),
  };
}

/** Returns a test platform over a copy of `storage`, and the `injector` that counts and breaks its writes. */
export function createFaultPlatform(storage) {
  const injector = createInjector();
  const fileSystem = createFakeFileSystem();
  storage.files.forEach(([uri, bytes]) => fileSystem.files.set(uri, bytes));
  const platform = createTestPlatform({
    fileSystem: interceptFileSystem(fileSystem, injector),
    openDatabase: memoize(async () => interceptDatabase(openSqliteDatabase(storage.databaseBytes), injector)),
  });
  const { keyValueStorage } = platform;
  storage.entries.forEach(([key, value]) => keyValueStorage.entries.set(key, value));
  platform.keyValueStorage = {
    ...keyValueStorage,
    setItem: (key, value) => injector.interceptWrite(() => keyValueStorage.setItem(key, value)),
  };
  return { platform, injector };
}
