import { View } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useLocalizer } from "../../../state/AppContext";
import { canFinishHole, canSaveDraft } from "../../../utils/draftEdits";
import { COLORS } from "../../../utils/theme";
import { useDraft, useDraftActions, useSettledDraft } from "../useDraft";
import { WalkControls } from "../walk/WalkControls";

/** Center and Walk have a main button of their own, so they leave Redo, and on a narrow phone Clear, to the More sheet. */
export function ActionRow({ mode, isNarrow, commands, shapeActions }) {
  const { t } = useLocalizer();
  const { undoEdit, redoEdit, finishHole } = useDraftActions();
  const { canUndo, canRedo } = useDraft((state) => ({
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0,
  }));
  const { isEmpty, isDrawingHole, canComplete } = useSettledDraft((draft) => ({
    isEmpty: draft.points.length === 0,
    isDrawingHole: draft.isDrawingHole,
    canComplete: canSaveDraft(draft) || canFinishHole(draft),
  }));

  const createButton = (props) => <IconButton variant="square" color={COLORS.ink} {...props} />;
  const undoButton = createButton({
    icon: "arrow-undo",
    label: t("map.undo"),
    isDisabled: !canUndo,
    onPress: undoEdit,
  });
  const clearButton = isDrawingHole
    ? createButton({ icon: "close", label: t("map.exclusions.cancel"), onPress: shapeActions.cancelHole })
    : createButton({
        icon: "trash-outline",
        color: COLORS.danger,
        label: t("map.clear.label"),
        isDisabled: isEmpty,
        onPress: shapeActions.clearShape,
      });
  const completeProps = {
    label: isDrawingHole ? t("common.done") : t("common.save"),
    isDisabled: !canComplete,
    isBusy: shapeActions.isSaving,
    onPress: isDrawingHole ? finishHole : shapeActions.saveShape,
  };

  if (mode === "tap") {
    return (
      <View className="flex-row gap-2">
        {undoButton}
        {createButton({ icon: "arrow-redo", label: t("map.redo"), isDisabled: !canRedo, onPress: redoEdit })}
        {clearButton}
        <Button icon={isNarrow ? undefined : "checkmark"} className="flex-1 px-2" {...completeProps} />
      </View>
    );
  }

  const leading = (
    <>
      {undoButton}
      {!isNarrow && clearButton}
    </>
  );
  // A longer word would take the main button's room.
  const trailing =
    isNarrow || completeProps.label.length > 6 ? (
      <IconButton variant="square" icon="checkmark" {...completeProps} />
    ) : (
      <Button variant="secondary" className="px-3" {...completeProps} />
    );
  if (mode === "walk") {
    return (
      <WalkControls
        leading={leading}
        trailing={trailing}
        isNarrow={isNarrow}
        onPositionChange={commands.revealPoint}
        onFinished={commands.fitBounds}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      {leading}
      <Button
        icon="add"
        label={t("map.addPoint")}
        className="flex-1 gap-1 px-2"
        onPress={commands.appendCenterVertex}
      />
      {trailing}
    </View>
  );
}
