import { COLORS } from "../utils/theme";

/** The icon and colours of a status, shared by badges, notices and toasts. */
export const TONES = {
  info: { icon: "information-circle", color: COLORS["accent-strong"], backgroundColor: COLORS["accent-tint"] },
  success: { icon: "checkmark-circle", color: COLORS.success, backgroundColor: COLORS["success-tint"] },
  warning: { icon: "warning", color: COLORS.warning, backgroundColor: COLORS["warning-tint"] },
  error: { icon: "alert-circle", color: COLORS["danger-strong"], backgroundColor: COLORS["danger-tint"] },
};
