import { REACTIONS } from '../../data/reactions';
import { reactionSchema } from '../../data/schemas';
import { parseSmiles } from '../../services/chemistry/openChemLib';
import { findWrongChoices } from '../../services/drill/wrongChoices';
import { presentExample } from '../../services/result/presentPrediction';
import { findPropertyViolations } from '../support/engineProperties';
import { expectOutcome } from '../support/predictions';

describe.each(REACTIONS)('$id', (reaction) => {
  test('the record matches its schema', () => {
    expect(reactionSchema.safeParse(reaction).error).toBeUndefined();
  });

  describe.each(reaction.examples)('$reactant', (example) => {
    test('the engine gives the recorded product', () => {
      expectOutcome(example.reactant, example.reagentIds.join(' '), example.products.join(' '));
    });

    test('the last reagent runs this reaction', () => {
      expect(presentExample(example).at(-1).reactionIds).toContain(reaction.id);
    });

    test('the engine properties hold', () => {
      expect(findPropertyViolations(parseSmiles(example.reactant), example.reagentIds)).toEqual([]);
    });

    test('the drill has three wrong choices', () => {
      expect(findWrongChoices(example)).toHaveLength(3);
    });
  });
});
