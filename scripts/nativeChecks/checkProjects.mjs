import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  listFiles,
  packageManifest,
  readText,
  runCommand,
} from './project.mjs';

const APPLICATION_ID = 'app.putby';
const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

/** Returns the repository path of each file in the build phase of type `phaseType`. */
function listBuildPhasePaths({ objects, rootObject }, phaseType) {
  const pathsById = new Map();
  const visitNode = (id, parentPath) => {
    const { path = '', children = [] } = objects[id];
    pathsById.set(id, join(parentPath, path));
    children.forEach(childId => visitNode(childId, pathsById.get(id)));
  };
  const { mainGroup, targets } = objects[rootObject];
  visitNode(mainGroup, 'ios');

  const phase = objects[targets[0]].buildPhases
    .map(id => objects[id])
    .find(({ isa }) => isa === phaseType);
  return phase.files.map(id => pathsById.get(objects[id].fileRef));
}

export function checkXcodeTarget() {
  const project = parse(readText('ios/Putby.xcodeproj/project.pbxproj'));
  const fontPaths = listFiles('assets/fonts/*.ttf');
  const expectedPathsByPhase = {
    PBXSourcesBuildPhase: listFiles('ios/*.swift', 'ios/*.m', 'ios/*.mm'),
    PBXResourcesBuildPhase: [
      ...listFiles('ios/*.storyboard', 'ios/*.xcprivacy', 'ios/*.xcstrings'),
      ...fontPaths,
      'ios/Putby/Images.xcassets',
    ],
  };
  const phaseErrors = Object.entries(expectedPathsByPhase).flatMap(
    ([phaseType, expectedPaths]) => {
      const actualPaths = listBuildPhasePaths(project, phaseType);
      return [
        ...expectedPaths
          .filter(path => !actualPaths.includes(path))
          .map(path => `${phaseType} lacks ${path}.`),
        ...actualPaths
          .filter(path => !existsSync(path))
          .map(path => `${phaseType} lists ${path}, which does not exist.`),
      ];
    },
  );

  const infoPlist = readText('ios/Putby/Info.plist');
  const fontErrors = fontPaths
    .filter(path => !infoPlist.includes(`<string>${basename(path)}</string>`))
    .map(path => `UIAppFonts in Info.plist lacks ${basename(path)}.`);
  return [...phaseErrors, ...fontErrors];
}

const hasPodspec = packageName =>
  readdirSync(join('node_modules', packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );

export function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    runCommand('npx', ['react-native', 'config']),
  );
  const errors = [];
  if (project.android?.applicationId !== APPLICATION_ID) {
    errors.push(
      `Autolinking finds no Android project with applicationId ${APPLICATION_ID}.`,
    );
  }
  if (!project.ios?.xcodeProject)
    errors.push('Autolinking finds no Xcode project.');

  const nativePackageNames = Object.keys(packageManifest.dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  for (const packageName of nativePackageNames) {
    const expectedLinks = {
      android: true,
      ios: !ANDROID_ONLY_PACKAGES.includes(packageName),
    };
    for (const [platform, isExpected] of Object.entries(expectedLinks)) {
      if (
        Boolean(dependencies[packageName]?.platforms[platform]) !== isExpected
      ) {
        errors.push(
          `${packageName} must ${isExpected ? 'be' : 'not be'} linked on ${platform}.`,
        );
      }
    }
  }
  return errors;
}

const VERSION_PATTERNS_BY_PATH = {
  'package.json': /^ {2}"version": "(.+)"/gm,
  'android/app/build.gradle': /versionName "(.+)"/g,
  'ios/Putby.xcodeproj/project.pbxproj': /MARKETING_VERSION = (.+);/g,
};

/** The About screen and the User-Agent read app.json; the stores read the native projects. */
export function checkVersions() {
  const { version: expectedVersion } = JSON.parse(readText('app.json'));
  return Object.entries(VERSION_PATTERNS_BY_PATH).flatMap(([path, pattern]) => {
    const matches = [...readText(path).matchAll(pattern)];
    if (matches.length === 0) return [`${path} has no match for ${pattern}.`];
    return matches
      .filter(([, version]) => version !== expectedVersion)
      .map(
        ([, version]) =>
          `${path} has version ${version}, but app.json has ${expectedVersion}.`,
      );
  });
}
