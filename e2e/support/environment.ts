import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Set E2E_API_PORT to run several suites at once; each gets its own database and files. */
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const ARTIFACT_DIRECTORY = path.join(ROOT_DIRECTORY, `artifacts/e2e-${API_PORT}`);
export const SERVER_DATA_DIRECTORY = path.join(ARTIFACT_DIRECTORY, 'server');

/** Returns the address of database `name` on the server that DATABASE_URL points at. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${name}`;
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(`spalla_e2e_${API_PORT}`),
  DEV_DATA_DIRECTORY: SERVER_DATA_DIRECTORY,
};
