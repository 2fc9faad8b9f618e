import { useRef, useState } from "react";
import { Pressable, TextInput, View } from "react-native";
import { useLocalizer } from "../state/AppContext";
import { COLORS } from "../utils/theme";
import { AppText, MAX_FONT_SCALE } from "./AppText";
import { mergeClassNames } from "./mergeClassNames";

const COUNTER_THRESHOLD_RATIO = 0.8;

function CharacterCounter({ value, characterLimit }) {
  const { t } = useLocalizer();
  const { length } = value.trim();
  if (length < characterLimit * COUNTER_THRESHOLD_RATIO) {
    return null;
  }
  return (
    <AppText variant="caption" isTabular className={length > characterLimit ? "text-danger" : ""}>
      {t("common.characterCount", { length, maxLength: characterLimit })}
    </AppText>
  );
}

/**
 * A labelled input with its `error` or `hint` below. `suffix` is a unit. `characterLimit` shows a counter near the
 * limit and never cuts the text. Other props go to TextInput; a number field passes `inputMode="decimal"`.
 */
export function TextField({ label, error, hint, suffix, characterLimit, className, onFocus, onBlur, ...inputProps }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View className={mergeClassNames("gap-1", className)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className={mergeClassNames(
          "rounded-button border-2 border-card bg-card px-3 py-1.5",
          isFocused && "border-accent",
          error && "border-danger",
        )}
        onPress={() => inputRef.current.focus()}
      >
        <View className="flex-row justify-between gap-2">
          <AppText variant="caption" className="shrink">
            {label}
          </AppText>
          {characterLimit && <CharacterCounter value={inputProps.value} characterLimit={characterLimit} />}
        </View>
        <View className="flex-row items-center gap-1">
          <TextInput
            ref={inputRef}
            aria-label={label}
            className={mergeClassNames(
              "min-w-0 flex-1 px-0 py-0.5 font-inter text-[1.0625rem] font-semibold text-ink",
              inputProps.multiline && "min-h-20 font-medium",
            )}
            style={{ textAlignVertical: "top" }}
            placeholderTextColor={COLORS.secondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={handleFocus}
            onBlur={handleBlur}
            {...inputProps}
          />
          {suffix && (
            <AppText variant="label" className="text-secondary">
              {suffix}
            </AppText>
          )}
        </View>
      </Pressable>
      {(error || hint) && (
        <AppText variant="caption" aria-live="polite" className={error ? "px-1 text-danger-strong" : "px-1"}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
}
