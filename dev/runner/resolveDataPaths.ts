import path from 'node:path';

/** The server expands a leading `~` itself. */
function resolveExtractPath(baseDirectory: string, extractPath: string) {
  return extractPath.startsWith('~')
    ? extractPath
    : path.resolve(baseDirectory, extractPath);
}

/** The server runs in backend/, where a path relative to `baseDirectory` would not resolve. */
export function resolveDataPaths(
  environment: Record<string, string | undefined>,
  baseDirectory: string,
): Record<string, string> {
  const { ROAD_DATA_DIRECTORY: directory, ROAD_DATA_EXTRACTS: extracts } =
    environment;
  const variables: Record<string, string> = {};
  if (directory) {
    variables.ROAD_DATA_DIRECTORY = path.resolve(baseDirectory, directory);
  }
  if (extracts) {
    variables.ROAD_DATA_EXTRACTS = extracts
      .split(',')
      .map(extractPath => extractPath.trim())
      .filter(Boolean)
      .map(extractPath => resolveExtractPath(baseDirectory, extractPath))
      .join(',');
  }
  return variables;
}
