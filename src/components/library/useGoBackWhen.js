import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Leaves a screen whose record no longer exists, whichever screen deleted it. */
export function useGoBackWhen(isRecordMissing) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isRecordMissing && isFocused) {
      navigation.goBack();
    }
  }, [isRecordMissing, isFocused, navigation]);
}
