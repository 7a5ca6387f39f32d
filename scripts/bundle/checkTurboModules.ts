import {
  findMatches,
  IOS_SOURCE_DIRECTORY,
  KOTLIN_DIRECTORY,
  type ProjectFiles,
} from './projectFiles';

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

function readModuleSource(
  files: ProjectFiles,
  directory: string,
  fileName: string,
): string {
  const [path] = files.listFiles(directory, new RegExp(`/${fileName}$`));
  return path ? files.readText(path) : '';
}

/** `void stop(String id)` becomes `override fun stop(id: String)`. */
function listKotlinSignatures(javaSpec: string): string[] {
  return findMatches(javaSpec, /public abstract \w+ (\w+\(.*\));/g).map(
    method =>
      `override fun ${method.replace(
        /(\w+) (\w+)/g,
        (_match, type: string, name: string) =>
          `${name}: ${KOTLIN_TYPES[type] ?? type}`,
      )}`,
  );
}

function checkAndroidModule(
  files: ProjectFiles,
  generatedFiles: ProjectFiles,
  name: string,
): string[] {
  const javaSpec = readModuleSource(
    generatedFiles,
    '.',
    `Native${name}Spec.java`,
  );
  if (!javaSpec) {
    return [`Codegen produced no Native${name}Spec.java.`];
  }
  const source = readModuleSource(files, KOTLIN_DIRECTORY, `${name}Module.kt`);
  const isRegistered = files
    .readText(`${KOTLIN_DIRECTORY}/SteadywayPackage.kt`)
    .includes(`Native${name}Spec.NAME to ::${name}Module`);
  return [
    ...(isRegistered ? [] : [`SteadywayPackage.kt does not register ${name}.`]),
    ...[`Native${name}Spec(context)`, ...listKotlinSignatures(javaSpec)]
      .filter(
        text => !removeWhitespace(source).includes(removeWhitespace(text)),
      )
      .map(text => `${name}Module.kt lacks "${text}".`),
  ];
}

function checkIosModule(
  files: ProjectFiles,
  generatedFiles: ProjectFiles,
  name: string,
): string[] {
  const [protocol] = findMatches(
    readModuleSource(generatedFiles, '.', 'SteadywaySpecs/SteadywaySpecs.h'),
    new RegExp(`@protocol Native${name}Spec (.*?)@end`, 'gs'),
  );
  if (!protocol) {
    return [`Codegen produced no Native${name}Spec protocol.`];
  }
  const source = readModuleSource(
    files,
    IOS_SOURCE_DIRECTORY,
    `${name}Module.mm`,
  );
  const isRegistered = readModuleSource(
    generatedFiles,
    '.',
    'RCTModuleProviders.mm',
  ).includes(`@"${name}": @"${name}Module"`);
  const definitions = findMatches(protocol, /(- \([^;]+);/g).map(
    signature => `${signature.replace(/\s+/g, ' ')} {`,
  );
  return [
    ...(isRegistered
      ? []
      : [`codegenConfig.ios.modulesProvider does not register ${name}.`]),
    ...[
      `@implementation ${name}Module`,
      `Native${name}SpecJSI>(params)`,
      ...definitions,
    ]
      .filter(
        text => !removeWhitespace(source).includes(removeWhitespace(text)),
      )
      .map(text => `${name}Module.mm lacks "${text}".`),
  ];
}

/** The Swift class and its Objective-C++ caller meet only through selector names. */
function checkStoreKitSelectors(files: ProjectFiles): string[] {
  const exportedSelectors = findMatches(
    files.readText(`${IOS_SOURCE_DIRECTORY}/StoreKitClient.swift`),
    /@objc\(([\w:]+)\)/g,
  );
  return findMatches(
    files.readText(`${IOS_SOURCE_DIRECTORY}/BillingModule.mm`),
    /\[_client ([^\]^]+)/g,
  )
    .map(message => message.replace(/:\w*\s*/g, ':'))
    .filter(selector => !exportedSelectors.includes(selector))
    .map(selector => `StoreKitClient.swift does not export ${selector}.`);
}

/** `generatedFiles` is the output of `react-native codegen`. */
export function checkTurboModules(
  files: ProjectFiles,
  generatedFiles: ProjectFiles,
): string[] {
  const specSource = files
    .listFiles('src/platform/specs')
    .map(files.readText)
    .join('\n');
  // A spec that is loaded with `get` and not `getEnforcing` exists only on Android.
  const androidNames = findMatches(specSource, /\.get\w*<Spec>\('(\w+)'\)/g);
  const iosNames = findMatches(specSource, /\.getEnforcing<Spec>\('(\w+)'\)/g);
  return [
    ...androidNames.flatMap(name =>
      checkAndroidModule(files, generatedFiles, name),
    ),
    ...iosNames.flatMap(name => checkIosModule(files, generatedFiles, name)),
    ...checkStoreKitSelectors(files),
  ];
}
