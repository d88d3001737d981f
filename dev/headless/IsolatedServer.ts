import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getDatabaseUrl, ROOT_DIRECTORY } from '../../e2e/support/environment';
import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

type ProcessName = 'api' | 'worker';

/** The real API and worker on a database and a data directory of their own. */
export class IsolatedServer {
  readonly url: string;
  readonly dataDirectory: string;
  /** What the processes have written to stderr. */
  log = '';

  private readonly processes = new Map<ProcessName, ChildProcess>();

  constructor(readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
    this.dataDirectory = path.join(ROOT_DIRECTORY, `artifacts/server-${port}`);
  }

  async start(): Promise<void> {
    await this.runModule('dev.prepare', '--reset', '--no-seed');
    this.startWorker();
    await this.startApi();
  }

  async stop(): Promise<void> {
    await Promise.all([this.killProcess('api'), this.killProcess('worker')]);
  }

  async startApi(): Promise<void> {
    const options = ['--port', String(this.port), '--log-level', 'warning'];
    this.spawnModule('api', 'uvicorn', 'dev.api:app', ...options);
    await waitUntil('the API is healthy', () =>
      fetch(`${this.url}/health`).then(
        (response) => response.ok,
        () => false
      )
    );
  }

  startWorker(): void {
    this.spawnModule('worker', 'dev.worker');
  }

  /** Sends SIGKILL to the process and its children. */
  async killProcess(name: ProcessName): Promise<void> {
    const child = this.processes.get(name);
    this.processes.delete(name);
    if (child?.pid && child.exitCode === null) {
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'exit');
    }
  }

  /** Runs now what the scheduler would run within a minute. */
  async requestReconciliation(): Promise<void> {
    await this.runModule('celery', '--app', 'dev.worker', 'call', 'uploads.reconcile');
  }

  async createOrder(): Promise<{ order: { id: string }; code: string }> {
    const options = ['--instrument=violin', '--size=4/4', '--email=player@example.com'];
    return JSON.parse(await this.runModule('dev.admin', 'create-order', ...options));
  }

  /** The absolute paths of all files under `directory` of the data directory. */
  async listFiles(directory: string): Promise<string[]> {
    const entries = await readdir(path.join(this.dataDirectory, directory), {
      recursive: true,
      withFileTypes: true,
    }).catch(() => []);
    return entries
      .filter((entry) => !entry.isDirectory())
      .map((entry) => path.join(entry.parentPath, entry.name));
  }

  private getProcessOptions(): { cwd: string; env: NodeJS.ProcessEnv } {
    const env = {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(`spalla_e2e_${this.port}`),
      DEV_DATA_DIRECTORY: this.dataDirectory,
    };
    return { cwd: SERVER_DIRECTORY, env };
  }

  private async runModule(...args: string[]): Promise<string> {
    const options = this.getProcessOptions();
    return (await promisify(execFile)(PYTHON_PATH, ['-m', ...args], options)).stdout;
  }

  private spawnModule(name: ProcessName, ...args: string[]): void {
    // `detached` gives the process a group of its own, which `killProcess` signals.
    const child = spawn(PYTHON_PATH, ['-m', ...args], {
      ...this.getProcessOptions(),
      detached: true,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    child.stderr.on('data', (text) => (this.log += text));
    this.processes.set(name, child);
  }
}
