import { rmSync } from 'node:fs';
import { basename } from 'node:path';
import {
  findMatches,
  listFiles,
  packageManifest,
  readText,
  runCommand,
} from './project.mjs';

const OUTPUT_DIRECTORY = 'build/codegen';
const { codegenConfig } = packageManifest;
const IOS_HEADER = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
// Outside Gradle, codegen ignores javaPackageName and uses this package.
const JAVA_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

/** Reads `filePath` without its comments. */
const readCode = filePath =>
  readText(filePath).replace(/\/\*[^]*?\*\/|(?<!:)\/\/.*/g, '');

/** Ignores whitespace and trailing commas. */
const normalizeCode = code => code.replace(/\s+/g, '').replaceAll(',)', ')');

function findMissingCode(filePath, expectedSnippets) {
  const code = normalizeCode(readCode(filePath));
  return expectedSnippets
    .filter(snippet => !code.includes(normalizeCode(snippet)))
    .map(snippet => `${filePath} lacks: ${snippet.replace(/\s+/g, ' ')}`);
}

function checkObjectiveC(moduleName) {
  const className = codegenConfig.ios.modulesProvider[moduleName];
  if (!className)
    return [`codegenConfig.ios.modulesProvider lacks ${moduleName}.`];

  const [protocol] = findMatches(
    readText(IOS_HEADER),
    new RegExp(`@protocol ${moduleName}Spec ([^]*?)@end`, 'g'),
  );
  const [filePath] = listFiles(`ios/*/${className}.mm`);
  return findMissingCode(filePath, [
    `@implementation ${className}`,
    `return @"${moduleName}";`,
    `std::make_shared<facebook::react::${moduleName}SpecJSI>(params)`,
    ...findMatches(protocol, /^(- \([^;]+);/gm).map(
      signature => `${signature} {`,
    ),
  ]);
}

/** Checks that each message from Objective-C++ to a Swift class names a selector that the class exports. */
function checkSwiftSelectors() {
  const objectiveCCode = listFiles('ios/*.mm').map(readCode).join('\n');
  return listFiles('ios/*.swift').flatMap(filePath => {
    const messages = findMatches(
      objectiveCCode,
      new RegExp(`\\[${basename(filePath, '.swift')} ([^\\]]+)\\]`, 'g'),
    );
    const selectors = messages.map(
      message => message.match(/\w+:/g)?.join('') ?? message,
    );
    return findMissingCode(
      filePath,
      selectors.map(selector => `@objc(${selector})`),
    );
  });
}

function formatKotlinParameter(javaParameter) {
  const [name, type, annotation] = javaParameter.trim().split(' ').reverse();
  return `${name}: ${KOTLIN_TYPES[type] ?? type}${annotation === '@Nullable' ? '?' : ''}`;
}

function checkKotlinModule(moduleName) {
  const javaSpec = readText(`${JAVA_DIRECTORY}/${moduleName}Spec.java`);
  const signatures = [
    ...javaSpec.matchAll(/public abstract \w+ (\w+)\((.*)\);/g),
  ].map(([, name, parameters]) => {
    const kotlinParameters = parameters
      .split(',')
      .filter(Boolean)
      .map(formatKotlinParameter);
    return `override fun ${name}(${kotlinParameters.join(', ')})`;
  });
  const [modulePath] = listFiles(`android/*/${moduleName}Module.kt`);
  const [packagePath] = listFiles('android/*/PutbyPackage.kt');
  return [
    ...findMissingCode(modulePath, [
      `import ${codegenConfig.android.javaPackageName}.${moduleName}Spec`,
      `: ${moduleName}Spec(reactContext)`,
      ...signatures,
    ]),
    ...findMissingCode(packagePath, [
      `${moduleName}Spec.NAME to ::${moduleName}Module`,
    ]),
  ];
}

export function checkTurboModules() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.', '-t', 'all', '-o', OUTPUT_DIRECTORY, '-s', 'app'],
  ]);
  const moduleNames = listFiles(`${codegenConfig.jsSrcsDir}/Native*.ts`).map(
    filePath => basename(filePath, '.ts'),
  );
  const [applicationPath] = listFiles('android/*/MainApplication.kt');
  return [
    ...moduleNames.flatMap(checkObjectiveC),
    ...checkSwiftSelectors(),
    ...moduleNames.flatMap(checkKotlinModule),
    ...findMissingCode(applicationPath, ['add(PutbyPackage())']),
  ];
}
