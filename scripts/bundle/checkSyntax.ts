import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  parseXml,
  type ProjectFiles,
} from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from a missing token by inserting an empty leaf. */
function findInvalidNode(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function findSyntaxError(path: string, text: string): string | null {
  if (/\.(kt|swift)$/.test(path)) {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    const node = findInvalidNode(parse(language, text).root());
    return node ? `syntax error on line ${node.range().start.line + 1}` : null;
  }
  try {
    if (path.endsWith('.json')) {
      JSON.parse(text);
    } else {
      parseXml(text);
    }
    return null;
  } catch (error) {
    return String(error);
  }
}

export function checkSyntax(files: ProjectFiles): string[] {
  const pattern =
    /\.(kt|swift|json|xml|plist|storyboard|entitlements|xcprivacy)$/;
  return [IOS_SOURCE_DIRECTORY, ANDROID_MAIN_DIRECTORY]
    .flatMap(directory => files.listFiles(directory, pattern))
    .flatMap(path => {
      const error = findSyntaxError(path, files.readText(path));
      return error ? [`${path}: ${error}`] : [];
    });
}
