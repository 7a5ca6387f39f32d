import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { DOMParser, type Document } from '@xmldom/xmldom';

export const IOS_SOURCE_DIRECTORY = 'ios/Steadyway';
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/uk/steadyway/app`;
export const ANDROID_MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
export const INFO_PLIST_PATH = `${IOS_SOURCE_DIRECTORY}/Info.plist`;
export const CLIP_DIRECTORY = 'assets/voices/raw';

/** Paths are relative to the project's root. */
export interface ProjectFiles {
  listFiles(directory: string, pattern?: RegExp): string[];
  readText(path: string): string;
}

export function openProjectFiles(rootDirectory: string): ProjectFiles {
  return {
    listFiles: (directory, pattern = /./) =>
      readdirSync(join(rootDirectory, directory), {
        recursive: true,
        withFileTypes: true,
      })
        .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
        .map(entry =>
          relative(rootDirectory, join(entry.parentPath, entry.name)),
        )
        .filter(path => pattern.test(path)),
    readText: path => readFileSync(join(rootDirectory, path), 'utf8'),
  };
}

/** The first capture group of every match, without duplicates. */
export function findMatches(text: string, pattern: RegExp): string[] {
  const matches = [...text.matchAll(pattern)];
  return [...new Set(matches.flatMap(match => match[1] ?? []))];
}

export function parseXml(text: string): Document {
  const parser = new DOMParser({
    onError(_level, message) {
      throw new Error(message);
    },
  });
  return parser.parseFromString(text, 'text/xml');
}
