/** Node reports a failed connection to a host with several addresses with no message of its own. */
function describeError(error: Error): string {
  return error instanceof AggregateError ? error.errors.join('; ') : error.message;
}

/** Reports a failure of `command` in one line and with exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}
