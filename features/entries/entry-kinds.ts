export const ENTRY_KINDS = [
  { value: 'food', label: 'Food', icon: 'restaurant-outline' },
  { value: 'activity', label: 'Activity', icon: 'walk-outline' },
  { value: 'leisure', label: 'Leisure', icon: 'book-outline' },
] as const;
