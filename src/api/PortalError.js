import { TOKEN_PROBLEMS } from '../utils/statusWords';

const MESSAGES = {
  rejected: 'Token or e-mail rejected',
  tokenUnreadable: TOKEN_PROBLEMS.unreadable,
  offline: 'Offline – check connection',
  refused: 'The portal does not share this with your account',
  busy: 'The portal is busy – try again in a minute',
  timeout: 'The portal took too long to answer – try again',
  failed: 'The portal has a problem – try again later',
  unreadable: 'The portal’s reply could not be read – try again',
};

/**
 * A request that failed, with a message for the owner. It keeps nothing of
 * the request, because the request holds the token.
 */
export class PortalError extends Error {
  constructor(kind) {
    super(MESSAGES[kind]);
    this.name = 'PortalError';
    this.kind = kind;
  }
}

/** For `.catch()` on a request that its caller can do without. */
export function nullIfNotShared(error) {
  if (error.kind === 'refused' || error.kind === 'unreadable') {
    return null;
  }
  throw error;
}
