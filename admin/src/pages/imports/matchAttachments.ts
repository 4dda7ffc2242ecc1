import { groupBy } from 'es-toolkit';

interface ChosenFile {
  name: string;
  /** The path from the chosen folder, or empty for a file that was chosen by itself. */
  webkitRelativePath: string;
}

function normalizePath(path: string): string {
  return `/${path.normalize('NFC').toLowerCase()}`;
}

function getBaseName(path: string): string {
  return normalizePath(path.slice(path.lastIndexOf('/') + 1));
}

function isSameFile(path: string, file: ChosenFile): boolean {
  const [rowPath, filePath] = [normalizePath(path), normalizePath(file.webkitRelativePath || file.name)];
  return rowPath.endsWith(filePath) || filePath.endsWith(rowPath);
}

/**
 * Pairs the paths that rows name with chosen files, where one path ends with the other. It leaves out a pair that
 * is not the only one for its path and its file: `install.pdf` could be `a/install.pdf` or `b/install.pdf`.
 */
export function matchAttachments<File extends ChosenFile>(
  paths: string[],
  files: File[],
): { path: string; file: File }[] {
  const pathsByName = groupBy(paths, getBaseName);
  const filesByName = groupBy(files, ({ name }) => getBaseName(name));
  return paths.flatMap((path) => {
    const [file, ...otherFiles] =
      filesByName[getBaseName(path)]?.filter((candidate) => isSameFile(path, candidate)) ?? [];
    if (!file || otherFiles.length > 0) return [];
    return pathsByName[getBaseName(path)]?.some((other) => other !== path && isSameFile(other, file))
      ? []
      : { path, file };
  });
}
