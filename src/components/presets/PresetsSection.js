import { useState } from "react";
import { useTranslation } from "react-i18next";

import presets from "../../data/presets.json";
import { evaluateCase } from "../../engine/evaluateCase";
import { Banner } from "../common/Banner";
import { ListCard } from "../common/ListCard";
import { PresetComparison } from "./PresetComparison";
import { PresetOption } from "./PresetOption";

const COMPARED_COUNT = 2;

const PRESET_RECORDS = presets.map(({ nameKey, values }) => ({
  nameKey,
  triageCase: values,
  evaluation: evaluateCase(values, null),
}));

export function PresetsSection() {
  const { t } = useTranslation();
  const [selectedRecords, setSelectedRecords] = useState([]);

  // A third selection replaces the oldest one.
  const toggleRecord = (record) =>
    setSelectedRecords(
      selectedRecords.includes(record)
        ? selectedRecords.filter((selectedRecord) => selectedRecord !== record)
        : [...selectedRecords, record].slice(-COMPARED_COUNT),
    );

  return (
    <>
      <ListCard>
        {PRESET_RECORDS.map((record) => (
          <PresetOption
            key={record.nameKey}
            record={record}
            isSelected={selectedRecords.includes(record)}
            onPress={() => toggleRecord(record)}
          />
        ))}
      </ListCard>
      {selectedRecords.length === COMPARED_COUNT ? (
        <PresetComparison records={selectedRecords} />
      ) : (
        <Banner
          toneName="info"
          icon="git-compare"
          title={t(selectedRecords.length === 0 ? "compare.chooseTwo" : "compare.chooseOneMore")}
          message={t("compare.chooseMessage")}
        />
      )}
    </>
  );
}
