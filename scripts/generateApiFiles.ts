// Writes the files that the app derives from the server. With --check, fails if one is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';

async function generateFiles(): Promise<Record<string, string>> {
  const openApiDocument = execFileSync(
    'poetry',
    ['-C', 'backend', 'run', 'python', '-m', 'app.openapi'],
    { encoding: 'utf8' },
  );
  const types = await openapiTS(openApiDocument, { defaultNonNullable: false });
  return {
    'backend/openapi.json': openApiDocument,
    'src/shared/api/generated/schema.ts': astToString(types),
    'src/shared/api/generated/exposureLevels.json': readFileSync(
      'backend/app/practice/exposure_levels.json',
      'utf8',
    ),
  };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!isCheck) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale. Run "npm run generate".`);
      process.exitCode = 1;
    }
  }
}

main();
