import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useRef } from "react";

/**
 * `useMutation` whose `mutate` does nothing while an earlier call is running. The second press of a double press arrives
 * before `isPending` has disabled the control.
 */
export function useExclusiveMutation(options) {
  const mutation = useMutation(options);
  const isRunningRef = useRef(false);

  async function mutate(variables) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      // The mutation's state and callbacks report the error.
      await mutation.mutateAsync(variables).catch(noop);
      isRunningRef.current = false;
    }
  }

  return { ...mutation, mutate };
}
