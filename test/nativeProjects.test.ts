// Checks the Android and iOS projects against what the app's code uses.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

import { displayName, name as componentName } from '../app.json';
import { version } from '../package.json';
import { parseDeepLink } from '../src/navigation/deepLink';
import { systemPermissions } from '../src/services/native/systemPermissions';
import { lightColors } from '../src/theme/colors';
import { fonts } from '../src/theme/typography';

const ANDROID = 'android/app/src/main';
const JOB_ID = '0b9c2f6e-3f0a-4c57-9a51-7d2f1c8e4b10';

const readText = path => readFileSync(path, 'utf8');
const listValues = record => Object.values(record).flat();
const fontFiles = Object.values(fonts).map(font => `${font}.ttf`);

test.each(fontFiles)('the theme font %s is in src/assets/fonts', fontFile => {
  expect(existsSync(`src/assets/fonts/${fontFile}`)).toBe(true);
});

describe('Android', () => {
  const { manifest } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(`${ANDROID}/AndroidManifest.xml`));
  const { application } = manifest;
  const linkPatterns = application.activity['intent-filter'].flatMap(
    filter => filter.data ?? [],
  );
  const mainActivity = readText(`${ANDROID}/java/com/aaspaas/MainActivity.kt`);

  test('declares exactly the permissions that the code requests', () => {
    expect(manifest['uses-permission'].map(({ name }) => name).sort()).toEqual(
      [
        'android.permission.INTERNET',
        ...listValues(systemPermissions.android),
      ].sort(),
    );
  });

  test('opens the links that the code parses', () => {
    expect(linkPatterns.map(data => data.pathPrefix ?? data.scheme)).toEqual([
      'aaspaas',
      '/j/',
      '/r/',
    ]);
    for (const url of [
      `aaspaas://jobs/${JOB_ID}`,
      `https://host.test/j/${JOB_ID}`,
      'https://host.test/r/K7M4QX2P',
    ]) {
      expect(parseDeepLink(url)).not.toBeNull();
    }
  });

  test('backs up nothing', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('starts the registered component', () => {
    expect(mainActivity).toContain(`String = "${componentName}"`);
  });

  test('has the settings that its libraries require', () => {
    expect(mainActivity).toContain('= RNScreensFragmentFactory()');
    expect(readText('android/build.gradle')).toContain(
      'playServicesLocationVersion = "21.3.0"',
    );
  });

  test('packages the fonts', () => {
    expect(readText('android/app/build.gradle')).toContain(
      'from "../../src/assets/fonts"',
    );
  });

  test("has the app's name and colour", () => {
    expect(readText(`${ANDROID}/res/values/strings.xml`)).toContain(
      displayName,
    );
    expect(readText(`${ANDROID}/res/values/colors.xml`)).toContain(
      lightColors.primary,
    );
  });
});

describe('iOS', () => {
  const info = plist.parse(readText('ios/Aaspaas/Info.plist'));
  const project = readText('ios/Aaspaas.xcodeproj/project.pbxproj');
  // "ios.permission.LOCATION_WHEN_IN_USE" is "LocationWhenInUse" in the Podfile and Info.plist.
  const permissionNames = listValues(systemPermissions.ios).map(permission =>
    permission
      .replace('ios.permission.', '')
      .toLowerCase()
      .replace(/(?:^|_)(.)/g, (_, initial) => initial.toUpperCase()),
  );

  test('sets up exactly the permissions that the code requests', () => {
    const [, list] = readText('ios/Podfile').match(/setup_permissions\((.*)\)/);

    expect(list.match(/\w+/g).sort()).toEqual([...permissionNames].sort());
  });

  test.each([...permissionNames, 'PhotoLibrary'])(
    'explains %s in every language',
    permissionName => {
      const key = `NS${permissionName}UsageDescription`;
      const catalogue = JSON.parse(readText('ios/Aaspaas/InfoPlist.xcstrings'));
      const { localizations } = catalogue.strings[key];

      expect(Object.keys(localizations)).toEqual(info.CFBundleLocalizations);
      expect(info[key]).toBe(localizations.en.stringUnit.value);
    },
  );

  test('registers the theme fonts and the icon font', () => {
    expect([...info.UIAppFonts].sort()).toEqual(
      [...fontFiles, 'MaterialDesignIcons.ttf'].sort(),
    );
  });

  test.each([...fontFiles, 'PrivacyInfo.xcprivacy', 'InfoPlist.xcstrings'])(
    'copies %s into the app',
    fileName => {
      expect(project).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  test('opens a scheme that the code parses', () => {
    const [scheme] = info.CFBundleURLTypes[0].CFBundleURLSchemes;

    expect(parseDeepLink(`${scheme}://jobs/${JOB_ID}`)).not.toBeNull();
  });

  test('backs up no cached data', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test("has the app's name and version", () => {
    expect(info.CFBundleDisplayName).toBe(displayName);
    expect(new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(
      new Set([version]),
    );
  });

  test.each([
    ['Debug', '', '', 0],
    ['Release', 'https://api.test', 'host.test', 0],
    ['Release', '', 'host.test', 1],
    ['Release', 'http://api.test', 'host.test', 1],
    ['Release', 'https://api.test', '', 1],
  ])(
    'the settings check of %s with "%s" and "%s" exits with %i',
    (CONFIGURATION, AASPAAS_API_URL, AASPAAS_LINK_HOST, expectedStatus) => {
      const env = { CONFIGURATION, AASPAAS_API_URL, AASPAAS_LINK_HOST };

      const { status } = spawnSync('ios/check-release-settings.sh', { env });

      expect(status).toBe(expectedStatus);
    },
  );
});
