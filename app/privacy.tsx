import type { ReactElement } from 'react';

import { LegalDocument } from '../components/paywall/LegalDocument';

export default function PrivacyScreen(): ReactElement {
  return <LegalDocument name="privacy" />;
}
