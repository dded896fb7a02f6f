const { readFileSync } = require('node:fs');
const path = require('node:path');

const Parser = require('tree-sitter');

const LANGUAGES_BY_EXTENSION = {
  '.kt': require('@tree-sitter-grammars/tree-sitter-kotlin'),
  '.swift': require('tree-sitter-swift'),
};

/** Returns the innermost node of the first syntax error under `node`. */
function findErrorNode(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
}

function checkFile(filePath) {
  const parser = new Parser();
  parser.setLanguage(LANGUAGES_BY_EXTENSION[path.extname(filePath)]);
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (!rootNode.hasError) return;
  const { row, column } = findErrorNode(rootNode).startPosition;
  console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
  process.exitCode = 1;
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) throw new Error('Usage: checkSyntax.js FILE...');
filePaths.forEach(checkFile);
console.log(`Parsed ${filePaths.length} files`);
