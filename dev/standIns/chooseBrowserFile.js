/** Opens the browser's file chooser, and resolves with the File, or null when the user cancels. */
export function chooseBrowserFile(accept = "") {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}
