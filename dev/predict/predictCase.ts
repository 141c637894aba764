import { GLOSSARY } from '../../data/glossary';
import { parseSmiles } from '../../services/chemistry/openChemLib';
import { positionMolecule } from '../../services/depiction/depictMolecule';
import { type PredictionView, presentPrediction } from '../../services/result/presentPrediction';
import { readDrawnSmiles } from './rdkit';

export interface Problem {
  reactant: string;
  reagentIds: readonly string[];
}

export interface MatchedReport {
  status: 'matched';
  products: string[];
  byproducts: string[];
  labels: string[];
  explanation: { summary: string; factors: { question: string; conclusion: string; reason: string }[] };
  traps: { products: string[]; title: string; reason: string; alternativeReagentId?: string }[];
  steps: { kind: string; arrowCount: number; caption: string }[];
}

export type Report = MatchedReport | { status: 'unsupported'; noReactionReason?: string };

export function presentProblem({ reactant, reagentIds }: Problem): PredictionView {
  return presentPrediction(positionMolecule(parseSmiles(reactant)), reagentIds);
}

export function createReport(view: PredictionView): Report {
  if (view.status === 'unsupported') {
    return {
      status: 'unsupported',
      noReactionReason: view.cause.kind === 'no_reaction' ? view.cause.reason : undefined,
    };
  }
  const { stages } = view;
  const lastStage = stages[stages.length - 1];
  return {
    status: 'matched',
    products: lastStage.products.map(readDrawnSmiles),
    byproducts: lastStage.byproducts.map((byproduct) => readDrawnSmiles(positionMolecule(byproduct))),
    labels: lastStage.labelIds.map((labelId) => GLOSSARY[labelId].term),
    explanation: {
      summary: stages.map(({ summary }) => summary).join(' '),
      factors: stages.flatMap(({ factors }) =>
        factors.map(({ question, conclusion, reason }) => ({ question, conclusion, reason })),
      ),
    },
    traps: lastStage.traps.map(({ products, title, reason, alternativeReagentId }) => ({
      products: products.map(readDrawnSmiles),
      title,
      reason,
      alternativeReagentId,
    })),
    steps: stages.flatMap(({ steps }) =>
      steps.map(({ kind, arrows, caption }) => ({ kind, arrowCount: arrows.length, caption })),
    ),
  };
}
