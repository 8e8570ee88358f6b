import { readText } from './project.mjs';

const STORAGE_SERVICE_PATH = 'services/storage/createStorageService.ts';
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

/** A wrong path is no error on either platform: the backup is made without the database. */
export function checkBackupRules() {
  const storageService = readText(STORAGE_SERVICE_PATH);
  const [, databaseName] = storageService.match(/DATABASE_NAME = '(.+)'/);
  const [, bundleId] = storageService.match(/IOS_BUNDLE_ID = '(.+)'/);
  const includeRule = `<include domain="database" path="async-storage/databases/${databaseName}"`;

  const expectedTextsByPath = {
    'ios/Putby.xcodeproj/project.pbxproj': [
      `PRODUCT_BUNDLE_IDENTIFIER = ${bundleId};`,
    ],
    [`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`]: [
      'android:allowBackup="true"',
      'android:dataExtractionRules="@xml/data_extraction_rules"',
      'android:fullBackupContent="@xml/backup_rules"',
    ],
    [`${ANDROID_MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`]: [
      `<cloud-backup disableIfNoEncryptionCapabilities="true"> ${includeRule}`,
      `<device-transfer> ${includeRule}`,
    ],
    [`${ANDROID_MAIN_DIRECTORY}/res/xml-v28/backup_rules.xml`]: [
      `${includeRule} requireFlags="clientSideEncryption"`,
      `${includeRule} requireFlags="deviceToDeviceTransfer"`,
    ],
  };
  return Object.entries(expectedTextsByPath).flatMap(
    ([path, expectedTexts]) => {
      const text = readText(path).replace(/\s+/g, ' ');
      return expectedTexts
        .filter(expectedText => !text.includes(expectedText))
        .map(expectedText => `${path} lacks ${expectedText}`);
    },
  );
}
