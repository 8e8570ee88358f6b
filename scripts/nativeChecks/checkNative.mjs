// Checks the native projects without a platform SDK. Requires git, python3 and ktlint on PATH.
import { checkBackupRules } from './checkBackupRules.mjs';
import { checkLanguages } from './checkLanguages.mjs';
import {
  checkAutolinking,
  checkVersions,
  checkXcodeTarget,
} from './checkProjects.mjs';
import {
  checkKotlinStyle,
  checkMarkupSyntax,
  checkSwiftSyntax,
} from './checkSyntax.mjs';
import { checkTurboModules } from './checkTurboModules.mjs';

/** Each check returns its error messages or throws. */
const CHECKS = {
  'TurboModules implement their specs': checkTurboModules,
  'Swift parses': checkSwiftSyntax,
  'Kotlin passes ktlint': checkKotlinStyle,
  'Property lists and XML parse': checkMarkupSyntax,
  'The Xcode target has every source and resource': checkXcodeTarget,
  'Native dependencies are autolinked': checkAutolinking,
  'System backups include the database': checkBackupRules,
  'Both systems offer every language': checkLanguages,
  'Every version equals the one in app.json': checkVersions,
};

function collectErrors(check) {
  try {
    return check();
  } catch (error) {
    return [error.message];
  }
}

for (const [title, check] of Object.entries(CHECKS)) {
  const errors = collectErrors(check);
  console.log(`${errors.length > 0 ? 'FAIL' : 'PASS'} ${title}`);
  errors.forEach(error => console.log(`  ${error}`));
  if (errors.length > 0) process.exitCode = 1;
}
