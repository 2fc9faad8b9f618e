import { AppError } from "../../utils/AppError";
import * as edits from "../../utils/draftEdits";
import { updateAnalysis } from "../../utils/geometry/shapeAnalysis";
import { applyHistoryEntry, pushHistoryEntry } from "./draftHistory";

/**
 * Returns the draft store's actions that change the shape. Each is one undo step. One that is refused shows the reason,
 * changes nothing and returns false.
 */
export function createEditActions({ set, get, showError, persistDraft }) {
  function showDraft(draft, otherState) {
    set({ ...draft, analysis: updateAnalysis(get().analysis, get(), draft), ...otherState });
  }

  function commitDraft(draft, otherState) {
    const { editing } = get();
    showDraft(draft, {
      selection: null,
      drag: null,
      editing: editing && { ...editing, isChanged: true },
      ...otherState,
    });
    persistDraft();
  }

  function cancelDrag() {
    const { drag } = get();
    if (drag) {
      set({ ...drag.startDraft, analysis: drag.startAnalysis, drag: null });
    }
  }

  function applyEdit(editDraft, selection = null) {
    cancelDrag();
    const previousDraft = edits.pickDraft(get());
    try {
      const draft = editDraft(previousDraft);
      if (draft !== previousDraft) {
        const undoStack = pushHistoryEntry(get().undoStack, draft, previousDraft);
        commitDraft(draft, { undoStack, redoStack: [], selection });
      }
      return true;
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      showError(error);
      return false;
    }
  }

  function stepHistory(sourceKey, targetKey) {
    cancelDrag();
    const state = get();
    const entry = state[sourceKey].at(-1);
    if (entry) {
      const draft = applyHistoryEntry(state, entry);
      commitDraft(draft, {
        [sourceKey]: state[sourceKey].slice(0, -1),
        [targetKey]: pushHistoryEntry(state[targetKey], draft, edits.pickDraft(state)),
      });
    }
  }

  const appendVertices = (points, options) => applyEdit((draft) => edits.appendVertices(draft, points, options));
  const insertVertex = (vertex, point) => applyEdit((draft) => edits.insertVertex(draft, vertex, point));
  const moveVertex = (vertex, point) => applyEdit((draft) => edits.moveVertex(draft, vertex, point), get().selection);

  return {
    appendVertices,
    insertVertex,
    moveVertex,
    appendVertex: (point) => appendVertices([point]),
    deleteVertex: (vertex) => applyEdit((draft) => edits.deleteVertex(draft, vertex)),
    startHole: () => applyEdit(edits.startHole),
    finishHole: () => applyEdit(edits.finishHole),
    deleteHole: (ringIndex) => applyEdit((draft) => edits.deleteHole(draft, ringIndex)),
    setKind: (kind) => applyEdit((draft) => edits.setKind(draft, kind)),
    clearDraft: () => applyEdit(edits.clearDraft),
    undoEdit: () => stepHistory("undoStack", "redoStack"),
    redoEdit: () => stepHistory("redoStack", "undoStack"),
    selectVertex: (selection) => set({ selection }),
    cancelDrag,

    /** `isInsertion` drags a new vertex out of the edge that ends at `vertex`. */
    startDrag(vertex, isInsertion = false) {
      cancelDrag();
      const state = get();
      set({ drag: { vertex, isInsertion, startDraft: edits.pickDraft(state), startAnalysis: state.analysis } });
    },

    /** Shows one step of the drag, which reaches neither the history nor the database. */
    updateDrag(point, snapKind) {
      const { drag } = get();
      if (drag) {
        showDraft(edits.placeVertex(drag.startDraft, drag.vertex, point, drag.isInsertion), {
          drag: { ...drag, point, snapKind },
        });
      }
    },

    finishDrag() {
      const { drag } = get();
      if (!drag?.point) {
        cancelDrag();
        return true;
      }
      return (drag.isInsertion ? insertVertex : moveVertex)(drag.vertex, drag.point);
    },
  };
}
