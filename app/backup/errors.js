/**
 * A file that is not a valid backup, or a notebook that would exceed a limit of the format. `reason` is a key under
 * `backup.reason` in the translations, and `details` holds the values that its text names.
 */
export class BackupError extends Error {
  name = 'BackupError'

  constructor(reason, message, { details = {}, cause } = {}) {
    super(message, { cause })
    this.reason = reason
    this.details = details
  }
}
