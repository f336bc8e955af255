import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listCells } from "../../engine/agreement";
import { compareAcuity } from "../../engine/compareAcuity";
import { formatReviewFilter } from "../../i18n/reviewText";
import { CountRow } from "../common/CountRow";

/** The non-empty cells of the matrix as rows, for a screen that is too narrow for six columns. */
export function AgreementList({ countsByLevel, onOpen }) {
  const { t } = useTranslation();
  return (
    <View>
      {listCells(countsByLevel)
        .filter(({ count }) => count > 0)
        .map(({ count, ...filter }) => (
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
