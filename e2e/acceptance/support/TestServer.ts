import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import axios from 'axios';
import axiosRetry from 'axios-retry';

import { INGEST_TOKEN, START_TIME } from './constants';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const FLASK_COMMAND = 'flask --app dev.wsgi';

/**
 * The development API and a Celery worker, on a free port and a new database that holds the
 * simulated market up to `START_TIME`. Neither the feed nor beat runs: only the checks change data.
 */
export class TestServer {
  readonly apiUrl: string;
  private readonly environment: NodeJS.ProcessEnv;
  private readonly processes: ChildProcess[] = [];

  static async create(): Promise<TestServer> {
    return new TestServer(`127.0.0.1:${await findFreePort()}`);
  }

  private constructor(private readonly address: string) {
    this.apiUrl = `http://${address}`;
    this.environment = {
      ...process.env,
      DATABASE_URL: createUniqueDatabaseUrl(),
      INGEST_TOKEN,
      RATE_LIMIT_ENABLED: 'false',
      LANGUAGE_MODEL_URL: undefined,
      MARKET_DATA_DIRECTORY: undefined,
    };
  }

  async start({ createsDemoAccount = false } = {}): Promise<void> {
    await this.runCommand(`${FLASK_COMMAND} dev prepare --no-seed`);
    // With keep-alive, a request could race the server's closing of an idle connection.
    this.startProcess(
      `gunicorn -k gevent -b ${this.address} --keep-alive 0 --no-control-socket --graceful-timeout 1 --log-level warning dev.wsgi:app`,
    );
    this.startProcess('celery --quiet -A dev.worker worker --concurrency 1');
    await this.setClockWhenReady();
    await this.runCommand(
      `${FLASK_COMMAND} dev prepare ${createsDemoAccount ? '--demo' : '--no-demo'}`,
    );
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map(stopProcess));
    await this.runCommand(`${FLASK_COMMAND} dev drop-database`);
  }

  private async setClockWhenReady(): Promise<void> {
    const client = axios.create({ baseURL: this.apiUrl });
    axiosRetry(client, { retries: 300, retryDelay: () => 200 });
    await client.put('/dev/clock', { now: START_TIME });
  }

  private startProcess(command: string): ChildProcess {
    const child = spawn('poetry', ['run', '--', ...command.split(' ')], {
      cwd: SERVER_DIRECTORY,
      env: this.environment,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.processes.push(child);
    return child;
  }

  private async runCommand(command: string): Promise<void> {
    const [exitCode] = await once(this.startProcess(command), 'exit');
    if (exitCode !== 0) throw new Error(`Command failed: ${command}, exitCode=${exitCode}`);
  }
}

/** Uses the PostgreSQL server of DATABASE_URL. The name also prefixes the run's Redis keys. */
function createUniqueDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/tickerlight_acceptance_${randomUUID().slice(0, 8)}`;
  return url.href;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  // kill returns false for a process that has already exited.
  if (child.kill()) await once(child, 'exit');
}
