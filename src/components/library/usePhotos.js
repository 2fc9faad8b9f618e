import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../state/AppContext";

/** Queries a measurement's photos, newest first, so that one that was just added is in view. */
export function usePhotos(measurementId) {
  const { photos } = useServices();
  return useQuery({
    queryKey: ["library", "photos", measurementId],
    queryFn: async () => (await photos.listPhotos(measurementId)).reverse(),
  });
}
