import { useTranslation } from "react-i18next";

import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { DisclaimerContent } from "../../components/disclaimer/DisclaimerContent";

export function DisclaimerReviewScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("disclaimer.title")} hasBackButton>
      <ScreenScroll hasBottomInset>
        <DisclaimerContent />
      </ScreenScroll>
    </ScreenFrame>
  );
}
