import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LEVELS } from "../../engine/caseFields";
import { compareAcuity } from "../../engine/override";
import { formatReviewFilter } from "../../i18n/reviewText";
import { CountRow } from "../common/CountRow";

/** The non-empty cells of the matrix as rows, for a screen that is too narrow for six columns. */
export function AgreementList({ countsByLevel, onOpen }) {
  const { t } = useTranslation();
  const cells = LEVELS.flatMap((suggestedLevel) =>
    LEVELS.map((finalLevel) => ({
      filter: { suggestedLevel, finalLevel },
      count: countsByLevel[suggestedLevel - 1][finalLevel - 1],
    })),
  );

  return (
    <View>
      {cells
        .filter(({ count }) => count > 0)
        .map(({ filter, count }) => (
          <CountRow
            key={`${filter.suggestedLevel}-${filter.finalLevel}`}
            acuity={compareAcuity(filter.finalLevel, filter.suggestedLevel)}
            label={formatReviewFilter(t, filter)}
            count={count}
            onPress={() => onOpen(filter)}
          />
        ))}
    </View>
  );
}
