import { z } from 'zod';
import { figureSchema } from '../figures';

export const SCENE_KINDS = ['hook', 'idea', 'example', 'mistake', 'try', 'recap'] as const;
export type SceneKind = (typeof SCENE_KINDS)[number];

/** The ways to put a line on the board: plain, ticked, struck out, or boxed. */
export const LINE_STYLES = ['show', 'right', 'wrong', 'result'] as const;
export type LineStyle = (typeof LINE_STYLES)[number];

// YAML reads `show: 5` and `reveal: 3` as numbers.
const text = (max: number): z.ZodType<string, string | number> =>
  z.union([z.string(), z.number().transform(String)]).pipe(z.string().trim().min(1).max(max));

const narration = text(1200);
const line = text(400);
const partNames = z.union([
  text(80).transform((name) => [name]),
  z.array(text(80)).min(1).max(100),
]);

const stepSchema = z
  .strictObject({
    say: narration.optional(),
    show: line.optional(),
    right: line.optional(),
    wrong: line.optional(),
    result: line.optional(),
    /** Parts of the figure that stay hidden until this step. */
    reveal: partNames.optional(),
    /** Parts of the figure that stand out during this step. */
    highlight: partNames.optional(),
    /** Takes the place of the scene's figure from this step on. */
    figure: figureSchema.optional(),
    /** Seconds of thinking time after the words, with a timer on screen. */
    pause: z.int().min(2).max(20).optional(),
  })
  .refine((step) => step.say !== undefined || step.pause !== undefined, {
    error: 'A step needs `say` or `pause`.',
  })
  .refine((step) => LINE_STYLES.filter((style) => step[style] !== undefined).length <= 1, {
    error: 'A step adds one line: keep one of `show`, `right`, `wrong` and `result`.',
  });
export type Step = z.infer<typeof stepSchema>;

const sceneSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use small letters, digits and hyphens.'),
    title: text(48),
    kind: z.enum(SCENE_KINDS).optional(),
    figure: figureSchema.optional(),
    /** Said as the scene opens, before its steps. */
    say: narration.optional(),
    steps: z.array(stepSchema).min(1).max(30).optional(),
  })
  .refine((scene) => scene.say !== undefined || scene.steps !== undefined, {
    error: 'A scene needs `say` or `steps`.',
  });
export type Scene = z.infer<typeof sceneSchema>;

export const lessonScriptSchema = z.strictObject({
  title: text(80),
  /** Respellings for the voice, on top of the shared lexicon. Captions keep the written word. */
  pronounce: z.record(z.string().min(1), z.string().min(1)).optional(),
  scenes: z
    .array(sceneSchema)
    .min(1)
    .max(40)
    .superRefine((scenes, context) => {
      scenes.forEach(({ id }, index) => {
        if (scenes.findIndex((scene) => scene.id === id) === index) return;
        const message = `Another scene already has the id "${id}".`;
        context.addIssue({ code: 'custom', path: [index, 'id'], message });
      });
    }),
});
export type LessonScript = z.infer<typeof lessonScriptSchema>;

/** A scene's steps, with its opening words as the first. */
export function stepsOf(scene: Scene): Step[] {
  return [...(scene.say === undefined ? [] : [{ say: scene.say }]), ...(scene.steps ?? [])];
}

/** Everything that the lesson says, as written: one entry for each step that speaks. */
export function narrationOf(script: LessonScript): string[] {
  return script.scenes.flatMap(stepsOf).flatMap((step) => step.say ?? []);
}
