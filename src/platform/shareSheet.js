import { shareAsync } from "expo-sharing";

export const shareSheet = {
  /** Resolves when the sheet closes, whether or not the user shared. Android reads `mimeType`, iOS the extension. */
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
