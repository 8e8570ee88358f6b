// Usage: node scripts/checkBundle.mjs <bytecodePath> <sourceMapPath>
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const MAX_BYTE_COUNT = 7_000_000;
const UNSHIPPED_PATH = /^(dev|test|benchmarks)\//;

const [bytecodePath, sourceMapPath] = process.argv.slice(2);
const byteCount = statSync(bytecodePath).size;
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

const errors = sources
  .map(sourcePath => relative(process.cwd(), sourcePath))
  .filter(sourcePath => UNSHIPPED_PATH.test(sourcePath))
  .map(sourcePath => `${bytecodePath} contains ${sourcePath}.`);
if (byteCount > MAX_BYTE_COUNT) {
  errors.push(`${bytecodePath} exceeds the limit of ${MAX_BYTE_COUNT} bytes.`);
}

console.log(`${bytecodePath}: ${byteCount} bytes, ${sources.length} modules`);
errors.forEach(error => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
