import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { NumberBadge } from "../../../components/NumberBadge";
import { TapTarget } from "../../../components/TapTarget";
import { TranslucentPanel } from "../../../components/TranslucentPanel";
import { useCopyText } from "../../../components/useCopyText";
import { useLocalizer } from "../../../state/AppContext";
import { formatCoordinateForClipboard } from "../../../utils/coordinates/formatCoordinate";
import { getRing } from "../../../utils/draftEdits";
import { COLORS } from "../../../utils/theme";
import { useDraft, useDraftActions, useSettledDraft } from "../useDraft";

/** The selected vertex's coordinates, which a tap corrects, with copy and delete. */
export function VertexCard({ commands }) {
  const { t, formatCoordinate } = useLocalizer();
  const { deleteVertex } = useDraftActions();
  const copyText = useCopyText();
  const vertex = useDraft((state) => state.selection);
  const point = useSettledDraft((draft) => vertex && getRing(draft, vertex.ringIndex)?.[vertex.vertexIndex]);
  if (!point) {
    return null;
  }
  const coordinates = formatCoordinate(point);
  return (
    <TranslucentPanel className="flex-row items-center gap-1.5 py-1.5 pl-3 pr-2">
      <NumberBadge number={vertex.vertexIndex + 1} />
      <TapTarget
        aria-label={`${t("map.vertex.correct")}, ${coordinates}`}
        className="min-h-touch flex-1 flex-row items-center gap-1 pl-0.5"
        onPress={() => commands.correctByCoordinates(vertex)}
      >
        <AppText isTabular maxFontSizeMultiplier={1.1} className="shrink text-[13.5px] font-bold leading-[18px]">
          {coordinates}
        </AppText>
        <Icon name="create-outline" size={17} />
      </TapTarget>
      <IconButton
        variant="square"
        icon="copy-outline"
        className="h-11 w-11"
        label={t("map.vertex.copy")}
        onPress={() => copyText(formatCoordinateForClipboard(point))}
      />
      <IconButton
        variant="square"
        icon="close-circle-outline"
        color={COLORS.danger}
        className="h-11 w-11"
        label={t("map.vertex.delete")}
        onPress={() => deleteVertex(vertex)}
      />
    </TranslucentPanel>
  );
}
