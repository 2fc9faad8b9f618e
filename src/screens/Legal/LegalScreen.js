import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { useLocalizer } from "../../state/AppContext";

const PAGES = {
  terms: {
    notice: { tone: "info" },
    sections: ["accuracy", "ownership", "subscription", "lifetime", "refunds", "maps", "warranty"],
  },
  privacy: {
    notice: { tone: "success", icon: "lock-closed" },
    sections: ["storage", "location", "photos", "maps", "payments", "ads", "deletion"],
  },
};

export function LegalScreen({ route }) {
  const { t } = useLocalizer();
  const { page } = route.params;
  const { notice, sections } = PAGES[page];
  return (
    <ScrollScreen title={t(`legal.${page}.title`)}>
      <Notice {...notice} message={t(`legal.${page}.summary`)} />
      <RowGroup>
        {sections.map((section) => (
          <View key={section} className="gap-1 p-4">
            <AppText role="heading" variant="row">
              {t(`legal.${page}.sections.${section}.title`)}
            </AppText>
            <AppText className="text-secondary">{t(`legal.${page}.sections.${section}.text`)}</AppText>
          </View>
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
