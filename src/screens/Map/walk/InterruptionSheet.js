import { OptionSheet } from "../../../components/overlays/OptionSheet";
import { useLocalizer } from "../../../state/AppContext";

/** Tells the user that recording stopped, and closes with "resume", "return" or "finish". */
export function InterruptionSheet({ onClose }) {
  const { t } = useLocalizer();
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
      title={t("walk.interrupted.title")}
      subtitle={t("walk.interrupted.message")}
      options={options}
      onClose={onClose}
    />
  );
}
