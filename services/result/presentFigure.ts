import { getFragment, hasAtom } from '../chemistry/molecule';
import type { Coordinates } from '../chemistry/openChemLib';
import { removeRedundantStereo } from '../chemistry/stereogenicity';
import { positionMolecule } from '../depiction/depictMolecule';
import { buildPicture, type Picture } from '../depiction/picture';
import { buildChairPicture } from '../depiction/projections/chairProjection';
import { buildNewmanPicture } from '../depiction/projections/newmanProjection';
import type { Figure, Panel } from '../prediction/types';

export interface PanelView {
  picture: Picture;
  caption?: string;
}

export interface FigureView {
  /** A comparison has the favored panel first. */
  arrangement: 'single' | 'comparison' | 'resonance';
  panels: readonly PanelView[];
}

function presentPanel(
  { molecule, highlightedAtomIds, annotations, caption }: Panel,
  reference: Coordinates,
): PanelView {
  const anchorId = highlightedAtomIds.find((atomId) => hasAtom(molecule, atomId)) ?? molecule.atoms[0].id;
  const positioned = positionMolecule(removeRedundantStereo(getFragment(molecule, anchorId)), reference);
  return {
    picture: buildPicture(positioned, { highlightedAtomIds, annotations, expandedAtomIds: highlightedAtomIds }),
    caption,
  };
}

/** Lays out a factor's figure in the orientation of `reference`. */
export function presentFigure(figure: Figure, reference: Coordinates): FigureView {
  switch (figure.kind) {
    case 'molecule':
      return { arrangement: 'single', panels: [presentPanel(figure.panel, reference)] };
    case 'comparison':
      return {
        arrangement: 'comparison',
        panels: [figure.favored, figure.disfavored].map((panel) => presentPanel(panel, reference)),
      };
    case 'resonance':
      return { arrangement: 'resonance', panels: figure.panels.map((panel) => presentPanel(panel, reference)) };
    case 'chair': {
      const picture = buildChairPicture(figure.molecule, figure.ring, figure.leavingBond);
      return { arrangement: 'single', panels: [{ picture, caption: 'Chair with the leaving group axial' }] };
    }
    case 'newman':
      return {
        arrangement: 'single',
        panels: [
          { picture: buildNewmanPicture(figure.molecule, figure.torsion), caption: 'Looking down the C–C bond' },
        ],
      };
  }
}
