import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

import { decideCase } from "../services/caseService";
import { showToast } from "../stores/toastStore";
import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

/**
 * Returns [saveDecision, isSaving]. `saveDecision(finalLevel, overrideReason)` stores the decision
 * and resets the stack, so that Back cannot reach the form or the Result of a decided case.
 */
export function useDecision(caseId) {
  const services = useServices();
  const navigation = useNavigation();

  return useAsyncAction(async (finalLevel, overrideReason) => {
    await decideCase(services, { caseId, finalLevel, overrideReason });
    Keyboard.dismiss();

    const [tabsRoute] = navigation.getState().routes;
    if (overrideReason === null) {
      const homeRoute = { ...tabsRoute, params: { screen: "Home" } };
      navigation.reset({ index: 0, routes: [homeRoute] });
      showToast("toast.confirmed");
    } else {
      navigation.reset({
        index: 1,
        routes: [tabsRoute, { name: "CaseDetail", params: { caseId } }],
      });
      showToast("toast.overridden");
    }
  });
}
