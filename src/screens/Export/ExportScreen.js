import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { OptionRow } from "../../components/OptionRow";
import { ProgressCard } from "../../components/ProgressCard";
import { QueryFallback } from "../../components/QueryFallback";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { Toggle } from "../../components/Toggle";
import { useLocalizer, useServices } from "../../state/AppContext";
import { EXPORT_FORMATS } from "../../utils/formats/export/exportFormats";
import { FormatList } from "./FormatList";
import { useExport } from "./useExport";

function formatSubtitle({ name, measurements, areaM2 }, { t, formatArea, formatLength }) {
  const [first] = measurements;
  const isSingleLine = measurements.length === 1 && first.kind === "line";
  return [
    name,
    measurements.length > 1 && t("common.measurementCount", { count: measurements.length }),
    isSingleLine && formatLength(first.perimeterM),
    areaM2 > 0 && formatArea(areaM2),
  ]
    .filter(Boolean)
    .join(" · ");
}

function SplitToggle({ isOn, onChange, isDisabled }) {
  const { t } = useLocalizer();
  const title = t("export.includeSplits.title");
  return (
    <RowGroup>
      <OptionRow
        title={title}
        subtitle={isOn ? t("export.includeSplits.on") : t("export.includeSplits.off")}
        trailing={<Toggle label={title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />}
      />
    </RowGroup>
  );
}

function ExportOptions({ content }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { name, measurements } = content;
  const title = name ?? t("common.measurementCount", { count: measurements.length });
  const [includesSplits, setIncludesSplits] = useState(false);
  const { startExport, runningFormat, stageView, progress, cancel } = useExport({ content, title, includesSplits });
  const isRunning = runningFormat !== null;
  const showsStage = isRunning && EXPORT_FORMATS[runningFormat].showsMap;

  const progressCard = isRunning && (
    <ProgressCard
      label={t(`export.formats.${runningFormat}.progress`)}
      progress={runningFormat === "png" ? undefined : progress}
      onCancel={progress < 1 ? cancel : undefined}
    />
  );

  // A long name could push the stage off a small screen, where the map would not render.
  const subtitle = showsStage ? null : formatSubtitle(content, localizer);

  return (
    <ScrollScreen title={t("export.title")} subtitle={subtitle} footer={progressCard}>
      {showsStage ? (
        <View className="overflow-hidden rounded-card">{stageView}</View>
      ) : (
        <>
          {measurements.some(({ split }) => split) && (
            <SplitToggle isOn={includesSplits} onChange={setIncludesSplits} isDisabled={isRunning} />
          )}
          <FormatList
            hasHoles={measurements.some(({ holes }) => holes.length > 0)}
            isDisabled={isRunning}
            onSelect={startExport}
          />
        </>
      )}
    </ScrollScreen>
  );
}

export function ExportScreen({ navigation, route }) {
  const { scope } = route.params;
  const { t } = useLocalizer();
  const { exports } = useServices();
  const query = useQuery({
    queryKey: ["exportContent", scope],
    queryFn: ({ signal }) => exports.loadContent(scope, { signal }),
  });

  if (query.data?.measurements.length > 0) {
    return <ExportOptions content={query.data} />;
  }
  return (
    <ScrollScreen title={t("export.title")}>
      {query.data ? (
        <EmptyState
          icon="share-outline"
          message={t("export.empty")}
          action={{ label: t("export.openMap"), icon: "map-outline", onPress: () => navigation.popTo("Map") }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
