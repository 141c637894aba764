import { z } from 'zod';

const templateSchema = z.strictObject({
  name: z.string().min(1),
  smiles: z.string().min(1),
  /** Other names that the search accepts. */
  aliases: z.array(z.string().min(1)),
});

export const templateGroupsSchema = z.array(
  z.strictObject({ name: z.string().min(1), templates: z.array(templateSchema).min(1) }),
);

export type Template = z.infer<typeof templateSchema>;
export type TemplateGroup = z.infer<typeof templateGroupsSchema>[number];
