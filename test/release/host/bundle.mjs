import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { relative } from 'node:path';
import { Script } from 'node:vm';

const MAX_LINE_COUNT = 10;
const MAX_LINE_LENGTH = 400;

const scriptsByPath = new Map();

/** Compiles the bundle once per process, so that a relaunch reuses its bytecode. */
export function compileBundle(bundlePath) {
  if (!scriptsByPath.has(bundlePath)) {
    const source = readFileSync(bundlePath, 'utf8');
    scriptsByPath.set(bundlePath, new Script(source, { filename: bundlePath }));
  }
  return scriptsByPath.get(bundlePath);
}

/** Replaces each position in the minified bundle with its source position. */
function symbolicateText(text, bundlePath) {
  const sourceMap = new SourceMap(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  return text.replace(
    /([^\s(]+):(\d+):(\d+)/g,
    (position, path, line, column) => {
      if (path !== bundlePath) return position;
      const origin = sourceMap.findOrigin(Number(line), Number(column));
      if (!origin.fileName) return position;
      return `${relative('.', origin.fileName)}:${origin.lineNumber}`;
    },
  );
}

const truncateProblem = problem =>
  problem
    .split('\n')
    .slice(0, MAX_LINE_COUNT)
    .map(line => line.slice(0, MAX_LINE_LENGTH))
    .join('\n');

/** Returns the start of each problem's message and stack, with source positions. */
export function formatProblems(problems, bundlePath) {
  const text = problems.map(truncateProblem).join('\n\n');
  return symbolicateText(text, bundlePath);
}
