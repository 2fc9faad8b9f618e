import { OptionRow } from "../../components/OptionRow";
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
  ],
  accuracy: [
    { topic: "imagery", icon: "map-outline", tint: "cyan" },
    { topic: "gps", icon: "navigate-outline", tint: "blue" },
    { topic: "slope", icon: "trending-up-outline", tint: "pink" },
    { topic: "legal", icon: "document-text-outline", tint: "grey" },
  ],
};

export function HelpScreen() {
  const { t } = useLocalizer();
  return (
    <ScrollScreen title={t("help.title")}>
      {Object.entries(TOPICS_BY_SECTION).map(([section, topics]) => (
        <Section key={section} title={t(`help.sections.${section}`)}>
          <RowGroup>
            {topics.map(({ topic, icon, tint }) => (
              <OptionRow
                key={topic}
                icon={icon}
                tint={tint}
                className="items-start py-3.5"
                title={t(`help.topics.${topic}.title`)}
                subtitle={t(`help.topics.${topic}.text`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
