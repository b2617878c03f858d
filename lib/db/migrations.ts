/**
 * Script N takes the database from version N to N + 1. A released script never changes: add another.
 * Columns are named as the backup's fields are.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE groups (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL,
    plantCount INTEGER,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE fertilizers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    dosageAmount REAL,
    dosageUnit TEXT NOT NULL,
    cycleDays INTEGER,
    photoUri TEXT,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE feedingEvents (
    id TEXT PRIMARY KEY NOT NULL,
    fertilizerId TEXT REFERENCES fertilizers ON DELETE SET NULL,
    fertilizerName TEXT NOT NULL,
    amount REAL,
    unit TEXT,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX feedingEventsByDate ON feedingEvents (date, time);
  CREATE INDEX feedingEventsByFertilizer ON feedingEvents (fertilizerId);

  -- fertilizerId, date and time repeat the event's, so that a pair's last feeding and a page of a group's
  -- history are each one index lookup, however long the history is.
  CREATE TABLE eventGroups (
    eventId TEXT NOT NULL REFERENCES feedingEvents ON DELETE CASCADE,
    groupId TEXT REFERENCES groups ON DELETE SET NULL,
    groupName TEXT NOT NULL,
    fertilizerId TEXT REFERENCES fertilizers ON DELETE SET NULL,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    UNIQUE (eventId, groupId)
  );
  CREATE INDEX eventGroupsByGroup ON eventGroups (groupId, date, time);
  CREATE INDEX eventGroupsByPair ON eventGroups (fertilizerId, groupId, date);

  CREATE TABLE schedules (
    groupId TEXT NOT NULL REFERENCES groups ON DELETE CASCADE,
    fertilizerId TEXT NOT NULL REFERENCES fertilizers ON DELETE CASCADE,
    enabled INTEGER NOT NULL DEFAULT 1,
    lastFedDate TEXT,
    nextDueDate TEXT,
    remindOn TEXT,
    notificationId TEXT,
    PRIMARY KEY (groupId, fertilizerId)
  );
  CREATE INDEX schedulesByFertilizer ON schedules (fertilizerId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    remindersEnabled INTEGER NOT NULL,
    reminderTime TEXT NOT NULL,
    followUps INTEGER NOT NULL,
    pausedUntil TEXT,
    theme TEXT NOT NULL,
    language TEXT NOT NULL,
    schemaVersion INTEGER NOT NULL
  );

  CREATE TABLE answeredOffers (offer TEXT PRIMARY KEY NOT NULL);
  `,
  // Adding a column rewrites no row, so ten years migrate as fast as one.
  `
  ALTER TABLE fertilizers ADD COLUMN dosagePer TEXT;
  ALTER TABLE feedingEvents ADD COLUMN per TEXT;
  ALTER TABLE schedules ADD COLUMN cycleDays INTEGER;
  ALTER TABLE schedules ADD COLUMN dosageAmount REAL;
  ALTER TABLE schedules ADD COLUMN dosageUnit TEXT;
  ALTER TABLE schedules ADD COLUMN dosagePer TEXT;
  ALTER TABLE schedules ADD COLUMN plannedOn TEXT;
  `,
  // `plannedAfter` depends on the day of the upgrade, so `prepareDatabase` fills it in.
  `
  ALTER TABLE groups ADD COLUMN feedingMonths TEXT;
  ALTER TABLE groups ADD COLUMN pausedUntil TEXT;
  ALTER TABLE fertilizers ADD COLUMN feedingMonths TEXT;
  ALTER TABLE schedules ADD COLUMN plannedAfter TEXT;
  UPDATE schedules SET plannedOn = remindOn WHERE remindOn > nextDueDate;
  ALTER TABLE schedules DROP COLUMN remindOn;
  ALTER TABLE settings ADD COLUMN remindingSince TEXT;
  ALTER TABLE settings ADD COLUMN suggestExportOn TEXT;
  ALTER TABLE settings ADD COLUMN awaitsPermission INTEGER NOT NULL DEFAULT 0;
  DELETE FROM answeredOffers WHERE offer = 'unblock';
  `,
];
