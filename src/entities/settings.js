import { z } from "zod";
import { PLAN_LIMIT } from "./break/plan";
import { storedNotes } from "./episode/episode";
import { problemWith } from "./errors/refusal";
import { lengthOf } from "./text/text";

export const THEME_NAMES = { system: "System", light: "Light", dark: "Dark" };

export const SOUND_NAMES = { off: "Off", tones: "Tones", voice: "Voice" };

// What a backup carries to another phone.
export const preferencesShape = () =>
  z
    .object({
      hapticsEnabled: z.boolean({ message: "Haptics are either on or off." }),
      theme: z.enum(Object.keys(THEME_NAMES), { message: "The theme must be system, light or dark." }),
      sound: z.enum(Object.keys(SOUND_NAMES), { message: "Sound must be off, tones or voice." }),
      noHolds: z.boolean(),
      plan: z
        .string()
        .refine((plan) => lengthOf(plan) <= PLAN_LIMIT.most, "The plan is too long.")
        .transform(storedNotes)
        .nullable(),
      planEditedAt: z
        .string()
        .datetime({ offset: true })
        .transform((text) => new Date(text).toJSON())
        .nullable(),
      // The player ignores a garbled entry, so it is not worth refusing a backup for.
      routines: z.record(z.object({ rounds: z.number().positive(), isIntroKnown: z.boolean() }).partial().catch({})),
    })
    .partial()
    .strict();

export function breakShape() {
  const instant = z.number().int().min(0).max(Date.UTC(2200, 0));
  return z.object({
    started: z.object({ at: instant, offset: z.number().int() }),
    until: instant,
    visitStartedAt: instant,
  });
}

export const preferencesIn = ({ disclaimerAcknowledged, lastCopyAt, currentBreak, planDraft, ...preferences }) =>
  preferences;

export const settingsProblem = (change) =>
  problemWith(
    preferencesShape().extend({
      disclaimerAcknowledged: z.boolean().optional(),
      currentBreak: breakShape().nullish(),
      planDraft: z.string().nullish(),
      lastCopyAt: z.string().datetime().optional(),
    }),
    change,
  );

// `routines` holds what each technique remembers, and a change may name just one thing in it.
export function withChange(settings, change) {
  const routines = { ...settings.routines };
  for (const [id, routine] of Object.entries(change.routines ?? {})) routines[id] = { ...routines[id], ...routine };
  return { ...settings, ...change, routines };
}
