import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { Picture } from '../../services/depiction/picture';
import { SPACE } from '../theme/tokens';
import { MoleculeView } from './MoleculeView';
import { ReactionArrow } from './ReactionArrow';

interface ReactionSchemeProps {
  reactant: Picture;
  reagentIds: readonly string[];
  /** What stands after the arrow: the product, a question mark, or nothing. */
  children?: ReactNode;
  maxBondLength?: number;
  maxHeight?: number;
}

function getArrowLines(reagentIds: readonly string[]): readonly string[] {
  if (reagentIds.length === 1) return getReagent(reagentIds[0]).scheme;
  return reagentIds.map((reagentId, index) => `${index + 1}. ${formatInlineLabel(getReagent(reagentId))}`);
}

export function ReactionScheme({
  reactant,
  reagentIds,
  children,
  maxBondLength = 24,
  maxHeight = 110,
}: ReactionSchemeProps): ReactElement {
  return (
    <View style={styles.scheme}>
      <MoleculeView picture={reactant} maxBondLength={maxBondLength} maxHeight={maxHeight} />
      <ReactionArrow lines={getArrowLines(reagentIds)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scheme: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
});
