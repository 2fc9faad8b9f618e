import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../state/AppContext";

const createQueryKey = (measurementId) => ["measurement", measurementId];

/** Queries a whole record. Its `data` is null when the measurement does not exist. */
export function useMeasurement(measurementId) {
  const { library } = useServices();
  return useQuery({ queryKey: createQueryKey(measurementId), queryFn: () => library.getMeasurement(measurementId) });
}

/** A mutation of `library.updateMeasurement` that patches the cached record instead of reading its points again. */
export function useMeasurementUpdate(measurementId, { showsOwnError = false } = {}) {
  const { library } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => library.updateMeasurement(measurementId, changes),
    meta: { invalidates: [["library"]], showsOwnError },
    onSuccess: (writtenFields) =>
      queryClient.setQueryData(createQueryKey(measurementId), (cached) => cached && { ...cached, ...writtenFields }),
  });
}
