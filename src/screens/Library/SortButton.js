import { IconButton } from "../../components/IconButton";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { LIBRARY_SORT_ORDERS } from "../../utils/schemas/settingsSchema";

const SORT_ICONS = { date: "time-outline", name: "text-outline", area: "resize-outline" };

export function SortButton() {
  const { t } = useLocalizer();
  const { chooseOption } = useOverlays();
  const sortOrder = useSettings((settings) => settings.librarySortOrder);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  async function chooseSortOrder() {
    const options = LIBRARY_SORT_ORDERS.map((value) => ({
      value,
      icon: SORT_ICONS[value],
      title: t(`library.sortOrders.${value}`),
    }));
    const librarySortOrder = await chooseOption({ title: t("library.sort"), options, selectedValue: sortOrder });
    if (librarySortOrder) {
      updateSettings({ librarySortOrder });
    }
  }

  return <IconButton variant="plain" icon="swap-vertical" label={t("library.sort")} onPress={chooseSortOrder} />;
}
