import { Directory, File, Paths } from 'expo-file-system';
import type { SnapshotStorage } from '../Services';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'snapshots');
}

function getFiles(name: string): [file: File, temporaryFile: File] {
  return [new File(getDirectory(), `${name}.json`), new File(getDirectory(), `${name}.tmp`)];
}

export const snapshotStorage: SnapshotStorage = {
  // `moveSync` deletes the old file before it renames the new one, so a crash can leave only the temporary file.
  readText: async (name) =>
    getFiles(name)
      .find((file) => file.exists)
      ?.text() ?? null,

  async replaceText(name, text) {
    const [file, temporaryFile] = getFiles(name);
    getDirectory().create({ idempotent: true });
    // After such a crash, the temporary file holds the previous text.
    if (!file.exists && temporaryFile.exists) new File(temporaryFile.uri).moveSync(file);
    try {
      temporaryFile.write(text);
    } catch (error) {
      // `write` is not atomic: on a full disk it leaves a truncated file.
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    temporaryFile.moveSync(file, { overwrite: true });
  },

  async deleteText(name) {
    for (const file of getFiles(name)) if (file.exists) file.delete();
  },
};
