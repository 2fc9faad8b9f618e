import { useStore } from "zustand";
import { createLocalProjection } from "../../src/utils/geometry/localProjection";
import { simulateWalk } from "../simulatedWalk";
import { simulation } from "../simulation";
import { walkPlayback } from "../standIns/location";

const SPEED_FACTORS = [1, 10, 100];
const SQUARE_PATH_M = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 100 },
  { x: 0, y: 100 },
  { x: 0, y: 0 },
];

function startWalk() {
  const { unproject } = createLocalProjection(simulation.getState().position);
  walkPlayback.setState({ fixes: simulateWalk(SQUARE_PATH_M.map(unproject), { seed: 1 }) });
}

/** Walks the simulated position once round a hectare, with drift, jumps and a stop. */
export function WalkPanel() {
  const { fixes, speedFactor } = useStore(walkPlayback);
  return (
    <>
      <label>
        Walk speed
        <select
          value={speedFactor}
          onChange={({ target }) => walkPlayback.setState({ speedFactor: Number(target.value) })}
        >
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor}>{`${factor}×`}</option>
          ))}
        </select>
      </label>
      {fixes.length === 0 ? (
        <button onClick={startWalk}>Walk round 1 ha</button>
      ) : (
        <button onClick={() => walkPlayback.setState({ fixes: [] })}>{`Stop walking (${fixes.length} s left)`}</button>
      )}
    </>
  );
}
