import { z } from 'zod';

const instant = z.iso.datetime();
const localDate = z.iso.date();

const drawingShape = {
  /** Coordinates are in bond lengths, with the y axis pointing down. `hCount` counts the hydrogens that are not drawn. */
  atoms: z.array(
    z.object({
      id: z.int().nonnegative(),
      el: z.string(),
      x: z.number(),
      y: z.number(),
      charge: z.int(),
      hCount: z.int().nonnegative(),
    }),
  ),
  /** A wedge or dash has its narrow end at atom `a`. */
  bonds: z.array(
    z.object({ a: z.int(), b: z.int(), order: z.literal([1, 2, 3]), stereo: z.enum(['none', 'wedge', 'dash']) }),
  ),
};

export const drawingSchema = z
  .object(drawingShape)
  .refine(({ atoms, bonds }) => bonds.every(({ a, b }) => [a, b].every((id) => atoms.some((atom) => atom.id === id))), {
    error: 'bonds must refer to existing atom ids',
  });

export const structureSchema = drawingSchema.safeExtend({
  id: z.string(),
  name: z.string().optional(),
  createdAt: instant,
  updatedAt: instant,
});

export const predictionSchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  /** A copy, so that editing or deleting a saved structure never changes the prediction. */
  reactant: drawingSchema,
  reagentIds: z.array(z.string()).min(1).max(3),
  reactionId: z.string().optional(),
  status: z.enum(['matched', 'unsupported']),
  saved: z.boolean(),
  createdAt: instant,
});

export const drillItemSchema = z.object({
  reactionId: z.string(),
  box: z.literal([0, 1, 2, 3, 4, 5]),
  dueDate: localDate,
  lastResult: z.enum(['correct', 'product_wrong', 'mechanism_wrong', 'both_wrong']).optional(),
  streak: z.int().nonnegative(),
  /** The library example that the drill asked last. */
  lastExampleIndex: z.int().nonnegative().optional(),
});

export const DAILY_DRILL_LIMIT = 10;

/** The drill's progress on `date`, across sessions. */
export const drillDaySchema = z.object({
  date: localDate,
  answeredReactionIds: z.array(z.string()).max(DAILY_DRILL_LIMIT),
  /** The answered reactions that were missed and have not yet come back. */
  repeatReactionIds: z.array(z.string()).max(DAILY_DRILL_LIMIT),
});

export const attemptSchema = z.object({
  id: z.string(),
  reactionId: z.string(),
  mode: z.enum(['drill', 'practice']),
  productCorrect: z.boolean().optional(),
  orderCorrect: z.boolean(),
  wrongPositions: z.array(z.int()),
  at: instant,
});

export const examSchema = z.object({ type: z.enum(['midterm', 'final', 'mcat']), date: localDate.optional() });

export const settingsSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  onboarded: z.boolean(),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.enum(['pro_weekly', 'pro_yearly']).optional(),
  expiresAt: instant.optional(),
  inTrial: z.boolean(),
  checkedAt: instant,
});

/** The distinct matched predictions that a free user has made on `date`. */
export const allowanceSchema = z.object({ date: localDate, predictionKeys: z.array(z.string()) });

/** The problem that the student is composing. */
export const draftSchema = z.object({ drawing: drawingSchema, reagentIds: z.array(z.string()).max(3) });

export type Drawing = z.infer<typeof drawingSchema>;
export type DrawingAtom = Drawing['atoms'][number];
export type DrawingBond = Drawing['bonds'][number];
export type Structure = z.infer<typeof structureSchema>;
export type Prediction = z.infer<typeof predictionSchema>;
export type DrillItem = z.infer<typeof drillItemSchema>;
export type DrillDay = z.infer<typeof drillDaySchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type Exam = z.infer<typeof examSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type CachedEntitlement = z.infer<typeof entitlementSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;
export type Draft = z.infer<typeof draftSchema>;
