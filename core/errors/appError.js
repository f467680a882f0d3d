/** An expected failure. `code` selects the user-facing text; `details` fills its placeholders. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
