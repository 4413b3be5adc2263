export type ArchiveErrorCode =
  'not_an_export' | 'damaged' | 'encrypted' | 'newer_version' | 'too_large';

/** A picked file that cannot be imported. `message` names the cause and holds no user content. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
