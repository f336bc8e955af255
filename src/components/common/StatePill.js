import { useTranslation } from "react-i18next";

import { Pill } from "./Pill";

const STATE_APPEARANCES = {
  draft: { toneName: "warning", icon: "create-outline" },
  confirmed: { toneName: "confirmed", icon: "checkmark-circle" },
  overridden: { toneName: "overridden", icon: "swap-vertical" },
};

export function StatePill({ state }) {
  const { t } = useTranslation();
  return <Pill {...STATE_APPEARANCES[state]} label={t(`caseState.${state}`)} />;
}
