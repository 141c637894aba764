import type { ReactNode } from 'react';

import type { AccessRequest } from '../../services/billing/access';
import { Paywall } from '../paywall/Paywall';
import { useAccess } from './useAccess';

/**
 * Wraps the content of a locked route, so that the route is gated however it was reached. The Paywall replaces the
 * content without a history entry: closing it leaves the route, and a purchase reveals the content.
 */
export function AccessGate({ request, children }: { request: AccessRequest; children: ReactNode }): ReactNode {
  return useAccess().canOpen(request) ? children : <Paywall reason={request.kind} />;
}
