import { getReagent } from '../../data/reagents';
import { uniqueBy } from '../../utils/collections';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';
import type { StageView } from '../result/presentPrediction';
import { layOutMechanism } from './layOutMechanism';
import type { StepFrame } from './stepFrame';

export interface StepPage {
  kind: 'step';
  step: MechanismStep;
  getFrame: () => StepFrame;
  /** Names the step's reagent. In a sequence it is numbered. */
  reagentLabel: string;
  /** The index of the step's reagent among those that have steps. */
  groupIndex: number;
}

export type PlayerPage = StepPage | { kind: 'product'; stage: StageView };

/** Returns one page per step, in reagent order, and then the page of the product. */
export function listPlayerPages(stages: readonly StageView[]): PlayerPage[] {
  const reactingStages = stages.filter(({ steps }) => steps.length > 0);
  const stepPages = reactingStages.flatMap((stage, groupIndex) => {
    const { label } = getReagent(stage.reagentId);
    const reagentLabel =
      stages.length > 1 ? `Reagent ${stages.indexOf(stage) + 1} of ${stages.length}: ${label}` : label;
    return stage.steps.map((step, index): StepPage => ({
      kind: 'step',
      step,
      reagentLabel,
      groupIndex,
      getFrame: () => layOutMechanism(stage).getFrame(index),
    }));
  });
  return [...stepPages, { kind: 'product', stage: reactingStages[reactingStages.length - 1] }];
}

/** Returns the indexes of the step pages of each reagent. */
export function groupPageIndexes(pages: readonly PlayerPage[]): number[][] {
  const groupIndexes = pages.flatMap((page) => (page.kind === 'step' ? [page.groupIndex] : []));
  return uniqueBy(groupIndexes, Number).map((groupIndex) =>
    groupIndexes.flatMap((other, index) => (other === groupIndex ? [index] : [])),
  );
}
