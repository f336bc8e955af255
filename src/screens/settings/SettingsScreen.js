import { useTranslation } from "react-i18next";

import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { DirectionWarning } from "../../components/common/DirectionWarning";
import { LanguagePicker } from "../../components/common/LanguagePicker";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { SectionTitle } from "../../components/common/SectionTitle";
import { DataCard } from "../../components/settings/DataCard";
import { ENGINE_VERSION } from "../../engine/thresholds";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { formatDate } from "../../i18n/formatDate";
import { useSettingsStore } from "../../stores/settingsStore";

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { hasRail } = useLayout();
  const acceptedAt = useSettingsStore((state) => state.disclaimerAcceptedAt);

  return (
    <ScreenFrame title={t("tab.Settings")}>
      <ScreenScroll hasBottomInset={hasRail}>
        <Card title={t("language.title")}>
          <LanguagePicker returnRoute="Settings" />
          <AppText size="caption" isSecondary>
            {t("language.restartNote")}
          </AppText>
        </Card>
        <DirectionWarning />
        <ListCard>
          <ListRow
            icon="thermometer-outline"
            title={t("field.tempC.label")}
            subtitle={t("settings.celsius")}
            accessory={
              <AppText isBold isSecondary>
                {t("field.tempC.unit")}
              </AppText>
            }
          />
        </ListCard>
        <SectionTitle title={t("settings.data")} />
        <DataCard />
        <SectionTitle title={t("settings.about")} />
        <ListCard>
          <ListRow
            icon="information-circle-outline"
            title={t("disclaimer.title")}
            subtitle={t("settings.acceptedAt", { date: formatDate(t, acceptedAt) })}
            onPress={() => navigation.navigate("DisclaimerReview")}
          />
        </ListCard>
        <AppText size="caption" isSecondary isCentered>
          {t("settings.versions", { appVersion, engineVersion: ENGINE_VERSION })}
        </AppText>
      </ScreenScroll>
    </ScreenFrame>
  );
}
