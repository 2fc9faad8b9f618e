import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { useLocalizer } from "../../state/AppContext";

const ITEMS = [
  { countName: "measurementCount", icon: "shapes-outline", tint: "orange" },
  { countName: "photoCount", icon: "image-outline", tint: "pink" },
  { countName: "projectCount", icon: "briefcase-outline", tint: "violet" },
  { countName: "folderCount", icon: "folder-outline", tint: "blue" },
  { countName: "layerCount", icon: "layers-outline", tint: "green" },
  { countName: "regionCount", icon: "cloud-offline-outline", tint: "cyan" },
];

/** Shows `counts` in two columns. A label has its column's whole width, which long words need on a small screen. */
export function ContentsCard({ counts, note }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap gap-y-4">
        {ITEMS.map(({ countName, icon, tint }) => {
          const label = t(`backup.counts.${countName}`);
          const count = formatNumber(counts[countName]);
          return (
            <View key={countName} accessible aria-label={`${label}, ${count}`} className="w-1/2 gap-0.5 pr-1">
              <View className="flex-row items-center gap-2">
                <IconTile name={icon} tint={tint} size={30} />
                <AppText variant="row" isTabular>
                  {count}
                </AppText>
              </View>
              <AppText variant="caption">{label}</AppText>
            </View>
          );
        })}
      </View>
      {note && (
        <View className="border-t border-divider pt-3">
          <AppText variant="caption">{note}</AppText>
        </View>
      )}
    </Card>
  );
}
