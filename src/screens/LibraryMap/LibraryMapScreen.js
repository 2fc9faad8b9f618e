import { useQuery } from "@tanstack/react-query";
import { useGoBackWhen } from "../../components/library/useGoBackWhen";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { useServices } from "../../state/AppContext";
import { ScopeMap } from "./ScopeMap";

export function LibraryMapScreen({ route }) {
  const { scope } = route.params;
  const { library } = useServices();
  const query = useQuery({ queryKey: ["library", "scope", scope], queryFn: () => library.getScopeSummary(scope) });
  useGoBackWhen(query.data?.measurementCount === 0);
  if (!query.data?.bounds) {
    return <Screen>{!query.data && <QueryFallback query={query} />}</Screen>;
  }
  return <ScopeMap scope={scope} summary={query.data} />;
}
