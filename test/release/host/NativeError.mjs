/** A rejection that the real native module produces. Any other error from a stub fails the test. */
export class NativeError extends Error {
  constructor(code, message, userInfo = null) {
    super(message);
    this.code = code;
    this.userInfo = userInfo;
  }
}
