import type { Transform } from '../../types';
import { applyAcidBromideFormation } from './acidBromide';
import { applyAldol, applyCrossedAldol } from './aldol';
import { applyAldolDehydration } from './aldolDehydration';
import { applyClaisen } from './claisen';
import { applyDecarboxylation } from './decarboxylation';
import { applyDirectedAldol, applyEnamineAlkylation, applyEnolateAlkylation } from './enolateAlkylation';
import { applyEnolateFormation } from './enolateFormation';
import { applyAcidBromination, applyAlphaBromination, applyHaloform } from './halogenation';
import { applyEnamineMichaelAddition, applyMichaelAddition } from './michael';

export const ENOLATE_TRANSFORMS: Record<string, Transform> = {
  enolateFormation: applyEnolateFormation,
  enolateAlkylation: applyEnolateAlkylation,
  enamineAlkylation: applyEnamineAlkylation,
  enamineMichaelAddition: applyEnamineMichaelAddition,
  directedAldol: applyDirectedAldol,
  aldol: applyAldol,
  crossedAldol: applyCrossedAldol,
  aldolDehydration: applyAldolDehydration,
  claisen: applyClaisen,
  michaelAddition: applyMichaelAddition,
  alphaBromination: applyAlphaBromination,
  acidBromideFormation: applyAcidBromideFormation,
  acidBromination: applyAcidBromination,
  haloform: applyHaloform,
  decarboxylation: applyDecarboxylation,
};
