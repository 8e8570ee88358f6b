import { execFileSync } from 'node:child_process';

const MODULE_EXTENSION_PATTERN = /\.(cjs|js|json|jsx|mjs|ts|tsx)$/;

// Metro resolves `.json` before `.ts`, and Jest and Vite do the reverse.
test('no two modules differ only in extension', () => {
  const modulePaths = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard'],
    { encoding: 'utf8' },
  )
    .split('\n')
    .filter(path => MODULE_EXTENSION_PATTERN.test(path))
    .map(path => path.replace(MODULE_EXTENSION_PATTERN, ''));

  const ambiguousPaths = modulePaths.filter(
    (path, index) => modulePaths.indexOf(path) !== index,
  );

  expect(ambiguousPaths).toEqual([]);
});
