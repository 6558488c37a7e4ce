/** Takes one line for the operating team. It never holds a position, a contact, a code or a token. */
export type Log = (line: string) => void;

/** An error's code or class. Its message is left out, as it may quote an address or a query. */
export function errorKind(error: unknown): string {
  if (typeof error !== 'object' || error === null) {
    return 'unknown';
  }
  const {code, name, cause} = error as NodeJS.ErrnoException;
  if (typeof code === 'string') {
    return code;
  }
  return cause ? errorKind(cause) : name;
}
