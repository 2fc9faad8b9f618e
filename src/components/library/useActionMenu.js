import { useOverlays } from "../overlays/useOverlays";

/** Returns a function that shows `actions` in a sheet and runs the chosen one. An action is OptionRow props and `run`. */
export function useActionMenu() {
  const { chooseOption, showError } = useOverlays();
  return async function openActionMenu(title, actions) {
    const availableActions = actions.filter(Boolean);
    const options = availableActions.map(({ run, ...rowProps }, index) => ({ ...rowProps, value: index }));
    const index = await chooseOption({ title, options });
    try {
      await availableActions[index]?.run();
    } catch (error) {
      showError(error);
    }
  };
}
