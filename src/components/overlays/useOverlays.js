import { useMemo } from "react";
import { Keyboard } from "react-native";
import { useStores } from "../../state/AppContext";
import { Dialog } from "./Dialog";
import { OptionSheet } from "./OptionSheet";

/** Returns the functions that show sheets, dialogs and toasts. */
export function useOverlays() {
  const { overlays } = useStores();
  return useMemo(() => {
    const { openOverlay: pushOverlay, showToast, showError, hideToast } = overlays.getState();

    // An open keyboard would cover the new overlay, and an earlier toast its title.
    function openOverlay(Component, props) {
      Keyboard.dismiss();
      hideToast();
      return pushOverlay(Component, props);
    }

    return {
      openOverlay,
      showToast,
      showError,
      /** Takes Dialog's props, and resolves with true when the user confirms. */
      confirmAction: (props) => openOverlay(Dialog, props),
      /** Takes OptionSheet's props, and resolves with the chosen value, or with undefined when it is dismissed. */
      chooseOption: (props) => openOverlay(OptionSheet, props),
    };
  }, [overlays]);
}
