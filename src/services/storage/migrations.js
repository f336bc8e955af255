const CREATE_SCHEMA = `
  CREATE TABLE cases (
    sequence INTEGER PRIMARY KEY, -- Insertion order; breaks ties in createdAt.
    id TEXT NOT NULL UNIQUE,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    sourcePresetId TEXT,
    ageYears INTEGER NOT NULL CHECK (ageYears BETWEEN 0 AND 120),
    complaint TEXT NOT NULL CHECK (length(complaint) BETWEEN 1 AND 120),
    respRate INTEGER CHECK (respRate BETWEEN 0 AND 80),
    spo2 INTEGER CHECK (spo2 BETWEEN 50 AND 100),
    onOxygen INTEGER NOT NULL CHECK (onOxygen IN (0, 1)),
    systolicBp INTEGER CHECK (systolicBp BETWEEN 40 AND 300),
    heartRate INTEGER CHECK (heartRate BETWEEN 20 AND 250),
    tempC REAL CHECK (tempC BETWEEN 30 AND 45 AND abs(tempC * 10 - round(tempC * 10)) < 1e-6),
    consciousness TEXT NOT NULL CHECK (consciousness IN ('A', 'C', 'V', 'P', 'U')),
    pain INTEGER CHECK (pain BETWEEN 0 AND 10),
    lifesaving INTEGER NOT NULL CHECK (lifesaving IN (0, 1)),
    highRisk INTEGER NOT NULL CHECK (highRisk IN (0, 1)),
    resources TEXT NOT NULL CHECK (resources IN ('0', '1', '2plus')),
    state TEXT NOT NULL CHECK (state IN ('draft', 'confirmed', 'overridden')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;

  -- Includes the searched columns, so that a search reads only the matching table rows.
  CREATE INDEX casesByTime ON cases (createdAt, sequence, state, complaint, searchText);
  CREATE INDEX casesByState ON cases (state, createdAt);

  CREATE TABLE evaluations (
    caseId TEXT NOT NULL PRIMARY KEY REFERENCES cases (id) ON DELETE CASCADE,
    engineVersion TEXT NOT NULL,
    news2Total INTEGER CHECK (news2Total >= 0),
    news2Parts TEXT NOT NULL,
    news2Band TEXT NOT NULL
      CHECK (news2Band IN ('low', 'lowMedium', 'medium', 'high', 'notApplicable')),
    suggestedLevel INTEGER NOT NULL CHECK (suggestedLevel BETWEEN 1 AND 5),
    reasons TEXT NOT NULL,
    banners TEXT NOT NULL,
    evaluatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE decisions (
    caseId TEXT NOT NULL PRIMARY KEY REFERENCES cases (id) ON DELETE CASCADE,
    -- Copied from the evaluation, which is immutable once the case is decided.
    suggestedLevel INTEGER NOT NULL CHECK (suggestedLevel BETWEEN 1 AND 5),
    finalLevel INTEGER NOT NULL CHECK (finalLevel BETWEEN 1 AND 5),
    overrideReason TEXT CHECK (length(overrideReason) BETWEEN 10 AND 500),
    decidedAt TEXT NOT NULL,
    CONSTRAINT confirmationKeepsLevel
      CHECK (overrideReason IS NOT NULL OR finalLevel = suggestedLevel),
    CONSTRAINT overrideChangesLevel
      CHECK (overrideReason IS NULL OR finalLevel <> suggestedLevel)
  ) STRICT;

  CREATE INDEX decisionsByLevel ON decisions (suggestedLevel, finalLevel);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT CHECK (language IN ('en', 'ar')),
    disclaimerAcceptedAt TEXT,
    pendingRestartRoute TEXT
  ) STRICT;

  INSERT INTO settings (id) VALUES (1);
`;

// Append only: MIGRATIONS[n] upgrades schema version n to n + 1. Limits are literal values,
// because a released migration must not change when a constant does.
export const MIGRATIONS = [CREATE_SCHEMA];
