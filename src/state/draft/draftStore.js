import { debounce, noop, pick } from "es-toolkit";
import { createStore } from "zustand";
import { EMPTY_DRAFT, pickDraft } from "../../utils/draftEdits";
import { countVertices } from "../../utils/geometry/ring";
import { analyzeShape, EMPTY_ANALYSIS, summarizeAnalysis } from "../../utils/geometry/shapeAnalysis";
import { createEditActions } from "./editActions";

const MAX_SMALL_DRAFT_VERTEX_COUNT = 5000;
// A small draft is written after every edit. Serializing a large one would stall the next edit.
const LARGE_DRAFT_WRITE_DELAY_MS = 3000;

/** A session is a draft with its analysis and history. `editing` names the saved measurement that it came from. */
const EMPTY_SESSION = { ...EMPTY_DRAFT, analysis: EMPTY_ANALYSIS, editing: null, undoStack: [], redoStack: [] };

function isLarge(draft) {
  return countVertices(draft) > MAX_SMALL_DRAFT_VERTEX_COUNT;
}

/** Leaves out a drag in progress. */
function pickSession(state) {
  const session = pick(state, Object.keys(EMPTY_SESSION));
  return state.drag ? { ...session, ...state.drag.startDraft, analysis: state.drag.startAnalysis } : session;
}

const getSlot = ({ editing }) => (editing ? "edit" : "drawing");

function createDraftRecord(state) {
  const session = pickSession(state);
  return { ...pickDraft(session), ...pick(session, ["analysis", "editing"]) };
}

function createShapeInput(state) {
  const session = pickSession(state);
  const shape = pick(session, ["kind", "points", "holes", "source", "accuracyM"]);
  // Measuring a large shape again would block the UI, and its incremental figures differ only by rounding.
  return isLarge(session) ? { ...shape, figures: pick(summarizeAnalysis(session), ["areaM2", "perimeterM"]) } : shape;
}

/**
 * Holds the shape on the Map screen. While a saved measurement is edited, the unsaved drawing waits in
 * `suspendedSession`. The database has one slot for each.
 */
export function createDraftStore({ services, showError }) {
  const { drafts, library, platform } = services;

  return createStore((set, get) => {
    let hasUnwrittenChanges = false;
    let pendingWrite = Promise.resolve();

    /** Resolves once every change so far is in the database. A failed write is shown, and the next one repairs it. */
    function flushDraft() {
      flushDraftLater.cancel();
      if (hasUnwrittenChanges) {
        hasUnwrittenChanges = false;
        pendingWrite = drafts.writeDraft(getSlot(get()), createDraftRecord(get())).catch((error) => {
          hasUnwrittenChanges = true;
          showError(error);
        });
      }
      return pendingWrite;
    }

    const flushDraftLater = debounce(flushDraft, LARGE_DRAFT_WRITE_DELAY_MS);

    function persistDraft() {
      hasUnwrittenChanges = true;
      if (isLarge(get())) {
        flushDraftLater();
      } else {
        flushDraft();
      }
    }

    function showSession(session, suspendedSession = null) {
      set({ ...EMPTY_SESSION, ...session, suspendedSession, selection: null, drag: null });
    }

    /** Returns to the unsaved drawing. */
    async function stopEditing() {
      if (get().editing) {
        showSession(get().suspendedSession);
        await drafts.deleteDraft("edit").catch(showError);
      }
    }

    /** Resolves with `updatedAt` of the stored measurement whose edit has changes, or with undefined. */
    async function readEditedVersion() {
      const { editing } = get();
      return editing?.isChanged ? (await library.getMeasurement(editing.measurementId))?.updatedAt : undefined;
    }

    const unpersistedEdits = createEditActions({ set, get, showError, persistDraft: noop });

    return {
      ...EMPTY_SESSION,
      suspendedSession: null,
      selection: null,
      drag: null,
      ...createEditActions({ set, get, showError, persistDraft }),
      flushDraft,
      stopEditing,

      async initialize() {
        platform.device.subscribeToAppState(flushDraft);
        const [drawing, edit] = await Promise.all([drafts.readDraft("drawing"), drafts.readDraft("edit")]);
        if (edit?.editing) {
          showSession(edit, drawing);
        } else {
          showSession(drawing);
        }
      },

      readEditedVersion,

      /** Ends an edit after a restore, unless it has changes and `readEditedVersion` still gives `previousVersion`. */
      async reload(previousVersion) {
        if (!get().editing?.isChanged || (await readEditedVersion()) !== previousVersion) {
          await stopEditing();
        }
      },

      /** Replaces any other edit. Nothing is written before the first change, because there is nothing to lose. */
      async startEditing(measurement, taskOptions) {
        const { id, name, color, kind, points, holes, source, accuracyM, areaM2, perimeterM } = measurement;
        const gpsVertexCount = accuracyM === null ? 0 : points.length;
        const draft = { ...EMPTY_DRAFT, kind, points, holes, source, accuracyM, gpsVertexCount };
        const analysis = await analyzeShape({ ...draft, figures: { areaM2, perimeterM } }, taskOptions);
        await stopEditing();
        await flushDraft();
        const editing = { measurementId: id, name, color, isChanged: false };
        showSession({ ...draft, analysis, editing }, pickSession(get()));
      },

      setEditedAttributes(measurementId, { name, color }) {
        const { editing } = get();
        if (editing?.measurementId === measurementId) {
          set({ editing: { ...editing, name, color } });
        }
      },

      /** Moves a walk's corners into the draft. Resolves with false, and shows why, when the edit or its write fails. */
      async appendWalk(points, accuracyM) {
        if (!unpersistedEdits.appendVertices(points, { source: "gps", accuracyM })) {
          return false;
        }
        try {
          await drafts.writeWalkedDraft(getSlot(get()), createDraftRecord(get()));
          return true;
        } catch (error) {
          unpersistedEdits.undoEdit();
          set({ redoStack: [] });
          showError(error);
          return false;
        }
      },

      /** Saves the shape as a new measurement with `details` such as its name, and resolves with that measurement. */
      async saveAsNew(details) {
        const state = get();
        // A delayed write must not follow the transaction that deletes the draft.
        flushDraft();
        const measurement = await drafts.saveAsMeasurement(getSlot(state), { ...createShapeInput(state), ...details });
        showSession(state.editing ? state.suspendedSession : { kind: state.kind });
        return measurement;
      },

      /** Updates the edited measurement. Rejects with "measurement_not_found", keeping the edit, when it was deleted. */
      async saveEdit() {
        const { editing, suspendedSession } = get();
        if (editing.isChanged) {
          flushDraft();
          await drafts.saveEdit(editing.measurementId, createShapeInput(get()));
        }
        showSession(suspendedSession);
      },
    };
  });
}
