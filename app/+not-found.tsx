import type { ReactElement } from 'react';

import { MissingContentScreen } from '../components/ui/MissingContentScreen';

export default function NotFoundScreen(): ReactElement {
  return <MissingContentScreen message="That link doesn’t lead anywhere in Arrowise." />;
}
