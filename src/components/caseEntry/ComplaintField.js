import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useCaseForm, useFormField } from "../../hooks/useCaseForm";
import { useLayout } from "../../hooks/useLayout";
import { formatComplaint } from "../../i18n/caseText";
import { IconButton } from "../common/IconButton";
import { TextField } from "../common/TextField";
import { ComplaintChips } from "./ComplaintChips";

export function ComplaintField() {
  const { t } = useTranslation();
  const { input, errorMessage, markBlurred, registerElement, focusField } =
    useFormField("complaint");
  const isListed = useCaseForm((state) => state.isComplaintListed);
  const setTypedComplaint = useCaseForm((state) => state.setTypedComplaint);
  const setListedComplaint = useCaseForm((state) => state.setListedComplaint);
  const { isTextOnly } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);

  const selectComplaint = useCallback(
    (code, name) => {
      setListedComplaint(code, name);
      setIsExpanded(false);
    },
    [setListedComplaint],
  );

  return (
    <View style={styles.field}>
      <TextField
        ref={registerElement}
        label={t("field.complaint.label")}
        placeholder={isTextOnly ? undefined : t("caseEntry.complaintPlaceholder")}
        value={isListed ? formatComplaint(t, input) : input}
        error={errorMessage}
        onChangeText={setTypedComplaint}
        onBlur={markBlurred}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("label")}
        endAccessory={
          <IconButton
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={t("caseEntry.allComplaints")}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      <ComplaintChips
        selectedCode={isListed ? input : null}
        isExpanded={isExpanded}
        onSelect={selectComplaint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
