function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName} must be a port number, got "${value}"`);
  }
  return port;
}

export function getStackSettings() {
  const apiPort = readPort('API_PORT', 8000);
  return {
    apiPort,
    apiBaseUrl: `http://127.0.0.1:${apiPort}`,
    smtpPort: readPort('SMTP_PORT', 8025),
    previewPort: readPort('PREVIEW_PORT', 5173),
  };
}
