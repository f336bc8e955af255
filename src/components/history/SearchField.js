import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { SEARCH_DEBOUNCE_MS } from "../../constants/timing";
import { useLayout } from "../../hooks/useLayout";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { TextField } from "../common/TextField";

/** Holds its own text, so that typing does not re-render the list. `onSearch` must be stable. */
export function SearchField({ initialText, onSearch }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const [text, setText] = useState(initialText);

  useEffect(() => {
    const timeoutId = setTimeout(() => onSearch(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text, onSearch]);

  return (
    <TextField
      aria-label={t("history.search")}
      placeholder={t(isNarrow ? "history.searchShort" : "history.search")}
      value={text}
      onChangeText={setText}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      startAccessory={<Icon name="search" style={styles.icon} />}
      endAccessory={
        text !== "" && (
          <IconButton
            icon="close-circle"
            label={t("history.clearSearch")}
            onPress={() => setText("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingHorizontal: SPACING.md, marginEnd: -SPACING.lg },
});
