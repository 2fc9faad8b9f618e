import { Image } from "expo-image";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/OptionRow";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useLocalizer, usePlatform } from "../../state/AppContext";

const APP_ICON = require("../../../assets/logo.png");
const CREDITS = ["maps", "places", "geodesy", "design"];

export function AboutScreen({ navigation }) {
  const { t } = useLocalizer();
  const { appVersion, highDetailSource } = usePlatform().config;
  return (
    <ScrollScreen title={t("about.title")}>
      <View className="flex-row items-center gap-4">
        <Image source={APP_ICON} alt="" style={{ width: 72, height: 72, borderRadius: 18 }} />
        <View className="flex-1">
          <AppText variant="heading">{t("about.appName")}</AppText>
          <AppText className="text-secondary">{t("about.version", { version: appVersion })}</AppText>
        </View>
      </View>
      <RowGroup>
        <OptionRow
          icon="lock-closed-outline"
          tint="green"
          className="items-start py-3.5"
          title={t("about.privacyTitle")}
          subtitle={t("about.privacyStatement")}
        />
        <OptionRow title={t("about.privacyPolicy")} onPress={() => navigation.navigate("Legal", { page: "privacy" })} />
        <OptionRow title={t("about.terms")} onPress={() => navigation.navigate("Legal", { page: "terms" })} />
      </RowGroup>
      <Section title={t("about.creditsTitle")}>
        <RowGroup>
          {highDetailSource && <OptionRow title={t("about.imageryCredit")} subtitle={highDetailSource.attribution} />}
          {CREDITS.map((credit) => (
            <OptionRow
              key={credit}
              title={t(`about.credits.${credit}.title`)}
              subtitle={t(`about.credits.${credit}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
