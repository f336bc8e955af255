import * as queries from "./caseQueries";
import * as writes from "./caseWrites";
import { VacuumError } from "./errors";

export function createCaseRepository({ withConnection, withTransaction }) {
  const listeners = new Set();

  function runQuery(query, ...args) {
    return withConnection((connection) => query(connection, ...args));
  }

  function runWrite(write, ...args) {
    return withTransaction((connection) => write(connection, ...args));
  }

  function notifyListeners() {
    [...listeners].forEach((listener) => listener());
  }

  // secure_delete overwrites a deleted row, but not the stale copies left by page rebalancing.
  // VACUUM cannot run in a transaction: if it fails, the deletion stays committed.
  async function vacuumDatabase() {
    try {
      await withConnection((connection) => connection.execAsync("VACUUM"));
    } catch (error) {
      throw new VacuumError(error);
    }
  }

  return {
    getRecord: (caseId) => runQuery(queries.getRecord, caseId),
    listCases: (pageRequest) => runQuery(queries.listCases, pageRequest),
    listRecords: (pageRequest) => runQuery(queries.listRecords, pageRequest),
    countCasesByState: (filter) => runQuery(queries.countCasesByState, filter),
    countCasesSince: (isoTime) => runQuery(queries.countCasesSince, isoTime),
    countDecisionsByLevel: () => runQuery(queries.countDecisionsByLevel),

    async saveDraft(triageCase, evaluation) {
      await runWrite(writes.saveDraft, triageCase, evaluation);
      notifyListeners();
    },

    async saveDecision(decision) {
      await runWrite(writes.saveDecision, decision);
      notifyListeners();
    },

    async deleteCase(caseId) {
      await runWrite(writes.deleteCase, caseId);
      await vacuumDatabase().finally(notifyListeners);
    },

    async deleteAllCases() {
      await runWrite(writes.deleteAllCases);
      await vacuumDatabase().finally(notifyListeners);
    },

    /** Calls `listener` after each committed write. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
