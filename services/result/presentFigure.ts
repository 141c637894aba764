import { getFragment, hasAtom } from '../chemistry/molecule';
import type { Coordinates } from '../chemistry/openChemLib';
import { removeRedundantStereo } from '../chemistry/stereogenicity';
import { placeMolecule } from '../depiction/depictMolecule';
import { buildPicture, type Picture } from '../depiction/picture';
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
  const placed = placeMolecule(removeRedundantStereo(getFragment(molecule, anchorId)), reference);
  return {
    picture: buildPicture(placed, { highlightedAtomIds, annotations, expandedAtomIds: highlightedAtomIds }),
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
    case 'chair':
      return {
        arrangement: 'single',
        panels: [presentPanel({ molecule: figure.molecule, highlightedAtomIds: figure.leavingBond }, reference)],
      };
    case 'newman':
      return {
        arrangement: 'single',
        panels: [presentPanel({ molecule: figure.molecule, highlightedAtomIds: figure.torsion }, reference)],
      };
  }
}
