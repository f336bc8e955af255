import * as SQLite from "expo-sqlite";

import { saveDecision, saveDraft } from "../src/services/storage/caseWrites";
import { createDatabase } from "../src/services/storage/createDatabase";
import { insertSampleCases } from "./sampleCases";

/** Inserts in one transaction, which is far faster but notifies no screen. Reload afterwards. */
export async function bulkInsertSampleCases(caseCount) {
  const database = createDatabase(SQLite);
  await database.open();
  await database.withTransaction((connection) => {
    const writer = {
      saveDraft: (triageCase, evaluation) => saveDraft(connection, triageCase, evaluation),
      saveDecision: (decision) => saveDecision(connection, decision),
    };
    return insertSampleCases(writer, caseCount, new Date());
  });
}
