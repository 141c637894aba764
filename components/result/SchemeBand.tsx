import type { ReactElement } from 'react';

import type { Picture } from '../../services/depiction/picture';
import { ReactionScheme } from '../molecule/ReactionScheme';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

/** The reactant and its reagents, across the top of a flush card. */
export function SchemeBand({
  reactant,
  reagentIds,
}: {
  reactant: Picture;
  reagentIds: readonly string[];
}): ReactElement {
  const styles = useStyles();
  return (
    <ZoomableFigure panels={[{ picture: reactant }]} style={styles.band}>
      <ReactionScheme reactant={reactant} reagentIds={reagentIds} maxBondLength={26} />
    </ZoomableFigure>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { padding: SPACE.md, backgroundColor: colors.surfaceMuted },
}));
