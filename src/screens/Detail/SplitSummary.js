import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { CellRow } from "../../components/split/CellRow";
import { CutRow } from "../../components/split/CutRow";
import { listCellCounts } from "../../components/split/splitText";
import { useCellMeasurementPrompt } from "../../components/split/useCellMeasurementPrompt";
import { useSplitStatus } from "../../components/split/useSplitStatus";
import { useLocalizer, useServices } from "../../state/AppContext";

const MAX_LISTED_CELL_COUNT = 5;
const MAX_LISTED_CUT_COUNT = 4;

function describeParameters({ kind, parameters }, { t }) {
  return kind === "grid"
    ? t("split.summary.grid", { size: parameters.cellSizeM, angle: parameters.rotationDeg })
    : t("split.summary.shares", { angle: parameters.bearingDeg });
}

function SplitRows({ measurement, split, onOpen }) {
  const localizer = useLocalizer();
  const promptForCellMeasurement = useCellMeasurementPrompt(measurement);
  const isComplete = split.cells.length <= MAX_LISTED_CELL_COUNT && split.cuts.length <= MAX_LISTED_CUT_COUNT;
  return (
    <RowGroup>
      <OptionRow
        icon={split.kind === "grid" ? "grid-outline" : "pie-chart-outline"}
        tint="violet"
        title={listCellCounts(split, localizer).join(" · ")}
        subtitle={describeParameters(split, localizer)}
        onPress={() => onOpen()}
      />
      {split.cells.slice(0, MAX_LISTED_CELL_COUNT).map((cell) => (
        <CellRow
          key={`cell-${cell.index}`}
          split={split}
          cell={cell}
          onPress={() => onOpen({ selectedIndex: cell.index })}
          onCreateMeasurement={() => promptForCellMeasurement(split, cell)}
        />
      ))}
      {isComplete ? (
        split.cuts.map((cut) => <CutRow key={`cut-${cut.index}`} cut={cut} />)
      ) : (
        <Button
          variant="plain"
          label={localizer.t("split.summary.showAll")}
          onPress={() => onOpen({ opensList: true })}
        />
      )}
    </RowGroup>
  );
}

/** The measurement's saved split, or an offer to split again once its shape has changed. */
export function SplitSummary({ measurement }) {
  const navigation = useNavigation();
  const { t, formatError } = useLocalizer();
  const { splits } = useServices();
  const { confirmAction, showToast } = useOverlays();
  const query = useSplitStatus(measurement);
  const deletion = useMutation({
    mutationFn: () => splits.deleteSplit(measurement.id),
    meta: { invalidates: [["split"]] },
    onSuccess: () => showToast(t("split.removal.done")),
  });
  const { split, lastSettings } = query.data ?? {};

  if (query.isError) {
    const action = { label: t("common.retry"), onPress: query.refetch };
    return <Notice tone="error" message={formatError(query.error)} action={action} />;
  }
  if (!lastSettings) {
    return null;
  }

  const openSplit = (params) => navigation.navigate("Split", { measurementId: measurement.id, ...params });

  async function removeSplit() {
    const isConfirmed = await confirmAction({
      title: t("split.removal.title"),
      message: t("split.removal.message"),
      confirmLabel: t("split.removal.action"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Section
      title={t(`split.kinds.${lastSettings.kind}`)}
      action={{ label: t("split.removal.action"), "aria-label": t("split.removal.label"), onPress: removeSplit }}
    >
      {split ? (
        <SplitRows measurement={measurement} split={split} onOpen={openSplit} />
      ) : (
        <Notice
          tone="warning"
          message={t("split.summary.stale")}
          action={{ label: t("split.summary.splitAgain"), onPress: openSplit }}
        />
      )}
    </Section>
  );
}
