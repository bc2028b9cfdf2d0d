import { existsSync, readFileSync } from 'node:fs';

const WRITE_PATTERN = /^\s*(INSERT|DELETE|BEGIN|COMMIT|VACUUM)/;

export function isWriteStatement(sql) {
  return WRITE_PATTERN.test(sql);
}

/** Returns an array that receives each later statement as `{ sql, parameters }`. */
export function recordStatements(services) {
  const statements = [];
  services.sqlite.onStatement = (sql, parameters) => statements.push({ sql, parameters });
  return statements;
}

/** Makes the next statement that matches `pattern` fail as it would on a full disk. */
export function failNextStatement(services, pattern = WRITE_PATTERN) {
  services.sqlite.onStatement = (sql) => {
    if (!pattern.test(sql)) return;
    services.sqlite.onStatement = null;
    throw new Error('database or disk is full');
  };
}

/** Makes every write fail until `sqlite.onStatement` is reset. */
export function simulateFullDisk(services) {
  services.sqlite.onStatement = (sql) => {
    if (isWriteStatement(sql)) throw new Error('database or disk is full');
  };
}

/** Makes every read and write fail until `sqlite.onStatement` is reset. */
export function simulateDiskError(services) {
  services.sqlite.onStatement = () => {
    throw new Error('disk I/O error');
  };
}

/** Returns true if `text` occurs in the bytes of the database file or of its WAL. */
export function hasStoredText(databasePath, text) {
  return [databasePath, `${databasePath}-wal`]
    .filter(existsSync)
    .some((path) => readFileSync(path).includes(text));
}
