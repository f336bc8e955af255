import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeferredCaseForm } from "../../hooks/useCaseForm";
import { selectIsValid } from "../../stores/createCaseFormStore";
import { ActionBar } from "../common/ActionBar";
import { AppButton } from "../common/AppButton";
import { FormStatus } from "./FormStatus";
import { RunningTotal } from "./RunningTotal";

const EvaluateButton = memo(function EvaluateButton({ isValid, onEvaluate }) {
  const { t } = useTranslation();
  const [runEvaluation, isSaving] = useAsyncAction(onEvaluate);
  return (
    <AppButton
      label={t("caseEntry.evaluate")}
      isDisabled={!isValid}
      isBusy={isSaving}
      onPress={runEvaluation}
    />
  );
});

function EvaluateAction({ onEvaluate }) {
  const isValid = useDeferredCaseForm(selectIsValid);
  return <EvaluateButton isValid={isValid} onEvaluate={onEvaluate} />;
}

/** Each part subscribes to the form itself, so a keystroke re-renders only what it changes. */
export function FormFooter({ onEvaluate }) {
  return (
    <ActionBar>
      <FormStatus />
      <View style={styles.row}>
        <RunningTotal />
        <View style={styles.button}>
          <EvaluateAction onEvaluate={onEvaluate} />
        </View>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  button: { flexGrow: 1, minWidth: "40%" },
});
