import { sumBy } from '../../utils/collections';
import type { Picture } from '../depiction/picture';

// Lengths are in points.
const MAX_BOND_LENGTH = 34;
/** Keeps four rows on one screen. */
const MAX_ONE_COLUMN_BOND_LENGTH = 27;
const MIN_TWO_COLUMN_BOND_LENGTH = 23;
const MAX_PICTURE_HEIGHT = 150;
const PLUS_SIGN_WIDTH = 28;
/** In one column, the letter stands beside the picture. */
export const CHOICE_LETTER_SIZE = 24;
export const CHOICE_GAP = 8;
/** From a choice's outer edge to its picture, the border included. */
export const CHOICE_INSET = 10;

export interface ChoiceLayout {
  columnCount: 1 | 2;
  bondLength: number;
}

function fitBondLength(answers: readonly (readonly Picture[])[], choiceWidth: number): number {
  const bondLengths = answers.flatMap((pictures) => {
    const boundsList = pictures.map(({ scene }) => scene.bounds);
    const availableWidth = choiceWidth - 2 * CHOICE_INSET - (pictures.length - 1) * PLUS_SIGN_WIDTH;
    return [
      availableWidth / sumBy(boundsList, ({ minX, maxX }) => maxX - minX),
      ...boundsList.map(({ minY, maxY }) => MAX_PICTURE_HEIGHT / (maxY - minY)),
    ];
  });
  return Math.min(MAX_BOND_LENGTH, ...bondLengths);
}

/** Returns the one bond length at which every answer fits, in two columns unless that is too small to read. */
export function fitChoices(answers: readonly (readonly Picture[])[], gridWidth: number): ChoiceLayout {
  const bondLength = fitBondLength(answers, (gridWidth - CHOICE_GAP) / 2);
  if (bondLength >= MIN_TWO_COLUMN_BOND_LENGTH) return { columnCount: 2, bondLength };
  return {
    columnCount: 1,
    bondLength: Math.min(MAX_ONE_COLUMN_BOND_LENGTH, fitBondLength(answers, gridWidth - CHOICE_LETTER_SIZE)),
  };
}
