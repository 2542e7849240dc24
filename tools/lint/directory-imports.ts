import { globSync, readFileSync } from 'node:fs';
import { dirname, join, resolve, sep } from 'node:path';

const RELATIVE_IMPORT_PATTERN = /(?<=from '|import\(')\.[^']+/g;

const importedPathsByDirectory = new Map<string, string[]>();

/** Returns the sibling directories that contain the two files, or `null` if there are none. */
export function findSiblingDirectories(
  importerPath: string,
  importedPath: string,
): { importer: string; imported: string } | null {
  const importerParts = dirname(importerPath).split(sep);
  const importedParts = dirname(importedPath).split(sep);
  const index = importerParts.findIndex((part, partIndex) => part !== importedParts[partIndex]);
  if (index === -1 || index >= importedParts.length) return null;
  return {
    importer: importerParts.slice(0, index + 1).join(sep),
    imported: importedParts.slice(0, index + 1).join(sep),
  };
}

function listImportedPaths(directory: string): string[] {
  const fileNames = globSync('**/*.{ts,tsx}', {
    cwd: directory,
    exclude: ['**/node_modules/**', '**/*.test.*'],
  });
  return fileNames.flatMap((fileName) => {
    const path = join(directory, fileName);
    const specifiers = readFileSync(path, 'utf8').match(RELATIVE_IMPORT_PATTERN) ?? [];
    return specifiers.map((specifier) => resolve(dirname(path), specifier));
  });
}

/** True when a source file under `directory` imports a file under `otherDirectory`. */
export function importsDirectory(directory: string, otherDirectory: string): boolean {
  const importedPaths = importedPathsByDirectory.get(directory) ?? listImportedPaths(directory);
  importedPathsByDirectory.set(directory, importedPaths);
  return importedPaths.some((path) => path.startsWith(otherDirectory + sep));
}
