import plist from 'plist';
import {
  ANDROID_MANIFEST_PATH,
  findMatches,
  INFO_PLIST_PATH,
  IOS_SOURCE_DIRECTORY,
  KOTLIN_DIRECTORY,
  parseXml,
  type ProjectFiles,
} from './projectFiles';

/** Permissions that the source needs without naming them, by the text that shows the need. */
const IMPLIED_ANDROID_PERMISSIONS = {
  'fetch(': ['INTERNET'],
  'requestNotifications(': ['POST_NOTIFICATIONS'],
  'HeadlessJsTaskService(': ['WAKE_LOCK'],
  'startForeground(': ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION'],
};

const IOS_REQUIREMENTS: Record<string, { handler: string; usageKey: string }> =
  {
    LOCATION_WHEN_IN_USE: {
      handler: 'LocationWhenInUse',
      usageKey: 'NSLocationWhenInUseUsageDescription',
    },
    LOCATION_ALWAYS: {
      handler: 'LocationAlways',
      usageKey: 'NSLocationAlwaysAndWhenInUseUsageDescription',
    },
    LocationAccuracy: {
      handler: 'LocationAccuracy',
      usageKey: 'NSLocationTemporaryUsageDescriptionDictionary',
    },
  };

function checkAndroidPermissions(
  files: ProjectFiles,
  source: string,
): string[] {
  const manifest = parseXml(files.readText(ANDROID_MANIFEST_PATH));
  const declared = Array.from(manifest.getElementsByTagName('uses-permission'))
    .filter(element => !element.hasAttribute('tools:node'))
    .map(
      element => element.getAttribute('android:name')?.split('.').at(-1) ?? '',
    );
  const used = [
    ...findMatches(source, /(?:android|Manifest)\.permission\.([A-Z_]+)/g),
    ...Object.entries(IMPLIED_ANDROID_PERMISSIONS).flatMap(([text, names]) =>
      source.includes(text) ? names : [],
    ),
  ];
  return [
    ...used
      .filter(name => !declared.includes(name))
      .map(name => `The manifest does not declare the permission ${name}.`),
    ...declared
      .filter(name => !used.includes(name))
      .map(name => `The manifest declares the unused permission ${name}.`),
  ];
}

function checkIosPermissions(files: ProjectFiles, source: string): string[] {
  const info = plist.parse(
    files.readText(INFO_PLIST_PATH),
  ) as plist.PlistObject;
  const podfile = files.readText('ios/Podfile');
  const entitlements = files.readText(
    `${IOS_SOURCE_DIRECTORY}/Steadyway.entitlements`,
  );
  const problems: string[] = [];

  const permissionNames = [
    ...findMatches(source, /ios\.permission\.(\w+)/g),
    ...findMatches(source, /check(LocationAccuracy)\(/g),
  ];
  for (const name of permissionNames) {
    const requirement = IOS_REQUIREMENTS[name];
    if (!requirement) {
      problems.push(`IOS_REQUIREMENTS has no entry for ${name}.`);
    } else if (!podfile.includes(`'${requirement.handler}'`)) {
      problems.push(
        `The Podfile does not list the handler ${requirement.handler}.`,
      );
    } else if (!info[requirement.usageKey]) {
      problems.push(`Info.plist has no text for ${requirement.usageKey}.`);
    }
  }
  for (const mode of ['audio', 'location']) {
    if (
      !Array.isArray(info.UIBackgroundModes) ||
      !info.UIBackgroundModes.includes(mode)
    ) {
      problems.push(`UIBackgroundModes does not list ${mode}.`);
    }
  }
  if (!entitlements.includes('com.apple.developer.applesignin')) {
    problems.push('The entitlements do not include Sign in with Apple.');
  }
  return problems;
}

export function checkPermissions(files: ProjectFiles): string[] {
  const source = [
    ...files.listFiles('src/platform'),
    ...files.listFiles(KOTLIN_DIRECTORY),
  ]
    .map(files.readText)
    .join('\n');
  return [
    ...checkAndroidPermissions(files, source),
    ...checkIosPermissions(files, source),
  ];
}
