import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppButton } from "../common/AppButton";
import { AppDialog } from "../common/AppDialog";
import { AssessmentExamples } from "../common/AssessmentExamples";
import { LinkButton } from "../common/LinkButton";

/** Opens the examples of what counts for `fieldNames`. `topic` selects the dialog's title. */
export function HelpLink({ topic, fieldNames }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`caseEntry.help.${topic}`);

  const openDialog = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <LinkButton
        label={t("caseEntry.help.link")}
        accessibilityHint={title}
        onPress={openDialog}
        style={styles.link}
      />
      {isOpen && (
        <AppDialog
          title={title}
          onDismiss={closeDialog}
          buttons={[<AppButton key="close" label={t("common.close")} onPress={closeDialog} />]}
        >
          {fieldNames.map((fieldName) => (
            <AssessmentExamples key={fieldName} fieldName={fieldName} />
          ))}
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around its row.
  link: { marginVertical: -SPACING.md },
});
