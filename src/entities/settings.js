import { z } from "zod";
import { problemWith } from "./refusal";

export const THEME_NAMES = { system: "System", light: "Light", dark: "Dark" };

const settingsChange = z
  .object({
    hapticsEnabled: z.boolean({ message: "Haptics are either on or off." }),
    theme: z.enum(Object.keys(THEME_NAMES), { message: "The theme must be system, light or dark." }),
    disclaimerAcknowledged: z.boolean(),
  })
  .partial()
  .strict();

export const settingsProblem = (change) => problemWith(settingsChange, change);
