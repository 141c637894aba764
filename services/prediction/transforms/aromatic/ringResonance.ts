import { type AtomId, findPiPartnerId, getAtom, type Molecule } from '../../../chemistry/molecule';
import type { Ring } from '../../../chemistry/rings';
import { applyArrows } from '../../mechanism/applyArrows';
import { type ResonanceForm, shiftCenter } from '../../resonance';

/** Returns the ortho, para and other ortho form of the ion that an attack on `attackedId` of a benzene ring gives. */
export function getRingResonanceForms(ion: Molecule, ring: Ring, attackedId: AtomId): ResonanceForm[] {
  const startIndex = ring.indexOf(attackedId);
  const clockwiseIds = [1, 2, 3, 4, 5].map((offset) => ring[(startIndex + offset) % ring.length]);
  const path = getAtom(ion, clockwiseIds[0]).charge === 0 ? clockwiseIds.reverse() : clockwiseIds;
  const orthoForm = { molecule: ion, centerId: path[0] };
  const paraForm = shiftCenter(orthoForm, [path[1], path[2]]);
  return [orthoForm, paraForm, shiftCenter(paraForm, [path[3], path[4]])];
}

/** Returns the form in which a lone pair of `donorId` fills the positive carbon next to it. */
export function donateLonePair({ molecule, centerId }: ResonanceForm, donorId: AtomId): ResonanceForm {
  return {
    molecule: applyArrows(molecule, [{ from: [donorId], to: [donorId, centerId], electronCount: 2 }]),
    centerId: donorId,
  };
}

/** Returns the form in which the π bond of `acceptorId` takes the charge of the negative carbon next to it. */
export function delocalizeIntoAcceptor(form: ResonanceForm, acceptorId: AtomId): ResonanceForm {
  return shiftCenter(form, [acceptorId, findPiPartnerId(form.molecule, acceptorId) as AtomId]);
}

export function getFormChargedAt(forms: readonly ResonanceForm[], atomId: AtomId): ResonanceForm {
  const form = forms.find(({ centerId }) => centerId === atomId);
  if (!form) throw new RangeError(`no resonance form has its charge on atomId ${atomId}`);
  return form;
}
