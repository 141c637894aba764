import type { DrawingBond } from '../../database/schemas';
import type { PaletteElement } from './valence';

export interface BondTool extends Pick<DrawingBond, 'order' | 'stereo'> {
  kind: 'bond';
}

export interface RingTool {
  kind: 'ring';
  size: number;
  isAromatic: boolean;
}

export type Tool =
  | BondTool
  | RingTool
  | { kind: 'element'; element: PaletteElement }
  | { kind: 'charge'; charge: 1 | -1 }
  | { kind: 'erase' };

/** Keyed by the name that a screen reader speaks. */
export const TOOLS_BY_NAME = {
  'Single bond': { kind: 'bond', order: 1, stereo: 'none' },
  'Double bond': { kind: 'bond', order: 2, stereo: 'none' },
  'Triple bond': { kind: 'bond', order: 3, stereo: 'none' },
  'Wedge bond': { kind: 'bond', order: 1, stereo: 'wedge' },
  'Dash bond': { kind: 'bond', order: 1, stereo: 'dash' },
  Carbon: { kind: 'element', element: 'C' },
  Hydrogen: { kind: 'element', element: 'H' },
  Nitrogen: { kind: 'element', element: 'N' },
  Oxygen: { kind: 'element', element: 'O' },
  Sulfur: { kind: 'element', element: 'S' },
  Phosphorus: { kind: 'element', element: 'P' },
  Fluorine: { kind: 'element', element: 'F' },
  Chlorine: { kind: 'element', element: 'Cl' },
  Bromine: { kind: 'element', element: 'Br' },
  Iodine: { kind: 'element', element: 'I' },
  '3-membered ring': { kind: 'ring', size: 3, isAromatic: false },
  '4-membered ring': { kind: 'ring', size: 4, isAromatic: false },
  '5-membered ring': { kind: 'ring', size: 5, isAromatic: false },
  '6-membered ring': { kind: 'ring', size: 6, isAromatic: false },
  '7-membered ring': { kind: 'ring', size: 7, isAromatic: false },
  'Benzene ring': { kind: 'ring', size: 6, isAromatic: true },
  'Positive charge': { kind: 'charge', charge: 1 },
  'Negative charge': { kind: 'charge', charge: -1 },
  Erase: { kind: 'erase' },
} as const satisfies Record<string, Tool>;

export type ToolName = keyof typeof TOOLS_BY_NAME;

export const SINGLE_BOND: BondTool = TOOLS_BY_NAME['Single bond'];

export function getToolHint(tool: Tool): string {
  switch (tool.kind) {
    case 'bond':
      return tool.stereo === 'none'
        ? 'Tap an atom to add a bond, or drag to aim it'
        : 'Tap an atom or a bond. Tap again to reverse';
    case 'element':
      return `Tap an atom for ${tool.element}, or drag from it to attach one`;
    case 'ring':
      return 'Tap an atom to attach, or a bond to fuse';
    case 'charge':
      return 'Tap an atom to charge it. Tap again to clear';
    case 'erase':
      return 'Tap an atom or a bond to erase it';
  }
}
