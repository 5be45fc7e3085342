import type { ComponentType } from 'react';

/** The card has no props, so that no journal or health data can reach an ad. */
export type AdSlot = { AdCard: ComponentType };
