import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { API_URL, ROOT_DIRECTORY, SERVER_ENVIRONMENT } from './environment';

/** Runs the staff CLI against the test database and resolves to its output. */
export async function runAdmin(...args) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'admin', '--', ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...SERVER_ENVIRONMENT },
    }
  );
  return stdout.trim();
}

/** Calls the staff API as the maker's back office would. */
export class Staff {
  constructor(private readonly apiKey) {}

  async send(method, path, body?) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${API_URL}/staff${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        Authorization: `Bearer ${this.apiKey}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status=${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  /** Resolves to `{order, code}`. */
  createOrder(fields = {}) {
    return this.send('POST', '/orders', {
      instrument: 'violin',
      size: '4/4',
      email: 'player@example.com',
      ...fields,
    });
  }
}
