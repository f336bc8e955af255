import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { duplicateCase } from "../../services/caseService";
import { showToast } from "../../stores/toastStore";
import { ActionBar } from "../common/ActionBar";
import { AppButton } from "../common/AppButton";
import { ButtonRow } from "../common/ButtonRow";

export function CaseActions({ triageCase, onDelete }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const isDraft = triageCase.state === "draft";
  const getIcon = (name) => (isNarrow ? undefined : name);

  const [openDuplicate] = useAsyncAction(async () => {
    const id = await duplicateCase(services, triageCase);
    navigation.navigate("CaseEntry", { draft: { ...triageCase, id } });
    showToast("toast.duplicated");
  });

  return (
    <ActionBar>
      <ButtonRow>
        <AppButton
          label={t("common.delete")}
          icon={getIcon("trash-outline")}
          variant="dangerOutline"
          onPress={onDelete}
        />
        <AppButton
          label={t("caseDetail.duplicate")}
          icon={getIcon("copy-outline")}
          variant={isDraft ? "outline" : "primary"}
          onPress={openDuplicate}
        />
        {isDraft && (
          <AppButton
            label={t("caseDetail.edit")}
            icon={getIcon("create-outline")}
            variant="outline"
            onPress={() => navigation.navigate("CaseEntry", { draft: triageCase })}
          />
        )}
        {isDraft && (
          <AppButton
            label={t("caseDetail.decide")}
            onPress={() => navigation.navigate("Result", { caseId: triageCase.id })}
          />
        )}
      </ButtonRow>
    </ActionBar>
  );
}
