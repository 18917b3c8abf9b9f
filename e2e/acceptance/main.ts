import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { TestServer } from './support/TestServer';

/** Runs Jest, with this command's arguments, against a server that exists only for the run. */
async function main(): Promise<void> {
  // Ctrl-C stops the child processes. This one continues, in order to drop the database.
  process.on('SIGINT', () => {});

  const server = await TestServer.create();
  try {
    await server.start();
    process.exitCode = await runJest(server.apiUrl);
  } finally {
    await server.stop();
  }
}

async function runJest(apiUrl: string): Promise<number> {
  const jestArguments = [
    '--config',
    path.join(__dirname, 'jest.config.js'),
    ...process.argv.slice(2),
  ];
  const jest = spawn('jest', jestArguments, {
    env: { ...process.env, TEST_API_URL: apiUrl },
    stdio: 'inherit',
  });
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
}

void main();
