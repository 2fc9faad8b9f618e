import { Children } from "react";
import { View } from "react-native";
import { Card } from "./Card";

/** A card of rows with a divider between each two. */
export function RowGroup({ children }) {
  return (
    <Card className="p-0">
      <View className="overflow-hidden rounded-card">
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-divider" : ""}>
            {row}
          </View>
        ))}
      </View>
    </Card>
  );
}
