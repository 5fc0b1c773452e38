/** An expected failure. `runScript` prints its message as one line, without a stack trace. */
export class ScriptError extends Error {}

export function runScript(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      process.exit(1);
    },
  );
}
