import { Pressable } from "react-native";
import { usePlatform } from "../state/AppContext";
import { mergeClassNames } from "./mergeClassNames";

const FEEDBACK_CLASS_NAMES = {
  scale: "active:scale-[0.97] active:opacity-80",
  highlight: "active:bg-control",
};

/** The base of every control: a button role, press feedback and a haptic. `onPress` is called with no argument. */
export function TapTarget({ onPress, feedback = "scale", role = "button", className, ...pressableProps }) {
  const { haptics } = usePlatform();

  function handlePress() {
    haptics.playTap();
    onPress();
  }

  return (
    <Pressable
      role={role}
      className={mergeClassNames(FEEDBACK_CLASS_NAMES[feedback], className)}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
