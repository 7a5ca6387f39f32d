/** @jest-environment node */
import { checkAndroidProject } from '../../scripts/bundle/checkAndroidProject';
import { checkBundleSources } from '../../scripts/bundle/checkBundleSources';
import { checkPermissions } from '../../scripts/bundle/checkPermissions';
import { checkSyntax } from '../../scripts/bundle/checkSyntax';
import { checkTurboModules } from '../../scripts/bundle/checkTurboModules';
import { checkXcodeProject } from '../../scripts/bundle/checkXcodeProject';
import { openProjectFiles } from '../../scripts/bundle/projectFiles';

const files = openProjectFiles('.');

/** The real project, with one replacement in one file. */
function editProject(fileName, pattern, replacement) {
  return {
    ...files,
    readText: path =>
      path.endsWith(`/${fileName}`)
        ? files.readText(path).replace(pattern, replacement)
        : files.readText(path),
  };
}

const expectProblem = (problems, text) =>
  expect(problems).toContainEqual(expect.stringContaining(text));

test.each([
  [
    'invalid Swift',
    checkSyntax,
    'SceneDelegate.swift',
    'else { return }',
    'else { return',
    'SceneDelegate.swift',
  ],
  [
    'invalid Kotlin',
    checkSyntax,
    'MainActivity.kt',
    'Bundle?)',
    'Bundle?',
    'MainActivity.kt',
  ],
  ['invalid XML', checkSyntax, 'Info.plist', '</array>', '', 'Info.plist'],
  [
    'an uncompiled source',
    checkXcodeProject,
    'project.pbxproj',
    /\w+ \/\* BillingModule.mm in Sources \*\/,/,
    '',
    'BillingModule.mm',
  ],
  [
    'unlinked clips',
    checkXcodeProject,
    'project.pbxproj',
    /\w+ \/\* raw in Resources \*\/,/,
    '',
    'assets/voices/raw',
  ],
  [
    'an unlinked framework',
    checkXcodeProject,
    'project.pbxproj',
    /\w+ \/\* CallKit.framework in Frameworks \*\/,/,
    '',
    'CallKit.framework',
  ],
  [
    'a missing icon',
    checkXcodeProject,
    'Contents.json',
    'icon-180',
    'icon-181',
    'icon-181',
  ],
  [
    'a missing font',
    checkXcodeProject,
    'Info.plist',
    'MaterialDesignIcons',
    'Other',
    'UIAppFonts',
  ],
  [
    'an undeclared service',
    checkAndroidProject,
    'AndroidManifest.xml',
    'android:name=".DriveService"',
    '',
    'DriveService.kt',
  ],
  [
    'an undefined resource',
    checkAndroidProject,
    'DriveService.kt',
    'ic_notification',
    'ic_missing',
    'drawable/ic_missing',
  ],
  [
    'an undeclared permission',
    checkPermissions,
    'AndroidManifest.xml',
    /<.*WAKE_LOCK.*>/,
    '',
    'WAKE_LOCK',
  ],
  [
    'a missing Podfile handler',
    checkPermissions,
    'Podfile',
    "'LocationAccuracy',",
    '',
    'LocationAccuracy',
  ],
  [
    'an empty usage text',
    checkPermissions,
    'Info.plist',
    /Steadyway uses your location[^<]*/,
    '',
    'NSLocationWhenInUse',
  ],
])(
  'reports %s',
  (_name, check, fileName, pattern, replacement, expectedText) => {
    expectProblem(
      check(editProject(fileName, pattern, replacement)),
      expectedText,
    );
  },
);

test.each([
  checkSyntax,
  checkXcodeProject,
  checkAndroidProject,
  checkPermissions,
])('%p accepts the unedited project', check => {
  expect(check(files)).toEqual([]);
});

describe('TurboModules', () => {
  const generatedTexts = {
    'java/NativeAudioFocusSpec.java':
      'public abstract void setDucked(boolean isDucked);',
    'ios/SteadywaySpecs/SteadywaySpecs.h':
      '@protocol NativeAudioFocusSpec <RCTTurboModule>\n- (void)setDucked:(BOOL)isDucked;\n@end',
  };
  const generatedFiles = {
    listFiles: (_directory, pattern) =>
      Object.keys(generatedTexts).filter(path => pattern.test(path)),
    readText: path => generatedTexts[path],
  };

  test.each([
    [
      'a missing Kotlin method',
      files,
      'override fun setDucked(isDucked: Boolean)',
    ],
    ['a missing Objective-C method', files, '- (void)setDucked:(BOOL)isDucked'],
    [
      'a module with no iOS provider',
      files,
      'modulesProvider does not register AudioFocus',
    ],
    [
      'an unregistered Android module',
      editProject('SteadywayPackage.kt', /.*::AudioFocusModule,/, ''),
      'SteadywayPackage.kt does not register',
    ],
    [
      'a mismatched Swift selector',
      editProject(
        'StoreKitClient.swift',
        '@objc(getPurchases:',
        '@objc(purchases:',
      ),
      'getPurchases:reject:',
    ],
  ])('reports %s', (_name, projectFiles, expectedText) => {
    expectProblem(
      checkTurboModules(projectFiles, generatedFiles),
      expectedText,
    );
  });
});

describe('bundle sources', () => {
  test.each([
    'dev/fakes/fakeBilling.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', path => {
    expectProblem(checkBundleSources(['App.tsx', path]), path);
  });

  test("accepts a library's own dev directory", () => {
    expect(
      checkBundleSources(['App.tsx', 'node_modules/library/dev/index.js']),
    ).toEqual([]);
  });

  test('reports a source list that lacks the app', () => {
    expectProblem(checkBundleSources([]), 'App.tsx');
  });
});
