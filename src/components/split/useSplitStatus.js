import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../state/AppContext";

/** Queries `{ split, lastSettings }`. The key changes with the measurement, so no earlier shape's split is returned. */
export function useSplitStatus({ id, areaM2, perimeterM }) {
  const { splits } = useServices();
  return useQuery({ queryKey: ["split", id, areaM2, perimeterM], queryFn: () => splits.getSplitStatus(id) });
}
