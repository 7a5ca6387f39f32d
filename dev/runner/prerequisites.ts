import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

export function assertPythonInstalled(pythonPath: string) {
  if (!existsSync(pythonPath)) {
    throw new Error(
      "The server's packages are not installed: run `poetry -C backend install`.",
    );
  }
}

export function assertPortAvailable(port: number, variableName: string) {
  return new Promise<void>((resolve, reject) => {
    const server = createServer();
    server.once('error', (error: NodeJS.ErrnoException) => {
      const cause =
        error.code === 'EADDRINUSE'
          ? 'is in use'
          : `cannot be opened (${error.code})`;
      reject(
        new Error(`Port ${port} ${cause}: free it, or set ${variableName}.`),
      );
    });
    server.listen(port, '127.0.0.1', () => server.close(() => resolve()));
  });
}
