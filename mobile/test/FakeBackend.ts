import { FakeAccount, type PushedChange } from './FakeAccount';
import {
  buildErrorResponse,
  UNAUTHORIZED,
  type FakeRequest,
  type FakeResponse,
} from './FakeServer';
import type { FakeServices } from './fakeServices';

export const SIGN_IN_CODE = '123456';

const ROUTES = [
  'POST /auth/*',
  'DELETE /auth/session',
  'DELETE /account',
  'GET /sync',
  'POST /sync',
  'PUT /photos/*',
  'GET /photos/*',
  'DELETE /photos/*',
];
const NO_CONTENT: FakeResponse = { status: 204 };

/** The server's accounts, sessions, records and photos, shared by any number of phones. */
export class FakeBackend {
  readonly sessions = new Map<string, FakeAccount>();
  private readonly accounts = new Map<string, FakeAccount>();

  /** Creates the account if the address has none. */
  getAccount(email: string) {
    if (this.accounts.get(email)?.isDeleted ?? true) this.accounts.set(email, new FakeAccount());
    return this.accounts.get(email)!;
  }

  createSession(email: string) {
    const account = this.getAccount(email);
    const token = crypto.randomUUID();
    this.sessions.set(token, account);
    return { token, accountId: account.id, email };
  }

  connectPhone(services: FakeServices) {
    for (const route of ROUTES)
      services.server.setHandler(route, (request) => this.handleRequest(services, request));
  }

  handleRequest(
    { fileStorage }: FakeServices,
    { method, path, body, config }: FakeRequest,
  ): FakeResponse {
    if (path === '/auth/code') return NO_CONTENT;
    if (path === '/auth/verify') {
      const { email, code } = body as { email: string; code: string };
      return code === SIGN_IN_CODE
        ? { data: this.createSession(email) }
        : buildErrorResponse(422, 'invalid_code', 'That code isn’t right.');
    }

    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const account = this.sessions.get(token);
    if (!account) return UNAUTHORIZED;
    if (account.isDeleted)
      return buildErrorResponse(401, 'account_deleted', 'This account was deleted.');

    const [, resource, photoKey = ''] = path.split('/');
    switch (`${method} ${resource}`) {
      case 'GET sync':
        return { data: account.pullChanges(config.params) };
      case 'POST sync':
        return { data: account.pushChanges((body as { changes: PushedChange[] }).changes) };
      case 'GET photos':
        return account.photos.has(photoKey)
          ? { data: account.photos.get(photoKey) }
          : buildErrorResponse(404, 'not_found', 'That photo was not found.');
      case 'PUT photos':
        if (account.deletedPhotoKeys.has(photoKey))
          return buildErrorResponse(410, 'photo_deleted', 'That photo was deleted.');
        account.photos.set(
          photoKey,
          fileStorage.readUri(String((body as FormData).getAll('photo')[0])),
        );
        break;
      case 'DELETE photos':
        account.deletePhoto(photoKey);
        break;
      case 'DELETE auth':
        this.sessions.delete(token);
        break;
      case 'DELETE account':
        account.isDeleted = true;
    }
    return NO_CONTENT;
  }
}
