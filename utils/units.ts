// The journal stores metric values. These functions convert them for display and back for input.
import type { Units } from '@/types/api';
import { formatCount, formatNumber, formatNumberInput, roundNumber } from '@/utils/numbers';
import { type NumberLimits, readNumberField } from '@/utils/validation';

export type Measure = 'distance' | 'weight' | 'volume';

type Unit = { symbol: string; metricFactor: number; fractionDigits: number };

const UNITS: Record<Measure, Record<Units, Unit>> = {
  distance: {
    metric: { symbol: 'km', metricFactor: 1, fractionDigits: 2 },
    imperial: { symbol: 'mi', metricFactor: 1.609344, fractionDigits: 2 },
  },
  weight: {
    metric: { symbol: 'kg', metricFactor: 1, fractionDigits: 2 },
    imperial: { symbol: 'lb', metricFactor: 0.45359237, fractionDigits: 2 },
  },
  volume: {
    metric: { symbol: 'ml', metricFactor: 1, fractionDigits: 0 },
    imperial: { symbol: 'fl oz', metricFactor: 29.5735295625, fractionDigits: 1 },
  },
};

// One digit more than any unit displays, so that a typed value survives the round trip.
const STORED_FRACTION_DIGITS = 3;

export function getUnit(measure: Measure, units: Units): Unit {
  return UNITS[measure][units];
}

export function convertFromMetric(metricValue: number, measure: Measure, units: Units): number {
  const { metricFactor, fractionDigits } = getUnit(measure, units);
  return roundNumber(metricValue / metricFactor, fractionDigits);
}

export function convertToMetric(value: number, measure: Measure, units: Units): number {
  return roundNumber(value * getUnit(measure, units).metricFactor, STORED_FRACTION_DIGITS);
}

export function formatMeasure(metricValue: number, measure: Measure, units: Units): string {
  const { symbol, fractionDigits } = getUnit(measure, units);
  return `${formatNumber(convertFromMetric(metricValue, measure, units), fractionDigits)} ${symbol}`;
}

export function formatMeasureInput(
  metricValue: number | null,
  measure: Measure,
  units: Units,
): string {
  if (metricValue === null) return '';
  return formatNumberInput(
    convertFromMetric(metricValue, measure, units),
    getUnit(measure, units).fractionDigits,
  );
}

/** The metric value of a field typed in the user's units, or null when it is empty. */
export function readMeasureField(text: string, measure: Measure, units: Units): number | null {
  const value = readNumberField(text, { type: 'number' });
  return value === null ? null : convertToMetric(value, measure, units);
}

export function convertLimits(
  metricLimits: NumberLimits,
  measure: Measure,
  units: Units,
): NumberLimits {
  return {
    ...metricLimits,
    maximum: Math.floor(convertFromMetric(metricLimits.maximum, measure, units)),
  };
}

/** "8 × 60 kg", or "8 reps" for a body-weight set. */
export function formatSet(
  { reps, weightKg }: { reps: number; weightKg: number },
  units: Units,
): string {
  return weightKg === 0
    ? formatCount(reps, 'rep')
    : `${reps} × ${formatMeasure(weightKg, 'weight', units)}`;
}
