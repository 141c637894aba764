import TEXT from '../../../../data/text/aromatic.json';
import { type AtomId, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import type { Ring } from '../../../chemistry/rings';
import type { ResonanceForm } from '../../resonance';
import { hasDonorLonePair, type RingSubstituent } from '../../selectivity/directingEffects';
import type { Figure, Panel } from '../../types';
import { donateLonePair, getFormChargedAt, getRingResonanceForms } from './ringResonance';

/** Highlights the charge, and the hydrogen of the attacked carbon so that it is drawn. */
export function buildAreniumPanel({ molecule, centerId }: ResonanceForm, attackedId: AtomId, caption?: string): Panel {
  return { molecule, highlightedAtomIds: [centerId, ...getHydrogenIds(molecule, attackedId)], caption };
}

/** Draws the three ring forms, and a fourth where `director` shares a lone pair. The deciding form is captioned. */
export function buildAreniumFigure(
  areniumIon: Molecule,
  { ring, atomId }: { ring: Ring; atomId: AtomId },
  director?: RingSubstituent,
): Figure {
  const forms = getRingResonanceForms(areniumIon, ring, atomId);
  const directorForm = director && getFormChargedAt(forms, director.ringAtomId);
  if (director && directorForm && hasDonorLonePair(director)) {
    const donorPanel = buildAreniumPanel(donateLonePair(directorForm, director.atomId), atomId, TEXT.captions.octets);
    return { kind: 'resonance', panels: [...forms.map((form) => buildAreniumPanel(form, atomId)), donorPanel] };
  }
  return {
    kind: 'resonance',
    panels: forms.map((form) =>
      buildAreniumPanel(form, atomId, form === directorForm ? TEXT.captions.best : undefined),
    ),
  };
}
