import { range, uniq } from "es-toolkit";
import { IconButton } from "../../../components/IconButton";
import { NumberBadge } from "../../../components/NumberBadge";
import { OptionRow } from "../../../components/OptionRow";
import { Sheet } from "../../../components/overlays/Sheet";
import { RowGroup } from "../../../components/RowGroup";
import { Section } from "../../../components/Section";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Toggle } from "../../../components/Toggle";
import { useLocalizer, useSettings } from "../../../state/AppContext";
import { canStartHole } from "../../../utils/draftEdits";
import { computeBounds } from "../../../utils/geometry/bounds";
import { getRingAreaM2 } from "../../../utils/geometry/shapeAnalysis";
import { COLORS } from "../../../utils/theme";
import { useDraft } from "../useDraft";

const MAX_LISTED_HOLE_COUNT = 20;

/** Lists the first holes, and the one whose vertex is selected, so that any hole of a large import can be reached. */
function HoleList({ draft }) {
  const { t, formatArea } = useLocalizer();
  const firstRingIndexes = range(1, Math.min(draft.holes.length, MAX_LISTED_HOLE_COUNT) + 1);
  const ringIndexes = uniq([...firstRingIndexes, draft.selection?.ringIndex]).filter((ringIndex) => ringIndex > 0);
  return (
    <Section title={t("map.exclusions.title")}>
      <RowGroup>
        {ringIndexes.map((ringIndex) => (
          <OptionRow
            key={ringIndex}
            leading={<NumberBadge number={ringIndex} />}
            title={formatArea(getRingAreaM2(draft.analysis, ringIndex))}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-outline"
                color={COLORS.danger}
                className="-my-1"
                label={t("map.exclusions.delete", { number: ringIndex })}
                onPress={() => draft.deleteHole(ringIndex)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SnappingRows() {
  const { t } = useLocalizer();
  const { showsSavedPlots, isSnappingEnabled, updateSettings } = useSettings((settings) => settings);
  return (
    <RowGroup>
      <OptionRow
        icon="albums-outline"
        tint="violet"
        title={t("map.more.savedPlots")}
        trailing={
          <Toggle
            label={t("map.more.savedPlots")}
            isOn={showsSavedPlots}
            onChange={(isOn) => updateSettings({ showsSavedPlots: isOn })}
          />
        }
      />
      <OptionRow
        icon="magnet-outline"
        tint="pink"
        title={t("map.more.snapping")}
        subtitle={t("map.more.snappingHint")}
        trailing={
          <Toggle
            label={t("map.more.snapping")}
            isOn={showsSavedPlots && isSnappingEnabled}
            onChange={(isOn) => updateSettings({ isSnappingEnabled: isOn, showsSavedPlots: showsSavedPlots || isOn })}
          />
        }
      />
    </RowGroup>
  );
}

/** Closes with the function that carries out the choice. */
export function MoreSheet({ commands, shapeActions, onClose }) {
  const { t } = useLocalizer();
  const draft = useDraft((state) => state);
  const hasPoints = draft.points.length > 0;
  const createRow = (action, rowProps) => <OptionRow trailing={null} onPress={() => onClose(action)} {...rowProps} />;
  const kindOptions = [
    { value: "area", label: t("common.area"), icon: "square-outline" },
    { value: "line", label: t("map.more.distance"), icon: "analytics-outline" },
  ];

  return (
    <Sheet title={t("map.more.title")} onClose={onClose}>
      {!draft.editing && (
        <SegmentedControl
          label={t("map.more.kind")}
          options={kindOptions}
          value={draft.kind}
          onChange={(kind) => kind !== draft.kind && onClose(() => shapeActions.changeKind(kind))}
        />
      )}
      <RowGroup>
        {draft.kind === "area" &&
          !draft.isDrawingHole &&
          createRow(draft.startHole, {
            icon: "cut-outline",
            tint: "orange",
            title: t("map.exclusions.add"),
            subtitle: canStartHole(draft) ? t("map.exclusions.addHint") : t("map.exclusions.needsOutline"),
            isDisabled: !canStartHole(draft),
          })}
        {createRow(commands.appendByCoordinates, {
          icon: "keypad-outline",
          title: t("map.more.enterPoint"),
          subtitle: t("map.more.enterPointHint"),
        })}
        {hasPoints &&
          createRow(() => commands.fitBounds(computeBounds(draft.points)), {
            icon: "scan-outline",
            tint: "cyan",
            title: t("map.more.showShape"),
          })}
        {draft.redoStack.length > 0 &&
          createRow(draft.redoEdit, { icon: "arrow-redo-outline", tint: "grey", title: t("map.redo") })}
        {hasPoints &&
          createRow(shapeActions.clearShape, {
            icon: "trash-outline",
            tint: "red",
            title: t("map.clear.label"),
            isDestructive: true,
          })}
      </RowGroup>
      {draft.holes.length > 0 && <HoleList draft={draft} />}
      <SnappingRows />
    </Sheet>
  );
}
