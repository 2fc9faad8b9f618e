import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../state/AppContext";

export function usePhotos(measurementId) {
  const { photos } = useServices();
  return useQuery({ queryKey: ["library", "photos", measurementId], queryFn: () => photos.listPhotos(measurementId) });
}
