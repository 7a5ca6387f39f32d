const FORBIDDEN_SOURCE =
  /^(dev|e2e|__tests__)\/|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

export function checkBundleSources(sourcePaths: string[]): string[] {
  // Without this, a change in the source map's path format would make every bundle pass.
  if (!sourcePaths.includes('App.tsx')) {
    return ['The source map does not list App.tsx.'];
  }
  return sourcePaths
    .filter(path => FORBIDDEN_SOURCE.test(path))
    .map(path => `The release bundle contains ${path}.`);
}
