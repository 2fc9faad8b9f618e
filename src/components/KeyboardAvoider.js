import { KeyboardAvoidingView } from "react-native";

/** Fills its parent, less the keyboard. Android draws edge to edge and does not resize the window, so both pad. */
export function KeyboardAvoider({ children, ...viewProps }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} {...viewProps}>
      {children}
    </KeyboardAvoidingView>
  );
}
