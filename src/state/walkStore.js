import { createStore } from "zustand";
import { AppError } from "../utils/AppError";
import { measureEdge } from "../utils/geometry/geodesic";
import { createFixFilter } from "../utils/gpsTrack/fixFilter";
import { averageFixes, createGpsTrack } from "../utils/gpsTrack/gpsTrack";

export const CORNER_FIX_COUNT = 5;

const KEEP_AWAKE_TAG = "gpsTrack";
// The user is told of a stretch without accepted fixes that exceeds both of these.
const MIN_GAP_DURATION_MS = 10_000;
const MIN_GAP_LENGTH_M = 15;

const NO_WALK = {
  phase: "idle",
  settledPoints: [],
  recentPoints: [],
  distanceM: 0,
  areaM2: 0,
  lastFix: null,
  bridgedGapM: null,
};

const pickPoint = ({ lat, lng }) => ({ lat, lng });

/**
 * Records a boundary by GPS. `phase` is "idle", "recording", "paused", or "interrupted" once the app has left the
 * foreground or was killed. The track stays here until `finishWalk` adds its corners to the draft.
 * After a loss of signal, recording goes on, because the user may not be looking. `bridgedGapM` is then set until they
 * accept the straight line with `dismissGap` or reject it with `revertToGapStart`.
 * `fixStatus` classifies the newest fix, and `cornerFixes` is an array while a corner is being averaged.
 */
export function createWalkStore({ services, settings, draft, location, showError }) {
  const { device, haptics, keepAwake } = services.platform;
  const classifyFix = createFixFilter();
  let track = null;
  let hasResumed = false;
  let gapStartMs = null;
  let isFinishing = false;
  let isWriteFailing = false;
  let releaseWatch = null;

  const store = createStore(() => ({
    ...NO_WALK,
    fixStatus: null,
    cornerFixes: null,
    initialize: () => loadTrack("interrupted"),
    finishWalk,
    discardWalk,
    // A resumed walk continues with a straight line from its last point.
    startRecording: () => startMeasuring({ phase: "recording", cornerFixes: null }),
    startCorner: () => startMeasuring({ cornerFixes: [] }),
    pauseRecording: () => set({ phase: "paused" }),
    cancelCorner: () => set({ cornerFixes: null }),
    dismissGap: () => set({ bridgedGapM: null }),
    revertToGapStart,
  }));
  const { getState: get, setState: set } = store;

  function extendTrack(fix) {
    if (track) {
      track.addFix(fix);
    } else {
      track = createGpsTrack(fix);
    }
  }

  function describeTrack(lastFix) {
    const { points, distanceM, areaM2 } = track.getPreview();
    const settledPoints = points.length === get().settledPoints.length ? get().settledPoints : [...points];
    return { settledPoints, recentPoints: [points.at(-1), pickPoint(lastFix)], distanceM, areaM2, lastFix };
  }

  function reportGap(fix) {
    const { lastFix } = get();
    if (lastFix && !hasResumed && fix.timestampMs - lastFix.timestampMs > MIN_GAP_DURATION_MS) {
      const { lengthM } = measureEdge(lastFix, fix);
      if (lengthM > MIN_GAP_LENGTH_M) {
        haptics.playError();
        const { bridgedGapM } = get();
        gapStartMs = bridgedGapM === null ? lastFix.timestampMs : gapStartMs;
        set({ bridgedGapM: (bridgedGapM ?? 0) + lengthM });
      }
    }
    hasResumed = false;
  }

  async function saveFix(fix) {
    try {
      await services.walks.appendFix(fix);
      isWriteFailing = false;
    } catch (error) {
      // A full disk fails every second, and is reported once.
      if (!isWriteFailing) {
        showError(error);
      }
      isWriteFailing = true;
    }
  }

  function recordFix(fix) {
    reportGap(fix);
    extendTrack(fix);
    set(describeTrack(fix));
    saveFix(fix);
  }

  function collectCornerFix(fix) {
    const cornerFixes = [...get().cornerFixes, fix];
    const isComplete = cornerFixes.length >= CORNER_FIX_COUNT;
    set({ cornerFixes: isComplete ? null : cornerFixes });
    if (isComplete) {
      const { point, accuracyM } = averageFixes(cornerFixes);
      if (draft.getState().appendVertices([point], { source: "gps", accuracyM })) {
        haptics.playSuccess();
      }
    }
  }

  function handleFix(fix) {
    const fixStatus = classifyFix(fix, settings.getState().gpsAccuracyThresholdM);
    set({ fixStatus });
    if (fixStatus === "accepted" && get().phase === "recording") {
      recordFix(fix);
    } else if (fixStatus === "accepted" && get().cornerFixes) {
      collectCornerFix(fix);
    }
  }

  /** Resolves with false, and leaves the reason in the location store's `access`, without a precise position. */
  async function startMeasuring(changes) {
    const hasAccess = (await location.getState().requestAccess()) === "granted";
    if (hasAccess) {
      hasResumed = true;
      set(changes);
    }
    return hasAccess;
  }

  function discardWalk() {
    track = null;
    set(NO_WALK);
    return services.walks.deleteFixes();
  }

  /** Resolves with true once the corners are in the draft. The walk is kept when it is too short or the draft refuses it. */
  async function finishWalk() {
    if (isFinishing) {
      return false;
    }
    const { kind, appendWalk } = draft.getState();
    const { points = [], accuracyM } = track?.buildOutline({ canClose: kind === "area" }) ?? {};
    if (points.length === 0) {
      throw new AppError("walk_too_short", "the track has not left its first position");
    }
    set({ phase: "paused" });
    isFinishing = true;
    const isAppended = await appendWalk(points, accuracyM).finally(() => (isFinishing = false));
    if (isAppended) {
      // Fixes that were still waiting for their write are not in the draft's transaction.
      await discardWalk().catch(showError);
    }
    return isAppended;
  }

  async function loadTrack(phase) {
    const fixes = await services.walks.listFixes();
    track = null;
    fixes.forEach(extendTrack);
    if (track) {
      set({ phase, ...describeTrack(fixes.at(-1)) });
    }
  }

  /** Pauses, and removes everything that was recorded from the first unanswered gap on. */
  async function revertToGapStart() {
    set({ phase: "paused" });
    await services.walks.deleteFixesAfter(gapStartMs);
    set({ bridgedGapM: null, settledPoints: [] });
    await loadTrack("paused");
  }

  store.subscribe(({ phase, cornerFixes }) => {
    const isMeasuring = phase === "recording" || cornerFixes !== null;
    if (isMeasuring && !releaseWatch) {
      releaseWatch = location.getState().holdWatch();
      keepAwake.activate(KEEP_AWAKE_TAG);
    } else if (!isMeasuring && releaseWatch) {
      releaseWatch();
      releaseWatch = null;
      keepAwake.deactivate(KEEP_AWAKE_TAG);
    }
  });

  location.subscribe(({ fix }, previousState) => fix !== previousState.fix && handleFix(fix));

  device.subscribeToAppState((isForeground) => {
    if (!isForeground) {
      const { phase } = get();
      const stoppedPhase = track ? "interrupted" : "idle";
      set({ phase: phase === "recording" ? stoppedPhase : phase, cornerFixes: null });
    }
  });

  return store;
}
