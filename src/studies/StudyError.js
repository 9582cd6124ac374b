// An expected failure. `code` selects the painter's message in content/errorMessages.js.

export class StudyError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'StudyError';
    this.code = code;
  }
}
