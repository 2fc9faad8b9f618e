import { useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { SegmentedControl } from "../../components/SegmentedControl";
import { CELL_ROW_HEIGHT } from "../../components/split/CellRow";
import { useLocalizer } from "../../state/AppContext";
import { GridFields } from "./GridFields";
import { SharesFields } from "./SharesFields";
import { SplitErrorNotice } from "./SplitErrorNotice";
import { SplitList } from "./SplitList";

const KIND_ICONS = { grid: "grid-outline", shares: "pie-chart-outline" };
const MIN_LIST_HEIGHT = 3.4 * CELL_ROW_HEIGHT;
const INITIAL_FIELDS_HEIGHT = 162;

function KindControl({ kind, onChange }) {
  const { t } = useLocalizer();
  const options = Object.entries(KIND_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`split.kinds.${value}`),
  }));
  return <SegmentedControl label={t("split.kindLabel")} options={options} value={kind} onChange={onChange} />;
}

/** The fields above a short list, or the list alone in the height of both, so that the map above does not move. */
export function SplitPanel({
  measurement,
  shape,
  formState,
  preview,
  saving,
  selectedIndex,
  isCompact,
  showsKindControl,
  isListExpanded,
  onListExpandedChange,
  onSelect,
}) {
  const { t } = useLocalizer();
  const [fieldsHeight, setFieldsHeight] = useState(INITIAL_FIELDS_HEIGHT);
  const { form } = formState;
  const { split, error, isPending, flushPreview } = preview;
  const Fields = form.kind === "grid" ? GridFields : SharesFields;
  const collapsedListHeight = isCompact ? 0 : MIN_LIST_HEIGHT;

  // The fields also show while an expanded list has no result, and must not give way to it in the middle of typing.
  function updateForm(changes) {
    formState.updateForm(changes);
    onListExpandedChange(false);
  }

  function saveCurrentSplit() {
    const currentSplit = flushPreview();
    if (currentSplit) {
      saving.saveSplit(currentSplit);
    }
  }

  function toggleList() {
    Keyboard.dismiss();
    onListExpandedChange(!isListExpanded);
  }

  return (
    <>
      <View className="shrink">
        {!isListExpanded && (
          <ScrollView
            className="shrink grow-0"
            contentContainerClassName="gap-2.5"
            keyboardShouldPersistTaps="handled"
            bounces={false}
            onContentSizeChange={(_width, height) => setFieldsHeight(height)}
          >
            {showsKindControl && <KindControl kind={form.kind} onChange={(kind) => updateForm({ kind })} />}
            <Fields shape={shape} areaM2={measurement.areaM2} split={split} {...formState} updateForm={updateForm} />
            {isCompact && error && <SplitErrorNotice error={error} updateForm={updateForm} />}
          </ScrollView>
        )}
        {(isListExpanded || !isCompact) && (
          <View className="shrink" style={{ height: collapsedListHeight + (isListExpanded ? fieldsHeight : 0) }}>
            {error ? (
              <View className="flex-1 justify-center overflow-hidden rounded-card bg-warning-tint">
                <SplitErrorNotice error={error} updateForm={updateForm} />
              </View>
            ) : (
              <SplitList measurement={measurement} {...preview} selectedIndex={selectedIndex} onSelect={onSelect} />
            )}
          </View>
        )}
      </View>
      <View className="flex-row gap-2">
        <IconButton
          variant="square"
          icon={isListExpanded ? "options-outline" : "list"}
          label={isListExpanded ? t("split.showSettings") : t("split.showList")}
          isDisabled={!split}
          onPress={toggleList}
        />
        <Button
          className="flex-1 px-2"
          icon="checkmark"
          label={t(`split.save.${form.kind}`)}
          isDisabled={!split && !isPending}
          isBusy={saving.isSaving}
          onPress={saveCurrentSplit}
        />
      </View>
    </>
  );
}
