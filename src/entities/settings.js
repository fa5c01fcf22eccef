import { z } from "zod";
import { problemWith } from "./errors/refusal";

export const THEME_NAMES = { system: "System", light: "Light", dark: "Dark" };

export const SOUND_NAMES = { off: "Off", tones: "Tones", voice: "Voice" };

// The settings that a backup carries to another phone.
export const preferencesShape = () =>
  z
    .object({
      hapticsEnabled: z.boolean({ message: "Haptics are either on or off." }),
      theme: z.enum(Object.keys(THEME_NAMES), { message: "The theme must be system, light or dark." }),
      sound: z.enum(Object.keys(SOUND_NAMES), { message: "Sound must be off, tones or voice." }),
      noHolds: z.boolean(),
      // The player ignores a garbled entry, so it is not worth refusing a backup for.
      routines: z.record(z.object({ rounds: z.number().positive(), isIntroKnown: z.boolean() }).partial().catch({})),
    })
    .partial()
    .strict();

export const preferencesIn = ({ disclaimerAcknowledged: _notice, lastCopyAt: _copied, ...preferences }) => preferences;

export const settingsProblem = (change) =>
  problemWith(
    preferencesShape().extend({
      disclaimerAcknowledged: z.boolean().optional(),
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
