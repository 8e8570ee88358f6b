import linguiConfig from '../../lingui.config.js';
import { findMatches, readText } from './project.mjs';

const INFO_PLIST_PATH = 'ios/Putby/Info.plist';
const STRING_CATALOG_PATH = 'ios/Putby/InfoPlist.xcstrings';
const LOCALE_CONFIG_PATH = 'android/app/src/main/res/xml/locales_config.xml';

/** The Xcode project calls its development language "en". */
const IOS_LOCALES = linguiConfig.locales.map(locale =>
  locale === linguiConfig.sourceLocale ? 'en' : locale,
);

function compareLocales(subject, actualLocales, expectedLocales) {
  const [actual, expected] = [actualLocales, expectedLocales].map(locales =>
    locales.toSorted().join(', '),
  );
  return actual === expected
    ? []
    : [`${subject} has [${actual}], but i18n/locales has [${expected}].`];
}

function checkPermissionTexts(infoPlist) {
  const { strings } = JSON.parse(readText(STRING_CATALOG_PATH));
  const permissions = infoPlist.matchAll(
    /<key>(NS\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
  );
  return [...permissions].flatMap(([, key, sourceText]) => {
    const localizations = strings[key]?.localizations ?? {};
    const getText = locale => localizations[locale]?.stringUnit.value;
    const subject = `${key} in ${STRING_CATALOG_PATH}`;
    return [
      ...compareLocales(
        subject,
        Object.keys(localizations).filter(getText),
        IOS_LOCALES,
      ),
      ...(getText('en') === sourceText
        ? []
        : [`${subject} differs from ${INFO_PLIST_PATH}.`]),
    ];
  });
}

function checkIosLanguages() {
  const infoPlist = readText(INFO_PLIST_PATH);
  const [array = ''] = findMatches(
    infoPlist,
    /<key>CFBundleLocalizations<\/key>\s*<array>(.*?)<\/array>/gs,
  );
  const locales = findMatches(array, /<string>(.*?)<\/string>/g);
  return [
    ...compareLocales('CFBundleLocalizations', locales, IOS_LOCALES),
    ...checkPermissionTexts(infoPlist),
  ];
}

function checkAndroidLanguages() {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  if (!manifest.includes('android:localeConfig="@xml/locales_config"')) {
    return ['AndroidManifest.xml lacks android:localeConfig.'];
  }
  const locales = findMatches(
    readText(LOCALE_CONFIG_PATH),
    /<locale android:name="(.*?)"/g,
  );
  return compareLocales(LOCALE_CONFIG_PATH, locales, linguiConfig.locales);
}

/** The per-app language settings must list the languages that have a catalogue. */
export function checkLanguages() {
  return [...checkIosLanguages(), ...checkAndroidLanguages()];
}
