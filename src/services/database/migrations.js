// Entry N takes a file from schemaVersion N to N + 1. A released entry never changes: add another.
// Entries are SQL alone, so that no later change to the app's code can change what they do.
export const migrations = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      hapticsEnabled INTEGER NOT NULL DEFAULT 1 CHECK (hapticsEnabled IN (0, 1)),
      theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
      disclaimerAcknowledged INTEGER NOT NULL DEFAULT 0 CHECK (disclaimerAcknowledged IN (0, 1)),
      needsScrub INTEGER NOT NULL DEFAULT 0 CHECK (needsScrub IN (0, 1)),
      schemaVersion INTEGER NOT NULL
    ) STRICT`,
    `INSERT INTO settings (id, schemaVersion) VALUES (1, 0)`,
    `CREATE TABLE triggers (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
      nameKey TEXT NOT NULL UNIQUE,
      isPreset INTEGER NOT NULL CHECK (isPreset IN (0, 1)),
      archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
      sortOrder INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      techniqueId TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      utcOffsetMinutes INTEGER NOT NULL,
      localDate TEXT NOT NULL AS (date(startedAt, utcOffsetMinutes || ' minutes')) STORED,
      endedAt TEXT CHECK (endedAt >= startedAt),
      completed INTEGER NOT NULL CHECK (completed IN (0, 1)),
      feelingAfter INTEGER CHECK (feelingAfter BETWEEN 1 AND 10)
    ) STRICT`,
    `CREATE INDEX sessionsByDate ON sessions (localDate)`,
    `CREATE TABLE episodes (
      id TEXT PRIMARY KEY,
      occurredAt TEXT NOT NULL,
      utcOffsetMinutes INTEGER NOT NULL,
      localDate TEXT NOT NULL AS (date(occurredAt, utcOffsetMinutes || ' minutes')) STORED,
      loggedAt TEXT NOT NULL,
      timing TEXT NOT NULL CHECK (timing IN ('before', 'during', 'after')),
      intensity INTEGER NOT NULL CHECK (intensity BETWEEN 1 AND 10),
      exerciseSessionId TEXT REFERENCES sessions (id) ON DELETE SET NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      notes TEXT CHECK (length(notes) <= 2000)
    ) STRICT`,
    `CREATE INDEX episodesInOrder ON episodes (localDate, occurredAt, id, intensity)`,
    `CREATE INDEX episodesBySession ON episodes (exerciseSessionId) WHERE exerciseSessionId IS NOT NULL`,
    `CREATE TABLE episodeTriggers (
      episodeId TEXT NOT NULL REFERENCES episodes (id) ON DELETE CASCADE,
      triggerId TEXT NOT NULL REFERENCES triggers (id) ON DELETE CASCADE,
      PRIMARY KEY (episodeId, triggerId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX episodeTriggersByTrigger ON episodeTriggers (triggerId)`,
    `CREATE TABLE episodeTechniques (
      episodeId TEXT NOT NULL REFERENCES episodes (id) ON DELETE CASCADE,
      techniqueId TEXT NOT NULL,
      helped INTEGER NOT NULL CHECK (helped IN (0, 1)),
      PRIMARY KEY (episodeId, techniqueId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE drafts (
      id TEXT PRIMARY KEY,
      updatedAt TEXT NOT NULL,
      body TEXT NOT NULL CHECK (json_valid(body))
    ) STRICT`,
  ],
  [
    `ALTER TABLE settings ADD COLUMN sound TEXT NOT NULL DEFAULT 'off' CHECK (sound IN ('off', 'tones', 'voice'))`,
    `ALTER TABLE settings ADD COLUMN noHolds INTEGER NOT NULL DEFAULT 0 CHECK (noHolds IN (0, 1))`,
    `ALTER TABLE settings ADD COLUMN routines TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(routines))`,
    `UPDATE settings SET routines = (
      SELECT json_group_object(techniqueId, json('{"isIntroKnown":true}'))
      FROM (SELECT DISTINCT techniqueId FROM sessions WHERE completed AND techniqueId IN ('box', 'pmr'))
    )`,
    ...[
      ["strategies", "episodeStrategies", "strategyId", "helped INTEGER NOT NULL CHECK (helped IN (0, 1)),"],
      ["signs", "episodeSigns", "signId", ""],
    ].flatMap(([tags, links, column, extraColumn]) => [
      `CREATE TABLE ${tags} (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
        nameKey TEXT NOT NULL UNIQUE,
        isPreset INTEGER NOT NULL CHECK (isPreset IN (0, 1)),
        archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
        sortOrder INTEGER NOT NULL
      ) STRICT`,
      `CREATE TABLE ${links} (
        episodeId TEXT NOT NULL REFERENCES episodes (id) ON DELETE CASCADE,
        ${column} TEXT NOT NULL REFERENCES ${tags} (id) ON DELETE CASCADE,
        ${extraColumn}
        PRIMARY KEY (episodeId, ${column})
      ) STRICT, WITHOUT ROWID`,
      `CREATE INDEX ${links}ByTag ON ${links} (${column})`,
    ]),
    `DROP INDEX episodesInOrder`,
    `CREATE INDEX episodesInOrder ON episodes (localDate, occurredAt, loggedAt, id, intensity, utcOffsetMinutes)`,
    `UPDATE episodes SET notes = NULL WHERE trim(notes, char(9, 10, 11, 12, 13, 32, 160, 12288)) = ''`,
    `ALTER TABLE settings ADD COLUMN lastCopyAt TEXT`,
    `CREATE TABLE noteKeys (
      episodeId TEXT PRIMARY KEY REFERENCES episodes (id) ON DELETE CASCADE,
      key TEXT NOT NULL
    ) STRICT`,
    `UPDATE drafts SET body = json_insert(
      body, '$.strategies', json('{}'), '$.signIds', json('[]'), '$.strategyName', '', '$.signName', ''
    )`,
  ],
  [
    `UPDATE settings SET routines = json_patch(routines, '{"breath478":{"isIntroKnown":true}}')
      WHERE EXISTS (SELECT 1 FROM sessions WHERE completed AND techniqueId = 'breath478')`,
    `ALTER TABLE episodes ADD COLUMN notesEditedAt TEXT`,
    `UPDATE episodes SET notesEditedAt = updatedAt WHERE notes NOT NULL`,
    `CREATE TABLE episodeEarlierSessions (
      episodeId TEXT NOT NULL REFERENCES episodes (id) ON DELETE CASCADE,
      sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
      PRIMARY KEY (episodeId, sessionId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX episodeEarlierSessionsBySession ON episodeEarlierSessions (sessionId)`,
    `UPDATE drafts SET body = json_insert(
      json_remove(body, '$.session'),
      '$.sessions', json(iif(json_type(body, '$.session') = 'object', json_array(body -> 'session'), '[]'))
    )`,
    `UPDATE drafts SET body = json_set(body, '$.isOutdated', json('true'))
      WHERE updatedAt < (SELECT updatedAt FROM episodes WHERE episodes.id = drafts.id)`,
    `CREATE TABLE reactions (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
      nameKey TEXT NOT NULL UNIQUE,
      isPreset INTEGER NOT NULL CHECK (isPreset IN (0, 1)),
      archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
      sortOrder INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE episodeReactions (
      episodeId TEXT NOT NULL REFERENCES episodes (id) ON DELETE CASCADE,
      reactionId TEXT NOT NULL REFERENCES reactions (id) ON DELETE CASCADE,
      PRIMARY KEY (episodeId, reactionId)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX episodeReactionsByTag ON episodeReactions (reactionId)`,
    `UPDATE drafts SET body = json_insert(body, '$.reactionIds', json('[]'), '$.reactionName', '')`,
    `ALTER TABLE settings ADD COLUMN plan TEXT CHECK (length(plan) <= 1000)`,
    `ALTER TABLE settings ADD COLUMN planEditedAt TEXT`,
    `ALTER TABLE settings ADD COLUMN planDraft TEXT`,
    `ALTER TABLE settings ADD COLUMN currentBreak TEXT NOT NULL DEFAULT 'null' CHECK (json_valid(currentBreak))`,
    `ALTER TABLE sessions ADD COLUMN visitId TEXT`,
    `ALTER TABLE sessions ADD COLUMN isDismissed INTEGER NOT NULL DEFAULT 0 CHECK (isDismissed IN (0, 1))`,
  ],
];
