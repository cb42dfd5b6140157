import { formatCount } from './format';

const UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

/** `31.4k`, but in full below `from`. Hermes on iOS has no compact notation in `Intl`. */
export function shortCount(count: number, from = 10_000): string {
  const rounded = Number(count.toPrecision(3));
  const unit = UNITS.find(({ size }) => rounded >= size);
  return unit && count >= from
    ? `${formatCount(rounded / unit.size)}${unit.suffix}`
    : formatCount(count);
}
