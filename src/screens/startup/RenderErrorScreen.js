import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../components/common/AppButton";
import { FailureFrame } from "../../components/startup/FailureFrame";

export function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  // The splash screen is still visible if the first screen failed to render.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <FailureFrame
      icon="alert-circle-outline"
      title={t("renderError.title")}
      message={t("renderError.message")}
    >
      <AppButton
        label={t("renderError.recover")}
        icon="home-outline"
        onPress={resetErrorBoundary}
      />
    </FailureFrame>
  );
}
