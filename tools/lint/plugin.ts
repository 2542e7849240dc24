import { basename, dirname, resolve } from 'node:path';
import { findSiblingDirectories, importsDirectory } from './directory-imports.ts';

/** The part of the ESLint rule API that these rules use. */
interface RuleContext {
  filename: string;
  options: string[];
  report: (problem: { node: ImportNode; message: string }) => void;
}

interface ImportNode {
  source: { value: unknown } | null;
}

/** Returns the message for a forbidden import of `importedPath`, or `null`. */
type ImportCheck = (importedPath: string, context: RuleContext) => string | null;

function createImportRule(checkImport: ImportCheck): object {
  return {
    meta: { schema: { type: 'array', items: { type: 'string' } } },
    create(context: RuleContext) {
      function visitImport(node: ImportNode): void {
        const specifier = node.source?.value;
        if (typeof specifier !== 'string' || !specifier.startsWith('.')) return;
        const message = checkImport(resolve(dirname(context.filename), specifier), context);
        if (message) context.report({ node, message });
      }
      return {
        ImportDeclaration: visitImport,
        ImportExpression: visitImport,
        ExportAllDeclaration: visitImport,
        ExportNamedDeclaration: visitImport,
      };
    },
  };
}

function checkDirectoryCycle(importedPath: string, { filename }: RuleContext): string | null {
  const siblings = findSiblingDirectories(filename, importedPath);
  if (!siblings || !importsDirectory(siblings.imported, siblings.importer)) return null;
  return `The directories ${basename(siblings.importer)} and ${basename(siblings.imported)} import each other.`;
}

/** `options` lists directories. Each may import only those before it. */
function checkLayerOrder(importedPath: string, { filename, options }: RuleContext): string | null {
  const importerIndex = options.findIndex((layer) => filename.includes(`/${layer}/`));
  const importedIndex = options.findIndex((layer) => importedPath.includes(`/${layer}/`));
  if (importerIndex === -1 || importedIndex <= importerIndex) return null;
  return `The layer ${options[importerIndex]} must not import the later layer ${options[importedIndex]}.`;
}

export default {
  meta: { name: 'fettle' },
  rules: {
    'no-directory-cycle': createImportRule(checkDirectoryCycle),
    'layer-order': createImportRule(checkLayerOrder),
  },
};
