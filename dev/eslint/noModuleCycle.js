import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const TEST_PATH = /(^|[\\/])test[\\/]|\.test\.js$/;

// Matches `from '../x'`, `import '../x'` and `import('../x')` outside comment lines.
const RELATIVE_IMPORT =
  /^(?!\s*(?:\/\/|\/?\*)).*?\b(?:from|import)\s*\(?\s*['"](\.[^'"]+)['"]/gm;

/** Returns the directory of `root` that holds `filePath`, or `..` outside `root`. */
function getModuleName(root, filePath) {
  return path.relative(root, filePath).split(path.sep)[0];
}

/** Returns `{moduleName, index}` for each import in `text` of another module. */
function listModuleImports(root, filePath, text) {
  return [...text.matchAll(RELATIVE_IMPORT)]
    .map(match => ({
      moduleName: getModuleName(
        root,
        path.resolve(path.dirname(filePath), match[1]),
      ),
      index: match.index,
    }))
    .filter(({moduleName}) => moduleName !== getModuleName(root, filePath));
}

/** Returns `{from, to, fileName}` for each import between modules, tests aside. */
function readEdges(root) {
  return readdirSync(root, {recursive: true})
    .filter(fileName => fileName.endsWith('.js') && !TEST_PATH.test(fileName))
    .flatMap(fileName => {
      const filePath = path.join(root, fileName);
      const from = getModuleName(root, filePath);
      return listModuleImports(
        root,
        filePath,
        readFileSync(filePath, 'utf8'),
      ).map(({moduleName}) => ({from, to: moduleName, fileName}));
    });
}

/** Returns the edges of a shortest path between two modules, or undefined. */
function findPath(edges, startName, endName) {
  const pathsByModule = new Map([[startName, []]]);
  for (const [moduleName, modulePath] of pathsByModule) {
    for (const edge of edges) {
      if (edge.from === moduleName && !pathsByModule.has(edge.to)) {
        pathsByModule.set(edge.to, [...modulePath, edge]);
      }
    }
  }
  return pathsByModule.get(endName);
}

/** Reports each import that is part of a cycle between the directories of the option `root`. */
export const noModuleCycle = {
  meta: {
    type: 'problem',
    schema: [
      {
        type: 'object',
        properties: {root: {type: 'string'}},
        required: ['root'],
      },
    ],
    messages: {cycle: 'Import cycle between modules: {{cycle}}.'},
  },
  create: context => ({
    Program() {
      const {
        filename,
        sourceCode,
        options: [{root}],
      } = context;
      const ownName = getModuleName(root, filename);
      const edges = readEdges(root);
      for (const {moduleName, index} of listModuleImports(
        root,
        filename,
        sourceCode.text,
      )) {
        const returnPath = findPath(edges, moduleName, ownName);
        if (returnPath) {
          const fileNames = returnPath.map(edge => edge.fileName);
          context.report({
            loc: sourceCode.getLocFromIndex(index),
            messageId: 'cycle',
            data: {cycle: [ownName, ...fileNames, ownName].join(' → ')},
          });
        }
      }
    },
  }),
};
