/** An expected failure. `message` is for developers; screens map `code` to the user's words. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}
