import { View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";

/** A heading above related content. `action` is an optional `{ label, onPress }` at the heading's end. */
export function Section({ title, action, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2 pl-1">
        <AppText role="heading" variant="label" className="shrink text-secondary">
          {title}
        </AppText>
        {action && <Button variant="plain" className="-my-3 shrink" {...action} />}
      </View>
      {children}
    </View>
  );
}
