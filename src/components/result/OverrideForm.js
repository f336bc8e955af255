import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BANNER_APPEARANCES } from "../../constants/bannerAppearances";
import { SPACING } from "../../constants/theme";
import { TEXT_FIELDS } from "../../engine/caseFields";
import { isErrorVisible } from "../../engine/caseForm";
import { isLowerAcuityOverride, parseOverride } from "../../engine/override";
import { countCharacters } from "../../engine/parseTextInput";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatInputError } from "../../i18n/caseText";
import { formatBanner } from "../../i18n/evaluationText";
import { AppButton } from "../common/AppButton";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { ButtonRow } from "../common/ButtonRow";
import { FieldLabel } from "../common/FieldLabel";
import { FieldMessage } from "../common/FieldMessage";
import { LevelPicker } from "../common/LevelPicker";
import { TextField } from "../common/TextField";

function LowerAcuityBanner({ record }) {
  const { t } = useTranslation();
  const text = formatBanner(t, "lowerAcuityOverride", record);
  useAnnouncement(text.title);
  return <Banner {...BANNER_APPEARANCES.lowerAcuityOverride} {...text} />;
}

/** `input` is { finalLevel, reasonText }. `onSave` is called only with a valid override. */
export function OverrideForm({
  record,
  input,
  isSaving,
  onChange,
  onReasonLayout,
  onCancel,
  onSave,
}) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { suggestedLevel } = record.evaluation;
  const { finalLevel, reasonText } = input;
  const { overrideReason, levelError, reasonError } = parseOverride({ ...input, suggestedLevel });

  const captions = { [suggestedLevel]: t("level.suggested") };
  if (levelError === null) {
    captions[finalLevel] = t(`level.name.${finalLevel}`);
  }

  const submitOverride = () => {
    setIsSubmitted(true);
    if (levelError === null && reasonError === null) {
      onSave(finalLevel, overrideReason);
    }
  };

  return (
    <>
      <View style={styles.field}>
        <FieldLabel>{t("level.finalLevel")}</FieldLabel>
        <LevelPicker
          label={t("level.finalLevel")}
          value={finalLevel}
          captions={captions}
          onChange={(level) => onChange({ ...input, finalLevel: level })}
        />
        <FieldMessage
          error={isErrorVisible(levelError, isSubmitted) ? t(`override.${levelError.code}`) : null}
        />
      </View>
      {isLowerAcuityOverride(finalLevel, suggestedLevel) && <LowerAcuityBanner record={record} />}
      <View onLayout={onReasonLayout}>
        <TextField
          multiline
          InputComponent={BottomSheetTextInput}
          label={t("override.reason")}
          labelAccessory={
            <AppText size="caption" isSecondary>
              {`${countCharacters(reasonText)} / ${TEXT_FIELDS.overrideReason.maxLength}`}
            </AppText>
          }
          value={reasonText}
          hint={t("override.reasonHint", TEXT_FIELDS.overrideReason)}
          error={
            isErrorVisible(reasonError, isSubmitted)
              ? formatInputError(t, "overrideReason", reasonError)
              : null
          }
          onChangeText={(text) => onChange({ ...input, reasonText: text })}
        />
      </View>
      <ButtonRow>
        <AppButton label={t("common.cancel")} variant="outline" onPress={onCancel} />
        <AppButton label={t("common.save")} isBusy={isSaving} onPress={submitOverride} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
