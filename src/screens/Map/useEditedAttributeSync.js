import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../state/AppContext";
import { useDraft, useDraftActions } from "./useDraft";

/** Keeps the name and colour of the edited measurement current, because other screens can change them during an edit. */
export function useEditedAttributeSync() {
  const { library } = useServices();
  const { setEditedAttributes } = useDraftActions();
  const measurementId = useDraft((state) => state.editing?.measurementId);
  const { data: attributes } = useQuery({
    queryKey: ["library", "attributes", measurementId],
    queryFn: () => library.getMeasurementAttributes(measurementId),
    enabled: measurementId !== undefined,
  });

  useEffect(() => {
    if (attributes) {
      setEditedAttributes(measurementId, attributes);
    }
  }, [attributes, measurementId, setEditedAttributes]);
}
