import { loadConfig } from './config';
import { createProductionDependencies } from './createProductionDependencies';
import type { ServerDependencies } from './dependencies';
import { createOperatorProgram } from './operator/createOperatorProgram';

/** A failed query's own message is its SQL; its `cause` holds the reason. */
function getRootMessage({ cause, message, code }: NodeJS.ErrnoException): string {
  return cause instanceof Error ? getRootMessage(cause) : message || String(code);
}

let dependencies: ServerDependencies | undefined;

try {
  await createOperatorProgram(
    () => (dependencies ??= createProductionDependencies(loadConfig())),
    console.log,
  ).parseAsync();
} catch (error) {
  console.error(`error: ${getRootMessage(error as Error)}`);
  process.exitCode = 1;
} finally {
  await dependencies?.database.$client.end();
}
