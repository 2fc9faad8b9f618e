import { useEffect, useEffectEvent } from "react";
import { usePlatform } from "../state/AppContext";

/** Handles Android's back button while `isEnabled`. The handler that was enabled last takes precedence. */
export function useBackButton(onBack, isEnabled = true) {
  const { device } = usePlatform();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? device.subscribeToBackButton(() => handleBack()) : undefined), [device, isEnabled]);
}
