import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "../../state/AppContext";

/** For the first screen: returns the user to the measurement whose photo arrived after Android restarted the app. */
export function useRecoveredPhotoRedirect() {
  const navigation = useNavigation();
  const { library } = useStores();
  const measurementId = useStore(library, (state) => state.recoveredMeasurementId);

  useEffect(() => {
    if (measurementId) {
      library.getState().clearRecoveredMeasurement();
      navigation.navigate("Detail", { measurementId });
    }
  }, [library, measurementId, navigation]);
}
