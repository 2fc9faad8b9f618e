import { useGoBackWhen } from "../../components/library/useGoBackWhen";
import { useMeasurement } from "../../components/library/useMeasurement";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { MeasurementDetail } from "./MeasurementDetail";

export function DetailScreen({ route }) {
  const query = useMeasurement(route.params.measurementId);
  useGoBackWhen(query.data === null);
  if (!query.data) {
    return <Screen>{query.data === undefined && <QueryFallback query={query} />}</Screen>;
  }
  return <MeasurementDetail key={query.data.id} measurement={query.data} />;
}
