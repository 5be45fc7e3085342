/** A macronutrient has the same order, label and colour on every screen. */
export const MACROS = [
  { field: 'proteinG', label: 'Protein', initial: 'P', accent: 'green', kcalPerGram: 4 },
  { field: 'carbsG', label: 'Carbs', initial: 'C', accent: 'amber', kcalPerGram: 4 },
  { field: 'fatG', label: 'Fat', initial: 'F', accent: 'coral', kcalPerGram: 9 },
] as const;

export type Macro = (typeof MACROS)[number];
