import { createInterface } from 'node:readline';

import { installInputDirectory } from '@/dev/directory/input-directory';
import { createNodeDirectory } from '@/dev/directory/node-directory';
import { createProcessDirectory } from '@/dev/local/process-directory';
import { runCommand } from '@/dev/local/run-command';

import { answerLine } from './answer-request';

// Installs an input directory, then answers one JSON request for each line of stdin.
// docs/directory.md lists the requests.

async function runQueryTool([inputDirectory, ...extraArguments]: string[]): Promise<void> {
  if (!inputDirectory || extraArguments.length > 0) {
    throw new Error('usage: npm run --silent query -- <input_directory>');
  }
  const services = createNodeDirectory(createProcessDirectory('kol-kehila-query-'));
  await installInputDirectory(services, inputDirectory);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(await answerLine(services, line));
  }
  await services.directory.database.close();
}

runCommand(() => runQueryTool(process.argv.slice(2)));
