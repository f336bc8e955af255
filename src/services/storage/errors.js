export class NewerDatabaseError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`Schema version ${storedVersion} is newer than supported version ${supportedVersion}.`);
    this.name = "NewerDatabaseError";
  }
}

export class CaseNotFoundError extends Error {
  constructor(caseId) {
    super(`Case ${caseId} does not exist.`);
    this.name = "CaseNotFoundError";
  }
}

export class CaseDecidedError extends Error {
  constructor(caseId) {
    super(`Case ${caseId} already has a decision and cannot be changed.`);
    this.name = "CaseDecidedError";
  }
}

export class VacuumError extends Error {
  constructor(cause) {
    super(`The deletion is committed, but VACUUM failed: ${cause.message}`, { cause });
    this.name = "VacuumError";
  }
}
