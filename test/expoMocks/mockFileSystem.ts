// expo-file-system on the local disk. Like the real module, it accepts only URIs, creates no parent
// directory, and throws on a missing source or an existing destination.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The space makes a URI differ from its path.
const rootPath = fs.mkdtempSync(join(tmpdir(), 'mileage sandbox-'));

class Entry {
  constructor(base, ...names) {
    this.path = join(fileURLToPath(base.uri ?? base), ...names);
    this.uri = pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }
}

class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(text) {
    return fs.promises.writeFile(this.path, text);
  }

  bytes() {
    return fs.promises.readFile(this.path);
  }

  open() {
    return { readBytes: async (count) => (await this.bytes()).subarray(0, count), close() {} };
  }

  copy(destination, { overwrite = false } = {}) {
    const mode = overwrite ? 0 : fs.constants.COPYFILE_EXCL;
    return fs.promises.copyFile(this.path, destination.path, mode);
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
}

const root = new Directory(pathToFileURL(rootPath).href);
const Paths = { cache: new Directory(root, 'Caches'), document: new Directory(root, 'Documents') };

export const fileSystemModule = { Directory, File, FileMode: { ReadOnly: 'r' }, Paths };
export const sqliteModule = { defaultDatabaseDirectory: join(Paths.document.path, 'SQLite') };

/** Gives each test of the calling file an empty sandbox. */
export function setUpSandbox() {
  beforeEach(() => {
    fs.mkdirSync(Paths.cache.path, { recursive: true });
    fs.mkdirSync(sqliteModule.defaultDatabaseDirectory, { recursive: true });
  });
  afterEach(() => root.delete());
}

/** Writes a file as another Expo module would, and returns its URI. */
export function writeCacheFile(directoryName, fileName, text) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  fs.writeFileSync(file.path, text);
  return file.uri;
}

export function readFileText(uri) {
  return fs.readFileSync(fileURLToPath(uri), 'utf8');
}

export function listSandboxFiles() {
  const entries = fs.readdirSync(rootPath, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
