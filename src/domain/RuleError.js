/** A rejected input. Screens translate `errors.<code>` with `params`. */
export class RuleError extends Error {
  constructor(code, params = {}) {
    super(`Rule ${code} rejected the input`);
    this.name = 'RuleError';
    this.code = code;
    this.params = params;
  }
}
