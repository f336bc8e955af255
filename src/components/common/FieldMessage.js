import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";

/** Shows and announces `error` if there is one, and otherwise shows `hint`. */
export function FieldMessage({ error, hint, style }) {
  const { colors } = useTheme();
  useAnnouncement(error);

  if (!error && !hint) {
    return null;
  }
  return (
    <AppText size="caption" color={error ? colors.error : colors.secondaryText} style={style}>
      {error || hint}
    </AppText>
  );
}
