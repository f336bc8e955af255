import { useTranslation } from "react-i18next";

import presets from "../../data/presets.json";
import { formatAge, formatFieldValue } from "../../i18n/caseText";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

const PRESET_ICONS = {
  "chest-pain": "heart-outline",
  "low-spo2": "pulse-outline",
  "peds-fever": "thermometer-outline",
  "minor-wound": "bandage-outline",
  "older-confusion": "help-circle-outline",
};

export function PresetList({ onSelect }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {presets.map(({ id, nameKey, values }) => (
        <ListRow
          key={id}
          testID={`preset-${id}`}
          icon={PRESET_ICONS[id]}
          title={t(nameKey)}
          subtitle={t(`presetSummary.${id}`, {
            age: formatAge(t, values.ageYears),
            pain: formatFieldValue(t, "pain", values.pain),
            spo2: formatFieldValue(t, "spo2", values.spo2),
            tempC: formatFieldValue(t, "tempC", values.tempC),
          })}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListCard>
  );
}
