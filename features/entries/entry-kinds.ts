export const ENTRY_KINDS = [
  { value: 'food', label: 'Food' },
  { value: 'activity', label: 'Activity' },
  { value: 'leisure', label: 'Leisure' },
] as const;
