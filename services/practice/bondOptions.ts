import { sortBy, uniqueBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { type AtomId, getElement, getHeavyAtoms, hasAtom, type Molecule } from '../chemistry/molecule';
import type { SpeciesView, StageView } from '../result/presentPrediction';
import type { ChoiceOption } from './exercise';

interface BondChanges {
  broken: readonly string[];
  formed: readonly string[];
}

/** Writes carbon first and hydrogen last: C–O, O–H. */
function formatBond(elements: readonly string[]): string {
  return sortBy([...elements].sort(), (element) => Number(element === 'H') - Number(element === 'C')).join('–');
}

/** Names each σ and π bond of `molecule` that touches one of `atomIds`. */
function listBondNames(molecule: Molecule, atomIds: readonly AtomId[]): string[] {
  return molecule.atoms.flatMap(({ id, element, bonds }) =>
    bonds
      .filter(({ neighborId }) => id < neighborId && (atomIds.includes(id) || atomIds.includes(neighborId)))
      .flatMap(({ neighborId, order }) => {
        const atoms = formatBond([element, getElement(molecule, neighborId)]);
        return [`${atoms} σ bond`, ...Array<string>(order - 1).fill(`${atoms} π bond`)];
      }),
  );
}

/** Returns the names by which `names` exceeds `otherNames`, each with its count. */
function listSurplus(names: readonly string[], otherNames: readonly string[]): string[] {
  return uniqueBy(names, String)
    .sort()
    .flatMap((name) => {
      const isMatch = (other: string): boolean => other === name;
      const surplusCount = names.filter(isMatch).length - otherNames.filter(isMatch).length;
      return surplusCount > 0 ? [formatCount(surplusCount, name)] : [];
    });
}

/** Counts the net changes at the reactant's atoms that stay in `products`. Stereoisomers count once. */
function findBondChanges(reactant: Molecule, products: readonly SpeciesView[]): BondChanges {
  const getKeptIds = (product: Molecule): AtomId[] =>
    getHeavyAtoms(reactant)
      .filter(({ id, element }) => hasAtom(product, id) && getElement(product, id) === element)
      .map(({ id }) => id);
  const fragments = uniqueBy(
    products.map(({ molecule }) => molecule),
    (fragment) => getKeptIds(fragment).join(),
  );
  const namesBefore = listBondNames(reactant, fragments.flatMap(getKeptIds));
  const namesAfter = fragments.flatMap((fragment) => listBondNames(fragment, getKeptIds(fragment)));
  return { broken: listSurplus(namesBefore, namesAfter), formed: listSurplus(namesAfter, namesBefore) };
}

function formatLines({ broken, formed }: BondChanges): string[] {
  return [`Loses ${broken.join(', ') || 'no bond'}`, `Gains ${formed.join(', ') || 'no bond'}`];
}

/** Returns the bond changes of a stage without arrows, and then at least two wrong sets, its traps' first. */
export function listBondOptions({ reactant, products, traps, steps }: StageView): ChoiceOption[] {
  const { broken, formed } = findBondChanges(reactant.molecule, products);
  const answers = [
    { broken, formed, reason: steps[0].caption },
    ...traps.map((trap) => ({
      ...findBondChanges(reactant.molecule, trap.products),
      reason: `${trap.title}. ${trap.reason}`,
    })),
    { broken: formed, formed: broken, reason: 'These changes run backward, from the product to the reactant.' },
    { broken: [], formed, reason: 'An atom with a full shell must give up a bond before it can form a new one.' },
  ];
  return uniqueBy(answers, (answer) => formatLines(answer).join()).map((answer, index) => ({
    content: { lines: formatLines(answer) },
    isCorrect: index === 0,
    reason: answer.reason,
  }));
}
