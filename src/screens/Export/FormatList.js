import { OptionRow } from "../../components/OptionRow";
import { PremiumBadge } from "../../components/premium/PremiumBadge";
import { usePremium } from "../../components/premium/usePremium";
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
  const { isLocked } = usePremium();

  return Object.entries(FORMAT_GROUPS).map(([group, rows]) => (
    <Section key={group} title={t(`export.groups.${group}`)}>
      <RowGroup>
        {rows.map(({ format, icon, tint }) => (
          <OptionRow
            key={format}
            icon={icon}
            tint={tint}
            title={t(`export.formats.${format}.title`)}
            subtitle={format === "gpx" && hasHoles ? t("export.gpxOmitsHoles") : t(`export.formats.${format}.subtitle`)}
            isDisabled={isDisabled}
            onPress={() => onSelect(format)}
            {...(isLocked(EXPORT_FORMATS[format].premiumFeature) && { trailing: <PremiumBadge /> })}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
