import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useLocalizer } from "../../state/AppContext";

const TOPICS_BY_SECTION = {
  placing: [
    { topic: "tap", icon: "hand-left-outline", tint: "blue" },
    { topic: "center", icon: "locate-outline", tint: "violet" },
    { topic: "walk", icon: "walk-outline", tint: "green" },
    { topic: "correct", icon: "move-outline", tint: "orange" },
    { topic: "tools", icon: "ellipsis-horizontal-circle-outline", tint: "grey" },
  ],
  accuracy: [
    { topic: "imagery", icon: "map-outline", tint: "cyan" },
    { topic: "gps", icon: "navigate-outline", tint: "blue" },
    { topic: "slope", icon: "trending-up-outline", tint: "pink" },
    { topic: "legal", icon: "document-text-outline", tint: "grey" },
  ],
};

function Topic({ topic, icon, tint }) {
  const { t } = useLocalizer();
  return (
    <View accessible className="gap-2 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tint={tint} />
        <AppText variant="row" className="flex-1">
          {t(`help.topics.${topic}.title`)}
        </AppText>
      </View>
      <AppText className="text-secondary">{t(`help.topics.${topic}.text`)}</AppText>
    </View>
  );
}

export function HelpScreen() {
  const { t } = useLocalizer();
  return (
    <ScrollScreen title={t("help.title")}>
      {Object.entries(TOPICS_BY_SECTION).map(([section, topics]) => (
        <Section key={section} title={t(`help.sections.${section}`)}>
          <RowGroup>
            {topics.map((topicProps) => (
              <Topic key={topicProps.topic} {...topicProps} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
