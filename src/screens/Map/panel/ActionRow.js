import { View } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useLocalizer } from "../../../state/AppContext";
import { canFinishHole, canSaveDraft } from "../../../utils/draftEdits";
import { COLORS } from "../../../utils/theme";
import { useDraft, useDraftActions, useSettledDraft } from "../useDraft";
import { WalkControls } from "../walk/WalkControls";

export const MIN_REGULAR_WIDTH = 320;
const MIN_NARROW_WIDTH = 300;
// A longer word would take the main button's room.
const MAX_SIDE_LABEL_LENGTH = 6;

/** Where `width` or the mode's own main button leaves no room for Redo or Clear, the More sheet has them. */
export function ActionRow({ mode, width, commands, shapeActions }) {
  const { t } = useLocalizer();
  const isNarrow = width < MIN_REGULAR_WIDTH;
  const isCompact = width < MIN_NARROW_WIDTH;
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
    icon: "checkmark",
    label: isDrawingHole ? t("common.done") : t("common.save"),
    isDisabled: !canComplete,
    isBusy: shapeActions.isSaving,
    onPress: isDrawingHole ? finishHole : shapeActions.saveShape,
  };

  if (mode === "tap") {
    return (
      <View className="flex-row gap-2">
        {undoButton}
        {!isCompact &&
          createButton({ icon: "arrow-redo", label: t("map.redo"), isDisabled: !canRedo, onPress: redoEdit })}
        {clearButton}
        <Button className="flex-1 px-2" {...completeProps} {...(isNarrow && { icon: undefined })} />
      </View>
    );
  }

  function renderRow(mainProps, { icon, ...sideProps }) {
    return (
      <View className="flex-row gap-2">
        {undoButton}
        {!isNarrow && clearButton}
        <Button isCompact={isCompact} className="flex-1 gap-1 px-2" {...mainProps} />
        {isNarrow || sideProps.label.length > MAX_SIDE_LABEL_LENGTH ? (
          <IconButton variant="square" icon={icon} {...sideProps} />
        ) : (
          <Button variant="secondary" className="px-3" {...sideProps} />
        )}
      </View>
    );
  }

  if (mode === "center") {
    return renderRow({ icon: "add", label: t("map.addPoint"), onPress: commands.appendCenterVertex }, completeProps);
  }
  return (
    <WalkControls
      renderIdleRow={(startProps) =>
        canComplete ? renderRow(completeProps, startProps) : renderRow(startProps, completeProps)
      }
      isNarrow={isNarrow}
      isCompact={isCompact}
      onPositionChange={commands.revealPoint}
      onFinished={commands.fitBounds}
    />
  );
}
