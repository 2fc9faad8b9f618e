import { useStore } from "zustand";
import { simulation } from "../simulation";
import { StorePanel } from "./StorePanel";
import { WalkPanel } from "./WalkPanel";

const BOOLEAN_OPTIONS = [true, false];
const CONTROLS = [
  { name: "isOnline", label: "Online", options: BOOLEAN_OPTIONS },
  { name: "locationPermission", label: "Location permission", options: ["granted", "coarse", "denied"] },
  { name: "areLocationServicesEnabled", label: "Location services", options: BOOLEAN_OPTIONS },
  { name: "gpsSignal", label: "GPS signal", options: ["good", "weak", "none"] },
  { name: "cameraPermission", label: "Camera permission", options: ["granted", "denied"] },
  { name: "isStoreReachable", label: "Store reachable", options: BOOLEAN_OPTIONS },
  { name: "purchaseOutcome", label: "Purchase outcome", options: ["succeed", "cancel", "pending", "fail", "timeout"] },
  { name: "isDiskFull", label: "Disk full", options: BOOLEAN_OPTIONS },
  { name: "textScale", label: "Text size", options: [1, 1.3] },
];

function SimulationSelect({ name, label, options }) {
  const value = useStore(simulation, (state) => state[name]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={({ target }) => simulation.setState({ [name]: options[target.selectedIndex] })}
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** Sets what the stand-ins simulate. `app` is `window.preview`. */
export function DevPanel({ app }) {
  const { lat, lng } = useStore(simulation, (state) => state.position);
  const moveToMapCenter = () => simulation.setState({ position: app.stores.mapView.getState().camera.center });
  return (
    <aside className="dev-panel">
      <h2>Simulation</h2>
      {CONTROLS.map((control) => (
        <SimulationSelect key={control.name} {...control} />
      ))}
      <p>{`Position: ${lat.toFixed(5)}, ${lng.toFixed(5)}`}</p>
      <button onClick={moveToMapCenter}>Move the position to the middle of the map</button>
      <WalkPanel app={app} />
      <StorePanel app={app} />
      <button onClick={app.loadSampleData}>Load sample data</button>
    </aside>
  );
}
