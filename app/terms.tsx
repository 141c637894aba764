import type { ReactElement } from 'react';

import { LegalDocument } from '../components/paywall/LegalDocument';

export default function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" />;
}
