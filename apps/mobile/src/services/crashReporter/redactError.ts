const REDACTED_TEXT = '[redacted]';

/** JSON.parse quotes its input, and a Zod issue can name the keys of an imported file. */
const PARSER_ERROR_NAME = /SyntaxError|ZodError/;

const PERSONAL_DATA_PATTERNS = [
  // DrizzleQueryError ends with the bound values, such as a set name.
  /params: [\s\S]*/,
  // A file URI can contain the name of a picked document.
  /(file|content):\/\/.*/g,
  // iOS encloses file names in typographic quotation marks.
  /“.*”/g,
];

const STACK_FRAME_PATTERN = /^\s+at /;

function redactMessage({ name, message }: Error): string {
  if (PARSER_ERROR_NAME.test(name)) {
    return `${name}: ${REDACTED_TEXT}`;
  }
  return PERSONAL_DATA_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, REDACTED_TEXT),
    `${name}: ${message}`,
  );
}

/** `stack` starts with the message, whose own lines can look like frames. */
function getStackFrames({ stack = '', message }: Error): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter(line => STACK_FRAME_PATTERN.test(line));
}

/** Copies the name, message, direct cause and stack frames of `error`, without personal data. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Non-Error value of type ${typeof error}`);
  }

  const errorChain = error.cause instanceof Error ? [error, error.cause] : [error];
  const redactedError = new Error(errorChain.map(redactMessage).join('\nCaused by '));
  redactedError.stack = [error.name, ...getStackFrames(error)].join('\n');
  return redactedError;
}
