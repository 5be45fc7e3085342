import { startTransition, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

type Expansion = {
  isExpanded: boolean;
  handleFocus: () => void;
  handleBlur: () => void;
  collapseLogBar: () => void;
};

// Long enough for the focus to move from one control of the bar to another.
const COLLAPSE_DELAY_MS = 150;

/** The log bar is expanded while the focus is on any of its controls. */
export function useExpansion(): Expansion {
  const [isExpanded, setIsExpanded] = useState(false);
  const handleBlur = useDebouncedCallback(() => setIsExpanded(false), COLLAPSE_DELAY_MS);

  // Android's back button hides the keyboard and leaves the field focused.
  useEffect(() => {
    if (!isExpanded) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isExpanded]);

  function handleFocus(): void {
    handleBlur.cancel();
    setIsExpanded(true);
  }

  function collapseLogBar(): void {
    Keyboard.dismiss();
    // Collapsing resizes the timeline. The new card is drawn first.
    startTransition(() => setIsExpanded(false));
  }

  return { isExpanded, handleFocus, handleBlur, collapseLogBar };
}
