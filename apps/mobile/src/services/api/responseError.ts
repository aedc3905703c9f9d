/** The server responded with an error status or a malformed body. */
export class ResponseError extends Error {
  override name = 'ResponseError';
}
