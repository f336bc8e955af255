import { summarizeAgreement } from "../engine/agreement";
import { useCaseQuery } from "./useCaseQuery";

async function loadAgreement({ caseRepository }) {
  const countsByLevel = await caseRepository.countDecisionsByLevel();
  return { countsByLevel, summary: summarizeAgreement(countsByLevel) };
}

export function useAgreement() {
  return useCaseQuery(loadAgreement);
}
