import type { ReactElement } from 'react';

import { SPACE } from '../theme/tokens';
import { Text } from './Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" style={{ marginTop: SPACE.md, marginHorizontal: SPACE.xs }}>
      {title}
    </Text>
  );
}
