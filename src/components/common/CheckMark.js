import { ICON_SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "./Icon";

/** The box of a row that has the checkbox role. */
export function CheckMark({ isChecked }) {
  const { colors } = useTheme();
  return (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      size={ICON_SIZES.lg}
      color={isChecked ? colors.primary : colors.secondaryText}
    />
  );
}
