import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { relative } from 'node:path';
import { Script } from 'node:vm';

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
export function symbolicateText(text, bundlePath) {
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
