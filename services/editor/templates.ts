import templateGroups from '../../data/templates.json';
import type { Template, TemplateGroup } from '../../data/templatesSchema';
import type { Drawing } from '../../database/schemas';
import { createSearch } from '../../utils/search';
import { drawMolecule, positionBundledSmiles } from '../depiction/depictMolecule';

export const TEMPLATE_GROUPS: readonly TemplateGroup[] = templateGroups;

/** Finds templates by name, alias or group, best match first. */
export const searchTemplates = createSearch<Template & { groupName: string }>(
  TEMPLATE_GROUPS.flatMap(({ name, templates }) => templates.map((template) => ({ ...template, groupName: name }))),
  ({ name, aliases, groupName }) => [name, ...aliases, groupName],
);

export function drawTemplate({ smiles }: Template): Drawing {
  return drawMolecule(positionBundledSmiles(smiles));
}
