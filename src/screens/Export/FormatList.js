import { View } from "react-native";
import { LockableRow } from "../../components/premium/LockableRow";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { useLocalizer } from "../../state/AppContext";
import { EXPORT_FORMATS } from "../../utils/formats/export/exportFormats";

const FORMAT_GROUPS = {
  documents: [
    { format: "pdf", icon: "document-text-outline", tint: "red" },
    { format: "png", icon: "image-outline", tint: "pink" },
    { format: "csv", icon: "list-outline", tint: "green" },
  ],
  maps: [
    { format: "kml", icon: "earth-outline", tint: "blue" },
    { format: "gpx", icon: "navigate-outline", tint: "cyan" },
    { format: "geojson", icon: "code-slash-outline", tint: "green" },
  ],
  drawings: [
    { format: "shapefile", icon: "shapes-outline", tint: "violet" },
    { format: "dxf", icon: "construct-outline", tint: "orange" },
  ],
};

export function FormatList({ hasHoles, isDisabled, onSelect }) {
  const { t } = useLocalizer();

  const renderRow = ({ format, icon, tint }) => (
    <LockableRow
      key={format}
      icon={icon}
      tint={tint}
      title={t(`export.formats.${format}.title`)}
      subtitle={format === "gpx" && hasHoles ? t("export.gpxOmitsHoles") : t(`export.formats.${format}.subtitle`)}
      isDisabled={isDisabled}
      onPress={() => onSelect(format)}
      feature={EXPORT_FORMATS[format].premiumFeature}
    />
  );

  return (
    <View className="gap-4">
      {Object.entries(FORMAT_GROUPS).map(([group, rows]) => (
        <Section key={group} title={t(`export.groups.${group}`)}>
          <RowGroup>{rows.map(renderRow)}</RowGroup>
        </Section>
      ))}
    </View>
  );
}
