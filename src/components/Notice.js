import { View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { TONES } from "./tones";

/** An inline message. `action` is an optional `{ label, onPress }`. */
export function Notice({ message, tone = "info", icon = TONES[tone].icon, action, className }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={mergeClassNames("flex-row gap-2 rounded-button px-3 py-2.5", className)}
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={20} color={color} />
      <View className="shrink items-start">
        <AppText variant="label" style={{ color }}>
          {message}
        </AppText>
        {action && <Button variant="plain" className="-mb-2 px-0" {...action} />}
      </View>
    </View>
  );
}
