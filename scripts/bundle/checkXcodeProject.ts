import { dirname, extname, join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  CLIP_DIRECTORY,
  findMatches,
  INFO_PLIST_PATH,
  IOS_SOURCE_DIRECTORY,
  type ProjectFiles,
} from './projectFiles';

const PROJECT_PATH = 'ios/Steadyway.xcodeproj/project.pbxproj';
const SOURCES_PHASE = 'PBXSourcesBuildPhase';
const RESOURCES_PHASE = 'PBXResourcesBuildPhase';
const FONT_PACKAGE =
  'node_modules/@react-native-vector-icons/material-design-icons';
const IMPLICITLY_LINKED_MODULES = ['SteadywaySpecs', 'UIKit'];

const PHASES_BY_EXTENSION: Record<string, string> = {
  '.swift': SOURCES_PHASE,
  '.mm': SOURCES_PHASE,
  '.storyboard': RESOURCES_PHASE,
  '.xcassets': RESOURCES_PHASE,
  '.xcprivacy': RESOURCES_PHASE,
};

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

/** Each path that the target uses, with the build phase or the setting that uses it. */
function readReferences(files: ProjectFiles): Map<string, string> {
  const objects: Record<string, XcodeObject> =
    parse(files.readText(PROJECT_PATH)).objects ?? {};
  const references = new Map<string, string>();
  for (const { isa, files: buildFileIds, buildSettings } of Object.values(
    objects,
  )) {
    if (isa === SOURCES_PHASE || isa === RESOURCES_PHASE) {
      for (const id of buildFileIds ?? []) {
        const path = objects[objects[id]?.fileRef ?? '']?.path ?? id;
        references.set(join('ios', path), isa);
      }
    }
    for (const [name, value] of Object.entries(buildSettings ?? {})) {
      if (typeof value === 'string' && value.startsWith('Steadyway/')) {
        references.set(join('ios', value), name);
      }
    }
  }
  return references;
}

function checkReferences(files: ProjectFiles): string[] {
  const references = readReferences(files);
  const paths = new Set([
    CLIP_DIRECTORY,
    ...files
      .listFiles(IOS_SOURCE_DIRECTORY)
      .map(path => path.replace(/(\.xcassets)\/.*/, '$1')),
  ]);
  const unreferencedPaths = [...paths].filter(path => {
    const phase = PHASES_BY_EXTENSION[extname(path)];
    return phase ? references.get(path) !== phase : !references.has(path);
  });
  const missingPaths = [...references.keys()].filter(path => !paths.has(path));
  return [
    ...unreferencedPaths.map(path => `The Xcode target does not use ${path}.`),
    ...missingPaths.map(
      path => `The Xcode target uses ${path}, which does not exist.`,
    ),
  ];
}

/** Swift links the frameworks that it imports. Objective-C++ does not. */
function checkLinkedFrameworks(files: ProjectFiles): string[] {
  const project = files.readText(PROJECT_PATH);
  const source = files
    .listFiles(IOS_SOURCE_DIRECTORY, /\.mm$/)
    .map(files.readText)
    .join('\n');
  return findMatches(source, /#import <(\w+)\/\1\.h>/g)
    .filter(name => !IMPLICITLY_LINKED_MODULES.includes(name))
    .filter(name => !project.includes(`${name}.framework in Frameworks */,`))
    .map(name => `The Xcode target does not link ${name}.framework.`);
}

function checkAssetCatalog(files: ProjectFiles): string[] {
  const imagePaths = files.listFiles(IOS_SOURCE_DIRECTORY, /\.png$/);
  const listedPaths = files
    .listFiles(IOS_SOURCE_DIRECTORY, /Contents\.json$/)
    .flatMap(path => {
      const contents: { images?: { filename?: string }[] } = JSON.parse(
        files.readText(path),
      );
      return (contents.images ?? []).map(({ filename }) =>
        join(dirname(path), filename ?? '(empty slot)'),
      );
    });
  return [
    ...listedPaths
      .filter(path => !imagePaths.includes(path))
      .map(path => `The asset catalog lists ${path}, which does not exist.`),
    ...imagePaths
      .filter(path => !listedPaths.includes(path))
      .map(path => `The asset catalog does not list ${path}.`),
  ];
}

function checkInfoPlistReferences(files: ProjectFiles): string[] {
  const infoPlist = files.readText(INFO_PLIST_PATH);
  const swiftSource = files
    .listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/)
    .map(files.readText)
    .join('\n');
  const fontNames = findMatches(
    files.listFiles(`${FONT_PACKAGE}/fonts`).join('\n'),
    /([\w-]+\.ttf)$/gm,
  );
  return [
    ...findMatches(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g)
      .filter(name => !swiftSource.includes(`class ${name}:`))
      .map(name => `Info.plist names the class ${name}, which does not exist.`),
    ...fontNames
      .filter(name => !infoPlist.includes(`<string>${name}</string>`))
      .map(name => `UIAppFonts does not list ${name}.`),
  ];
}

export function checkXcodeProject(files: ProjectFiles): string[] {
  return [
    ...checkReferences(files),
    ...checkLinkedFrameworks(files),
    ...checkAssetCatalog(files),
    ...checkInfoPlistReferences(files),
  ];
}
