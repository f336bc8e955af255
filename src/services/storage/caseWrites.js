import { CaseDecidedError, CaseNotFoundError } from "./errors";
import { createDraftRow, createEvaluationRow } from "./recordRows";

// Each function here expects its caller to hold a transaction.

function buildUpsertSql(table, row, { keyColumn, preservedColumns = [] }) {
  const columns = Object.keys(row);
  const assignments = columns
    .filter((column) => column !== keyColumn && !preservedColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns.join(", ")})
    VALUES (${columns.map(() => "?").join(", ")})
    ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(", ")}`;
}

export async function saveDraft(connection, triageCase, evaluation) {
  const caseRow = createDraftRow(triageCase);
  const caseSql = buildUpsertSql("cases", caseRow, {
    keyColumn: "id",
    preservedColumns: ["createdAt"],
  });
  const { changes } = await connection.runAsync(
    `${caseSql} WHERE cases.state = 'draft'`,
    Object.values(caseRow),
  );
  if (changes === 0) {
    throw new CaseDecidedError(triageCase.id);
  }

  const evaluationRow = createEvaluationRow(triageCase.id, evaluation);
  await connection.runAsync(
    buildUpsertSql("evaluations", evaluationRow, { keyColumn: "caseId" }),
    Object.values(evaluationRow),
  );
}

export async function saveDecision(connection, decision) {
  const { caseId, finalLevel, overrideReason = null, decidedAt } = decision;
  const storedCase = await connection.getFirstAsync(
    "SELECT state, suggestedLevel FROM cases JOIN evaluations ON caseId = id WHERE id = ?",
    [caseId],
  );
  if (!storedCase) {
    throw new CaseNotFoundError(caseId);
  }
  if (storedCase.state !== "draft") {
    throw new CaseDecidedError(caseId);
  }

  // The table's constraints check finalLevel and overrideReason against suggestedLevel.
  await connection.runAsync(
    `INSERT INTO decisions (caseId, suggestedLevel, finalLevel, overrideReason, decidedAt)
     VALUES (?, ?, ?, ?, ?)`,
    [caseId, storedCase.suggestedLevel, finalLevel, overrideReason, decidedAt],
  );
  await connection.runAsync("UPDATE cases SET state = ?, updatedAt = ? WHERE id = ?", [
    overrideReason === null ? "confirmed" : "overridden",
    decidedAt,
    caseId,
  ]);
}

// The evaluation and the decision are deleted by ON DELETE CASCADE.
export async function deleteCase(connection, caseId) {
  await connection.runAsync("DELETE FROM cases WHERE id = ?", [caseId]);
}

// Emptying the child tables first is faster than a cascade for each case.
export async function deleteAllCases(connection) {
  await connection.execAsync("DELETE FROM decisions; DELETE FROM evaluations; DELETE FROM cases;");
}
