import { z } from 'zod';

export const themeChoiceSchema = z.object({
  theme: z.enum(['system', 'night', 'black', 'light']).catch('night'),
  accent: z.enum(['blue', 'teal', 'green', 'amber', 'rose', 'violet']).catch('blue'),
});

export type ThemeChoice = z.infer<typeof themeChoiceSchema>;
