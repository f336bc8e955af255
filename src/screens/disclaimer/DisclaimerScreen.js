import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionBar } from "../../components/common/ActionBar";
import { AppButton } from "../../components/common/AppButton";
import { AppText } from "../../components/common/AppText";
import { CheckMark } from "../../components/common/CheckMark";
import { DirectionWarning } from "../../components/common/DirectionWarning";
import { LanguagePicker } from "../../components/common/LanguagePicker";
import { SafeEdges } from "../../components/common/SafeEdges";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { Touchable } from "../../components/common/Touchable";
import { DisclaimerContent } from "../../components/disclaimer/DisclaimerContent";
import { SPACING } from "../../constants/theme";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { acceptDisclaimer } from "../../services/acceptDisclaimer";

export function DisclaimerScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { isNarrow } = useLayout();
  const [isChecked, setIsChecked] = useState(false);
  const [saveAcceptance] = useAsyncAction(() => acceptDisclaimer(services));

  return (
    <ScreenFrame header={<SafeEdges hasTop />}>
      <StatusBar style="auto" />
      <ScreenScroll>
        <LanguagePicker returnRoute="Home" style={!isNarrow && styles.languagePicker} />
        <DirectionWarning />
        <DisclaimerContent />
      </ScreenScroll>
      <ActionBar>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => setIsChecked(!isChecked)}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isChecked} />
          <AppText isBold style={styles.checkboxLabel}>
            {t("disclaimer.understand")}
          </AppText>
        </Touchable>
        <AppButton
          label={t("disclaimer.continue")}
          isDisabled={!isChecked}
          onPress={saveAcceptance}
        />
      </ActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  languagePicker: { alignSelf: "flex-end", width: "50%" },
  checkbox: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  checkboxLabel: { flex: 1 },
});
