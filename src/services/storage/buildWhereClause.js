import { normalizeSearchText } from "../../utils/normalizeSearchText";

// A lower level number is a higher acuity.
const ACUITY_CONDITIONS = {
  same: "decisions.finalLevel = decisions.suggestedLevel",
  higher: "decisions.finalLevel < decisions.suggestedLevel",
  lower: "decisions.finalLevel > decisions.suggestedLevel",
};

/** Returns { sql, params } for the cases that match `filter` and are older than `cursor`. */
export function buildWhereClause(filter = {}, cursor = null) {
  const conditions = [];
  const params = [];

  function addCondition(condition, ...conditionParams) {
    conditions.push(condition);
    params.push(...conditionParams);
  }

  if (filter.state) {
    addCondition("cases.state = ?", filter.state);
  }
  if (filter.search) {
    const { text, complaintCodes = [] } = filter.search;
    const placeholders = complaintCodes.map(() => "?").join(", ");
    // Unlike LIKE, instr() has no wildcards.
    addCondition(
      `(instr(cases.searchText, ?) > 0 OR cases.complaint IN (${placeholders}))`,
      normalizeSearchText(text),
      ...complaintCodes,
    );
  }
  if (filter.suggestedLevel) {
    addCondition("evaluations.suggestedLevel = ?", filter.suggestedLevel);
  }
  if (filter.finalLevel) {
    addCondition("decisions.finalLevel = ?", filter.finalLevel);
  }
  if (filter.acuityChange) {
    addCondition(ACUITY_CONDITIONS[filter.acuityChange]);
  }
  if (filter.isDecided) {
    addCondition("cases.state <> 'draft'");
  }
  if (cursor) {
    addCondition("(cases.createdAt, cases.sequence) < (?, ?)", cursor.createdAt, cursor.sequence);
  }
  return { sql: conditions.length > 0 ? `WHERE ${conditions.join(" AND ")}` : "", params };
}
