import { useTranslation } from "react-i18next";

import { CaseDetail } from "../../components/caseDetail/CaseDetail";
import { ScreenFrame } from "../../components/common/ScreenFrame";

export function CaseDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("caseDetail.title")} hasBackButton hasDemoStrip>
      <CaseDetail caseId={params.caseId} onClose={navigation.goBack} />
    </ScreenFrame>
  );
}
