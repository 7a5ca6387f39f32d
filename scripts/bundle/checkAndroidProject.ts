import { basename, dirname, parse } from 'node:path';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_MANIFEST_PATH,
  CLIP_DIRECTORY,
  findMatches,
  KOTLIN_DIRECTORY,
  type ProjectFiles,
} from './projectFiles';

const RESOURCE_TYPES = 'color|drawable|mipmap|string|style|xml';

/** As `type/name`. */
function listDefinedResources(files: ProjectFiles): string[] {
  return files.listFiles(`${ANDROID_MAIN_DIRECTORY}/res`).flatMap(path => {
    const type = basename(dirname(path)).split('-')[0];
    if (type !== 'values') {
      return `${type}/${parse(path).name}`;
    }
    const pattern = new RegExp(`<(${RESOURCE_TYPES}) name="(\\w+)"`, 'g');
    return [...files.readText(path).matchAll(pattern)].map(
      ([, valueType, name]) => `${valueType}/${name}`,
    );
  });
}

function checkResources(files: ProjectFiles): string[] {
  const defined = new Set(listDefinedResources(files));
  const source = files
    .listFiles(ANDROID_MAIN_DIRECTORY, /\.(kt|xml)$/)
    .map(files.readText)
    .join('\n');
  const used = findMatches(
    source,
    new RegExp(`(?:@|\\bR\\.)((?:${RESOURCE_TYPES})[/.]\\w+)`, 'g'),
  ).map(reference => reference.replace('.', '/'));
  return [
    ...used
      // AppCompat defines the resources whose names start with abc_.
      .filter(resource => !defined.has(resource) && !resource.includes('/abc_'))
      .map(resource => `The Android resource ${resource} is not defined.`),
    ...[...defined]
      .filter(resource => !used.includes(resource))
      .map(resource => `The Android resource ${resource} is not used.`),
  ];
}

function checkClasses(files: ProjectFiles): string[] {
  const paths = files.listFiles(KOTLIN_DIRECTORY, /\.kt$/);
  const classNames = paths.map(path => parse(path).name);
  const manifestClassNames = findMatches(
    files.readText(ANDROID_MANIFEST_PATH),
    /android:name="\.(\w+)"/g,
  );
  // Android instantiates an activity or a service only if the manifest declares it.
  const isUsed = (path: string) => {
    const { name } = parse(path);
    return /(Activity|Application|Service)$/.test(name)
      ? manifestClassNames.includes(name)
      : paths.some(
          otherPath =>
            otherPath !== path &&
            new RegExp(`::${name}\\b|\\b${name}\\(`).test(
              files.readText(otherPath),
            ),
        );
  };
  return [
    ...manifestClassNames
      .filter(name => !classNames.includes(name))
      .map(
        name => `The manifest names the class ${name}, which does not exist.`,
      ),
    ...paths
      .filter(path => !isUsed(path))
      .map(path => `The Android project does not use ${path}.`),
  ];
}

function checkClips(files: ProjectFiles): string[] {
  const resourceDirectory = dirname(CLIP_DIRECTORY);
  const isLinked = files
    .readText('android/app/build.gradle')
    .includes(`res.srcDir "../../${resourceDirectory}"`);
  return [
    ...(isLinked ? [] : [`build.gradle does not link ${resourceDirectory}.`]),
    ...files
      .listFiles(resourceDirectory)
      .filter(path => !/\/raw\/[a-z][a-z0-9_]*\.mp3$/.test(path))
      .map(path => `${path} is not a valid Android raw resource.`),
  ];
}

export function checkAndroidProject(files: ProjectFiles): string[] {
  return [
    ...checkResources(files),
    ...checkClasses(files),
    ...checkClips(files),
  ];
}
