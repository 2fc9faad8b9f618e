import { isEqual } from "es-toolkit";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoider } from "../../components/KeyboardAvoider";
import { StatusBarScrim } from "../../components/map/StatusBarScrim";
import { TopBar } from "../../components/TopBar";
import { TranslucentPanel } from "../../components/TranslucentPanel";
import { UnitChip } from "../../components/units/UnitChip";
import { findCellAt } from "../../utils/geometry/split/cellLookup";
import { SHADOWS } from "../../utils/theme";
import { isShapeError, ShapeErrorNotice } from "./SplitErrorNotice";
import { SplitMap } from "./SplitMap";
import { SplitPanel } from "./SplitPanel";
import { useSplitForm } from "./useSplitForm";
import { useSplitPreview } from "./useSplitPreview";
import { useSplitSaving } from "./useSplitSaving";

const PANEL_MARGIN = 10;

// Below this height, on a small phone or above the keyboard, the panel shows the fields or the list but not both.
const MIN_REGULAR_HEIGHT = 700;

// Below this height, above a small phone's keyboard, the choice between grid and shares gives way to the fields.
const MIN_KIND_CONTROL_HEIGHT = 400;

/** Keeps one object for as long as the shape is the same, since results are cached by its identity. */
function useStableShape({ color, points, holes }) {
  const [shape, setShape] = useState({ kind: "area", color, points, holes });
  if (shape.points !== points && !isEqual([shape.points, shape.holes], [points, holes])) {
    setShape({ kind: "area", color, points, holes });
  }
  return shape;
}

/** `status` is the result of `splits.getSplitStatus`. */
export function SplitEditor({ measurement, status, initialSelectedIndex, opensList }) {
  const insets = useSafeAreaInsets();
  const shape = useStableShape(measurement);
  const formState = useSplitForm(measurement, status.lastSettings);
  const preview = useSplitPreview(shape, formState.settings, status);
  const saving = useSplitSaving(measurement, { savedSplit: status.split, isEdited: formState.isEdited });
  const { split, error } = preview;

  const [screenHeight, setScreenHeight] = useState(MIN_REGULAR_HEIGHT);
  const [availableHeight, setAvailableHeight] = useState(MIN_REGULAR_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(0);
  const keyboardHeight = Math.max(0, screenHeight - availableHeight);
  const bottomMargin = keyboardHeight > insets.bottom ? PANEL_MARGIN : Math.max(insets.bottom, PANEL_MARGIN);

  // A selection belongs to one result, and ends with it.
  const [selection, setSelection] = useState({ split: status.split, index: initialSelectedIndex });
  const selectedIndex = split && selection.split === split ? selection.index : null;
  const [isListExpanded, setIsListExpanded] = useState(opensList || initialSelectedIndex !== null);
  const selectCell = (index) => setSelection({ split, index: index === selectedIndex ? null : index });

  function handleMapPress(point) {
    Keyboard.dismiss();
    const cell = split && findCellAt(split.cells, point);
    selectCell(cell?.index ?? null);
    if (cell && screenHeight < MIN_REGULAR_HEIGHT) {
      setIsListExpanded(true);
    }
  }

  // A screen below another one can report an empty layout.
  const trackHeight =
    (setHeight) =>
    ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setHeight(Math.round(layout.height));

  return (
    <View testID="split-screen" className="flex-1" onLayout={trackHeight(setScreenHeight)}>
      <SplitMap
        shape={shape}
        split={split}
        selectedIndex={selectedIndex}
        screenHeight={screenHeight}
        coveredHeight={keyboardHeight + bottomMargin + panelHeight}
        onPress={handleMapPress}
      />
      <StatusBarScrim />
      <TopBar isFloating>
        <View className="rounded-full bg-white/95 px-1" style={SHADOWS.floating}>
          <UnitChip areaM2={measurement.areaM2} />
        </View>
      </TopBar>
      <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <KeyboardAvoider pointerEvents="box-none">
          <View
            testID="split-panel-area"
            pointerEvents="box-none"
            className="flex-1 justify-end"
            style={{ paddingTop: insets.top, paddingHorizontal: PANEL_MARGIN, paddingBottom: bottomMargin }}
            onLayout={trackHeight(setAvailableHeight)}
          >
            <TranslucentPanel className="gap-2.5 p-3" onLayout={trackHeight(setPanelHeight)}>
              {isShapeError(error) ? (
                <ShapeErrorNotice error={error} measurementId={measurement.id} />
              ) : (
                <SplitPanel
                  measurement={measurement}
                  shape={shape}
                  formState={formState}
                  preview={preview}
                  saving={saving}
                  selectedIndex={selectedIndex}
                  isCompact={availableHeight < MIN_REGULAR_HEIGHT}
                  showsKindControl={availableHeight >= MIN_KIND_CONTROL_HEIGHT}
                  isListExpanded={isListExpanded && split !== null}
                  onListExpandedChange={setIsListExpanded}
                  onSelect={selectCell}
                />
              )}
            </TranslucentPanel>
          </View>
        </KeyboardAvoider>
      </View>
    </View>
  );
}
