import { groupBy, uniq } from "es-toolkit";
import { useMemo } from "react";
import { OptionRow } from "../../components/OptionRow";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { useLocalizer } from "../../state/AppContext";
import { shortenText } from "../../utils/formats/import/measurementText";

const MAX_LISTED_NAME_COUNT = 3;
const MAX_LISTED_NAME_LENGTH = 40;

function listNames(items) {
  const names = uniq(items.map(({ name }) => name).filter(Boolean));
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => shortenText(name, MAX_LISTED_NAME_LENGTH));
  return [...listedNames, ...(names.length > MAX_LISTED_NAME_COUNT ? ["…"] : [])].join(" · ");
}

/** One row for each reason in `skipped`, with its count and first names. */
export function SkippedList({ skipped }) {
  const { t, formatNumber } = useLocalizer();
  const groups = useMemo(
    () =>
      Object.entries(groupBy(skipped, ({ reason }) => reason)).map(([reason, items]) => ({
        reason,
        count: items.length,
        names: listNames(items),
      })),
    [skipped],
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title={t("import.skipped")}>
      <RowGroup>
        {groups.map(({ reason, count, names }) => (
          <OptionRow
            key={reason}
            title={t(`import.skipReasons.${reason}`)}
            titleClassName="text-body font-semibold"
            subtitle={names}
            value={formatNumber(count)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
