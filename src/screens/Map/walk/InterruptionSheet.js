import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { useLocalizer } from "../../../state/AppContext";

/** Tells the user that recording stopped, or that GPS was lost for `gapM`. Closes with "resume", "return" or "finish". */
export function InterruptionSheet({ gapM, onClose }) {
  const { t, formatEdgeLength } = useLocalizer();
  const options = [
    { value: "resume", icon: "play", title: t("walk.interrupted.resume"), subtitle: t("walk.interrupted.resumeHint") },
    {
      value: "return",
      icon: "arrow-undo",
      tint: "orange",
      title: t("walk.interrupted.return"),
      subtitle: t("walk.interrupted.returnHint"),
    },
    { value: "finish", icon: "flag", tint: "green", title: t("walk.interrupted.finish") },
  ];
  return (
    <OptionSheet
      title={gapM ? t("walk.accuracy.none") : t("walk.interrupted.title")}
      subtitle={gapM ? t("walk.gap", { distance: formatEdgeLength(gapM) }) : t("walk.interrupted.message")}
      options={options}
      onClose={onClose}
    />
  );
}
