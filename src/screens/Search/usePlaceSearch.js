import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../../state/AppContext";

const DEBOUNCE_DELAY_MS = 300;

/**
 * Searches once `text` has rested for 300 ms. Results are keyed by their query, so a slow earlier one never shows in
 * place of a later one. Returns the query, and `isCurrent`, which is false while its data belongs to earlier text.
 */
export function usePlaceSearch(text) {
  const { placeSearch } = useServices();
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), text === "" ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const query = useQuery({
    queryKey: ["places", debouncedText],
    queryFn: () => (debouncedText === "" ? [] : placeSearch.searchPlaces(debouncedText)),
    placeholderData: keepPreviousData,
  });
  return { query, isCurrent: debouncedText === text && !query.isPlaceholderData };
}
