/** `code` is 'offline', 'cancelled', 'failed' or 'timeout'. */
export class BillingError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}
