import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listFiles, readText, runCommand } from './project.mjs';

registerDynamicLanguage({ swift });

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findSyntaxErrors(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax() {
  return listFiles('ios/*.swift').flatMap(filePath =>
    findSyntaxErrors(parse('swift', readText(filePath)).root()).map(
      node => `${filePath}:${node.range().start.line + 1} has a syntax error.`,
    ),
  );
}

export function checkKotlinStyle() {
  runCommand('ktlint', ['--relative', ...listFiles('android/*.kt')]);
  return [];
}

const createPythonParser = statement => `
import plistlib, sys, xml.etree.ElementTree
for file_path in sys.argv[1:]:
    try:
        ${statement}
    except Exception as error:
        print(f"{file_path}: {error}")
`;

/** Python's parsers reject malformed files that the common npm parsers accept. */
function findParseErrors(statement, filePaths) {
  return runCommand('python3', [
    '-c',
    createPythonParser(statement),
    ...filePaths,
  ])
    .split('\n')
    .filter(Boolean);
}

export function checkMarkupSyntax() {
  return [
    ...findParseErrors(
      'plistlib.load(open(file_path, "rb"))',
      listFiles('ios/*.plist', 'ios/*.xcprivacy'),
    ),
    ...findParseErrors(
      'xml.etree.ElementTree.parse(file_path)',
      listFiles('android/*.xml', 'ios/*.storyboard', 'ios/*.xcscheme'),
    ),
  ];
}
