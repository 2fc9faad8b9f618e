import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { usePremium } from "../../components/premium/usePremium";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { UnitPickerSheet } from "../../components/units/UnitPickerSheet";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { formatCoordinate } from "../../utils/coordinates/formatCoordinate";
import { LANGUAGE_NAMES } from "../../utils/languages";
import { COORDINATE_FORMATS } from "../../utils/schemas/settingsSchema";
import { LENGTH_UNITS } from "../../utils/units/lengthUnits";
import { ChoiceRow } from "./ChoiceRow";
import { TileCacheRow } from "./TileCacheRow";

const EXAMPLE_POINT = { lat: 47.024815, lng: 8.163902 };

function DisplaySettings() {
  const { t, formatUnitDefinition } = useLocalizer();
  const { openOverlay } = useOverlays();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  return (
    <RowGroup>
      <ChoiceRow
        settingName="language"
        icon="language-outline"
        title={t("settings.language")}
        options={Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title }))}
      />
      <OptionRow
        icon="expand-outline"
        tint="green"
        title={t("unitPicker.title")}
        subtitle={formatUnitDefinition() ?? t(`units.names.${areaUnit}`)}
        onPress={() => openOverlay(UnitPickerSheet)}
      />
      <ChoiceRow
        settingName="lengthUnit"
        icon="resize-outline"
        tint="orange"
        title={t("settings.lengthUnit")}
        options={Object.keys(LENGTH_UNITS).map((value) => ({ value, title: t(`units.lengthNames.${value}`) }))}
      />
      <ChoiceRow
        settingName="coordFormat"
        icon="locate-outline"
        tint="violet"
        title={t("settings.coordinateFormat")}
        options={COORDINATE_FORMATS.map((value) => ({
          value,
          title: t(`settings.coordinateFormats.${value}`),
          subtitle: formatCoordinate(EXAMPLE_POINT, value),
        }))}
      />
    </RowGroup>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useLocalizer();
  const { isPremium } = usePremium();
  return (
    <ScrollScreen title={t("settings.title")}>
      <RowGroup>
        <OptionRow
          icon="sparkles-outline"
          tint="orange"
          title={t("settings.premium")}
          subtitle={isPremium ? t("settings.premiumActive") : t("settings.premiumOffer")}
          onPress={() => navigation.navigate("Premium")}
        />
      </RowGroup>
      <Section title={t("settings.displaySection")}>
        <DisplaySettings />
      </Section>
      <Section title={t("settings.dataSection")}>
        <RowGroup>
          <OptionRow
            icon="shield-checkmark-outline"
            tint="green"
            title={t("settings.backup")}
            subtitle={t("settings.backupSubtitle")}
            onPress={() => navigation.navigate("Backup")}
          />
          <OptionRow
            icon="cloud-offline-outline"
            title={t("settings.offlineMaps")}
            subtitle={t("settings.offlineMapsSubtitle")}
            onPress={() => navigation.navigate("OfflineMaps")}
          />
          <TileCacheRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <OptionRow
          icon="help-buoy-outline"
          tint="pink"
          title={t("help.title")}
          onPress={() => navigation.navigate("Help")}
        />
        <OptionRow
          icon="information-circle-outline"
          tint="grey"
          title={t("about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
