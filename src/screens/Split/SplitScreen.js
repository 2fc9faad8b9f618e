import { useGoBackWhen } from "../../components/library/useGoBackWhen";
import { useMeasurement } from "../../components/library/useMeasurement";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { useSplitStatus } from "../../components/split/useSplitStatus";
import { SplitEditor } from "./SplitEditor";

function SplitStatusLoader({ measurement, ...editorProps }) {
  const query = useSplitStatus(measurement);
  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <SplitEditor measurement={measurement} status={query.data} {...editorProps} />;
}

/** The route's optional `selectedIndex` selects a cell of the saved split, and `opensList` starts on its full list. */
export function SplitScreen({ route }) {
  const { measurementId, selectedIndex = null, opensList = false } = route.params;
  const query = useMeasurement(measurementId);
  useGoBackWhen(query.data === null);
  if (!query.data) {
    return <Screen>{query.data === undefined && <QueryFallback query={query} />}</Screen>;
  }
  return (
    <SplitStatusLoader
      key={measurementId}
      measurement={query.data}
      initialSelectedIndex={selectedIndex}
      opensList={opensList}
    />
  );
}
