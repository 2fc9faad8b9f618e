import fc from "fast-check";
import { getRing, pickDraft } from "../../../src/utils/draftEdits";
import { measureShape } from "../../../src/utils/geometry/geodesic";
import { hasSelfIntersection } from "../../../src/utils/geometry/selfIntersection";
import { summarizeAnalysis } from "../../../src/utils/geometry/shapeAnalysis";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

const POND = createSquare(20);

async function startDraft(points = SQUARE_100_M, ...holes) {
  const { stores } = await startTestApp();
  const actions = stores.draft.getState();
  actions.appendVertices(points);
  for (const hole of holes) {
    actions.startHole();
    actions.appendVertices(hole);
    actions.finishHole();
  }
  return {
    ...actions,
    getState: stores.draft.getState,
    getFigures: () => summarizeAnalysis(stores.draft.getState()),
    getErrorCode: () => stores.overlays.getState().toast?.error.code,
  };
}

const createOutlineVertex = (vertexIndex) => ({ ringIndex: 0, vertexIndex });

describe("undo", () => {
  test("restores a deleted vertex at its index", async () => {
    const draft = await startDraft();
    draft.deleteVertex(createOutlineVertex(1));

    draft.undoEdit();

    expect(draft.getState().points).toEqual(SQUARE_100_M);
  });

  test("reverts a whole drag in one step", async () => {
    const draft = await startDraft();
    draft.startDrag(createOutlineVertex(2));
    [60, 70, 80].forEach((offsetM) => draft.updateDrag(offsetPoint(offsetM, offsetM)));
    draft.finishDrag();

    draft.undoEdit();

    expect(draft.getState().points).toEqual(SQUARE_100_M);
  });

  test("keeps the last 100 steps", async () => {
    const draft = await startDraft([]);
    for (let index = 0; index < 105; index += 1) {
      draft.appendVertex(offsetPoint(index, index ** 2));
    }

    for (let index = 0; index < 105; index += 1) {
      draft.undoEdit();
    }

    expect(draft.getState().points).toHaveLength(5);
  });

  test("cannot be redone after a new edit", async () => {
    const draft = await startDraft();
    draft.undoEdit();
    draft.appendVertex(POND[0]);

    draft.redoEdit();

    expect(draft.getState().points).toEqual([POND[0]]);
  });
});

test("ignores a vertex that repeats the last one", async () => {
  const draft = await startDraft();

  draft.appendVertex({ ...SQUARE_100_M[3] });

  expect(draft.getState()).toMatchObject({ points: SQUARE_100_M, undoStack: { length: 1 } });
});

test("updates the area during a drag", async () => {
  const draft = await startDraft();

  draft.startDrag(createOutlineVertex(2));
  draft.updateDrag(offsetPoint(50, 150));

  expect(draft.getFigures().areaM2).toBeCloseTo(15_000, 1);
});

test("measures a line without its closing edge", async () => {
  const draft = await startDraft();

  draft.setKind("line");

  expect(draft.getFigures()).toMatchObject({ areaM2: 0, perimeterM: expect.closeTo(300, 3) });
});

test("weights the accuracy by the number of vertices", async () => {
  const draft = await startDraft([]);

  draft.appendVertices(SQUARE_100_M.slice(0, 3), { source: "gps", accuracyM: 2 });
  draft.appendVertices(SQUARE_100_M.slice(3), { source: "gps", accuracyM: 6 });

  expect(draft.getState()).toMatchObject({ source: "gps", accuracyM: 3 });
});

describe("holes", () => {
  const NOTCHED_OUTLINE = [...SQUARE_100_M.slice(0, 3), offsetPoint(0, 0), SQUARE_100_M[3]];

  test("are subtracted from the area and leave the perimeter alone", async () => {
    const draft = await startDraft(SQUARE_100_M, POND);

    expect(draft.getFigures()).toMatchObject({ areaM2: expect.closeTo(9600, 1), perimeterM: expect.closeTo(400, 3) });
  });

  test.each([
    ["outside the outline", offsetPoint(80, 0), "hole_outside"],
    ["inside another hole", offsetPoint(0, 0), "holes_overlap"],
  ])("refuse a vertex %s", async (_title, point, expectedCode) => {
    const draft = await startDraft(SQUARE_100_M, POND);
    draft.startHole();

    expect(draft.appendVertex(point)).toBe(false);

    expect([draft.getErrorCode(), draft.getState().holes[1]]).toEqual([expectedCode, []]);
  });

  test("cannot be finished with an edge that leaves a concave outline", async () => {
    const hole = createRing([
      [-40, 20],
      [40, 20],
      [0, -40],
    ]);

    const draft = await startDraft(NOTCHED_OUTLINE, hole);

    expect([draft.getErrorCode(), draft.getState().isDrawingHole]).toEqual(["hole_outside", true]);
  });

  test("cannot be finished round another hole", async () => {
    const draft = await startDraft(SQUARE_100_M, POND, createSquare(60));

    expect([draft.getErrorCode(), draft.getState().isDrawingHole]).toEqual(["holes_overlap", true]);
  });

  test("spring back when a vertex is dragged out of the outline", async () => {
    const draft = await startDraft(SQUARE_100_M, POND);

    draft.startDrag({ ringIndex: 1, vertexIndex: 1 });
    draft.updateDrag(offsetPoint(90, 0));
    draft.finishDrag();

    expect([draft.getErrorCode(), draft.getState().holes]).toEqual(["hole_outside", [POND]]);
    expect(draft.getFigures().areaM2).toBeCloseTo(9600, 1);
  });

  test("count as crossing edges when the outline is moved across them", async () => {
    const draft = await startDraft(SQUARE_100_M, POND);

    draft.moveVertex(createOutlineVertex(2), offsetPoint(0, 0));

    expect(draft.getFigures().hasCrossing).toBe(true);
  });

  test("cannot be left wholly outside by an edit of the outline", async () => {
    const draft = await startDraft(SQUARE_100_M, createSquare(10, offsetPoint(35, 35)));

    draft.deleteVertex(createOutlineVertex(2));

    expect([draft.getErrorCode(), draft.getState().points]).toEqual(["hole_outside", SQUARE_100_M]);
  });

  test("are deleted whole with one of their last three vertices", async () => {
    const draft = await startDraft(SQUARE_100_M, POND.slice(0, 3));

    draft.deleteVertex({ ringIndex: 1, vertexIndex: 0 });

    expect(draft.getState().holes).toEqual([]);
  });
});

describe("after any edits", () => {
  const offsetArbitrary = fc.integer({ min: -70, max: 70 });
  const EDIT_NAMES = ["append", "append", "move", "insert", "drag", "delete", "startHole", "finishHole", "other"];
  const editsArbitrary = fc.array(
    fc.record({
      name: fc.constantFrom(...EDIT_NAMES),
      point: fc.tuple(offsetArbitrary, offsetArbitrary).map(([eastM, northM]) => offsetPoint(eastM, northM)),
      selector: fc.nat(999),
    }),
    { maxLength: 40, size: "max" },
  );
  const CIRCLE = createRing(
    Array.from({ length: 24 }, (_, step) => [90 * Math.cos(step / 4), 90 * Math.sin(step / 4)]),
  );

  function performEdit(draft, { name, point, selector }) {
    const ringIndex = selector % (draft.getState().holes.length + 1);
    const ring = getRing(draft.getState(), ringIndex);
    const vertex = { ringIndex, vertexIndex: (selector >> 2) % ring.length };
    const otherEdits = [draft.undoEdit, draft.undoEdit, draft.redoEdit, draft.clearDraft, () => draft.setKind("line")];
    const editsByName = {
      append: () => draft.appendVertex(point),
      move: () => draft.moveVertex(vertex, point),
      insert: () => draft.insertVertex(vertex, point),
      delete: () => draft.deleteVertex(vertex),
      drag() {
        draft.startDrag(vertex, selector > 500);
        draft.updateDrag(offsetPoint(5, 5, point));
        draft.updateDrag(point);
        draft.finishDrag();
      },
      startHole: draft.startHole,
      finishHole: draft.finishHole,
      other: otherEdits[selector % otherEdits.length],
    };
    editsByName[ring.length === 0 ? "append" : name]();
  }

  async function assertProperty(checkEdits) {
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const draft = await startDraft([]);
      const measurement = { id: "id", name: "Field", color: "amber", updatedAt: "", kind: "area", accuracyM: null };
      await draft.startEditing({ ...measurement, source: "drawn", points: CIRCLE, holes: [POND] });
      checkEdits(draft, edits);
    });
    await fc.assert(property, { seed: 20270110, numRuns: 60 });
  }

  test("undo restores the shape, and redo the edited shape", () =>
    assertProperty((draft, edits) => {
      const originalDraft = pickDraft(draft.getState());
      edits.forEach((edit) => performEdit(draft, edit));
      const editedDraft = pickDraft(draft.getState());
      const { undoStack } = draft.getState();

      undoStack.forEach(() => draft.undoEdit());
      expect(pickDraft(draft.getState())).toEqual(originalDraft);
      undoStack.forEach(() => draft.redoEdit());
      expect(pickDraft(draft.getState())).toEqual(editedDraft);
    }));

  test("the incremental figures equal those measured from scratch", () =>
    assertProperty((draft, edits) => {
      for (const edit of edits) {
        performEdit(draft, edit);

        const { areaM2, perimeterM } = measureShape(draft.getState());
        expect(draft.getFigures()).toMatchObject({
          areaM2: expect.closeTo(areaM2, 3),
          perimeterM: expect.closeTo(perimeterM, 6),
          hasCrossing: hasSelfIntersection(draft.getState()),
        });
      }
    }));
});
