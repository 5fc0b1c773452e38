/** A request ended without a result, so the server may or may not have carried it out. */
export class UnconfirmedError extends Error {
  constructor(functionName: string, cause: unknown) {
    super(`The call of ${functionName} ended without a result.`, { cause });
    this.name = 'UnconfirmedError';
  }
}
