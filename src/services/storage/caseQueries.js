import { CASE_STATES, LEVELS } from "../../engine/caseFields";
import { buildWhereClause } from "./buildWhereClause";
import { CASE_COLUMNS, DECISION_COLUMNS, EVALUATION_COLUMNS, parseRecordRow } from "./recordRows";

const DEFAULT_PAGE_SIZE = 50;

// CROSS JOIN keeps cases as the outer loop, so a page is read in index order without a sort.
const RECORD_TABLES = `cases
  CROSS JOIN evaluations ON evaluations.caseId = cases.id
  LEFT JOIN decisions ON decisions.caseId = cases.id`;

const RECORD_COLUMNS = [
  ...CASE_COLUMNS,
  ...EVALUATION_COLUMNS.map((column) => `evaluations.${column} AS ${column}`),
  ...DECISION_COLUMNS,
].join(", ");

const LIST_ITEM_COLUMNS = `id, label, complaint, state, createdAt,
  evaluations.suggestedLevel AS suggestedLevel, finalLevel, overrideReason`;

const STATE_COUNT_COLUMNS = CASE_STATES.map(
  (state) => `count(*) FILTER (WHERE state = '${state}') AS ${state}`,
).join(", ");

async function selectPage(connection, columns, { filter, cursor, limit = DEFAULT_PAGE_SIZE }) {
  const where = buildWhereClause(filter, cursor);
  // One extra row shows whether another page exists.
  const rows = await connection.getAllAsync(
    `SELECT sequence, ${columns} FROM ${RECORD_TABLES} ${where.sql}
     ORDER BY createdAt DESC, sequence DESC LIMIT ?`,
    [...where.params, limit + 1],
  );
  const lastRow = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(({ sequence, ...item }) => item),
    nextCursor:
      rows.length > limit ? { createdAt: lastRow.createdAt, sequence: lastRow.sequence } : null,
  };
}

export async function getRecord(connection, caseId) {
  const row = await connection.getFirstAsync(
    `SELECT ${RECORD_COLUMNS} FROM ${RECORD_TABLES} WHERE id = ?`,
    [caseId],
  );
  return row && parseRecordRow(row);
}

export function listCases(connection, { filter, cursor, limit } = {}) {
  return selectPage(connection, LIST_ITEM_COLUMNS, { filter, cursor, limit });
}

export async function listRecords(connection, { cursor, limit } = {}) {
  const { items, nextCursor } = await selectPage(connection, RECORD_COLUMNS, { cursor, limit });
  return { items: items.map(parseRecordRow), nextCursor };
}

/** Applies `filter.search` and no other key of `filter`. */
export function countCasesByState(connection, filter = {}) {
  const where = buildWhereClause({ search: filter.search });
  return connection.getFirstAsync(
    `SELECT ${STATE_COUNT_COLUMNS} FROM cases ${where.sql}`,
    where.params,
  );
}

export async function countCasesSince(connection, isoTime) {
  const { caseCount } = await connection.getFirstAsync(
    "SELECT count(*) AS caseCount FROM cases WHERE createdAt >= ?",
    [isoTime],
  );
  return caseCount;
}

/** Returns counts indexed as [suggestedLevel - 1][finalLevel - 1]. */
export async function countDecisionsByLevel(connection) {
  const rows = await connection.getAllAsync(
    `SELECT suggestedLevel, finalLevel, count(*) AS decisionCount
     FROM decisions GROUP BY suggestedLevel, finalLevel`,
  );
  const counts = LEVELS.map(() => LEVELS.map(() => 0));
  for (const { suggestedLevel, finalLevel, decisionCount } of rows) {
    counts[suggestedLevel - 1][finalLevel - 1] = decisionCount;
  }
  return counts;
}
