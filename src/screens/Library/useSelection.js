import { useCallback, useState } from "react";
import { useBackButton } from "../../components/useBackButton";

/** `selectedIds` is null outside selection mode, and a Set in it. */
export function useSelection(isFocused) {
  const [selectedIds, setSelectedIds] = useState(null);
  const endSelection = () => setSelectedIds(null);
  useBackButton(endSelection, selectedIds !== null && isFocused);

  const toggleId = useCallback((id) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  return { selectedIds, toggleId, endSelection, selectIds: (ids) => setSelectedIds(new Set(ids)) };
}
