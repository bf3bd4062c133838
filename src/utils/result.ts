import type { Result } from '../types/http';

/** Our backend does not know the token. A 401 from anything else, such as a captive portal, is 'unreachable'. */
export function isUnauthorised(result: Result<unknown>): boolean {
  return !result.ok && result.problem === 'refused' && result.status === 401;
}
