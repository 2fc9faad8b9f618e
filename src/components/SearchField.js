import { TextInput, View } from "react-native";
import { useLocalizer } from "../state/AppContext";
import { COLORS } from "../utils/theme";
import { MAX_FONT_SCALE } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { mergeClassNames } from "./mergeClassNames";

/** `trailing` is an optional control at the field's end. Other props go to TextInput. */
export function SearchField({ label, value, onChangeText, trailing, className, ...inputProps }) {
  const { t } = useLocalizer();
  return (
    <View className={mergeClassNames("flex-row items-center rounded-button bg-control pl-3.5", className)}>
      <Icon name="search" size={18} color={COLORS.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        className="min-h-12 min-w-0 flex-1 px-2 py-0 font-inter text-[1rem] font-semibold text-ink"
        placeholder={label}
        placeholderTextColor={COLORS.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color={COLORS.secondary}
          label={t("common.clearText")}
          onPress={() => onChangeText("")}
        />
      )}
      {trailing}
    </View>
  );
}
