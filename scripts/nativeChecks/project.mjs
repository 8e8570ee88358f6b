import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

export const readText = filePath => readFileSync(filePath, 'utf8');

/** Returns the first capture group of each match of `pattern`. */
export const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Runs `command` and returns its standard output. A failure throws with both output streams. */
export function runCommand(command, commandArguments) {
  try {
    return execFileSync(command, commandArguments, {
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`.trim(), {
      cause: error,
    });
  }
}

/** Lists the files that match the Git `pathspecs`, leaving out ignored ones such as Pods and build output. */
export function listFiles(...pathspecs) {
  const filePaths = runCommand('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
    '--',
    ...pathspecs,
  ])
    .split('\0')
    .filter(existsSync);
  if (filePaths.length === 0)
    throw new Error(`No file matches ${pathspecs.join(', ')}.`);
  return filePaths;
}

export const packageManifest = JSON.parse(readText('package.json'));
