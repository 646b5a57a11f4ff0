/** Runs a command-line program. A failure prints its message to stderr and sets the exit code. */
export function runCommand(runProgram: () => Promise<void>): void {
  runProgram().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
