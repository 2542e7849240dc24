import { formatCount, formatNumber, type UnitSystem } from '../common/index.ts';
import {
  GRAMS_PER_OUNCE,
  MILLILITERS_PER_FLUID_OUNCE,
  OUNCES_PER_POUND,
} from '../nutrition/measures.ts';

/** A week can be short of an ingredient by this fraction of a pack before another is listed. */
const PACK_TOLERANCE = 0.08;
/** Packs in ounces are multiples of this. */
const OUNCE_STEP = 4;

/** How shops sell an ingredient. `grams` is the amount of it that one pack or item supplies. */
export type Pack =
  | { type: 'weight' | 'volume'; grams: number }
  | { type: 'count'; grams: number; itemsPerPack: number }
  | { type: 'container'; grams: number; singular: string; plural?: string };

export function sellByWeight(grams: number): Pack {
  return { type: 'weight', grams };
}

export function sellByVolume(milliliters: number): Pack {
  return { type: 'volume', grams: milliliters };
}

export function sellByCount(itemGrams: number, itemsPerPack = 1): Pack {
  return { type: 'count', grams: itemGrams * itemsPerPack, itemsPerPack };
}

export function sellByContainer(grams: number, singular: string, plural?: string): Pack {
  return { type: 'container', grams, singular, plural };
}

function getPackGrams(pack: Pack, unitSystem: UnitSystem): number {
  if (unitSystem === 'metric' || (pack.type !== 'weight' && pack.type !== 'volume')) {
    return pack.grams;
  }
  const step =
    OUNCE_STEP * (pack.type === 'weight' ? GRAMS_PER_OUNCE : MILLILITERS_PER_FLUID_OUNCE);
  return Math.max(1, Math.round(pack.grams / step)) * step;
}

function formatWeight(grams: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') {
    return grams < 1000 ? `${grams} g` : `${formatNumber(grams / 1000, 2)} kg`;
  }
  const ounces = Math.round(grams / GRAMS_PER_OUNCE);
  return ounces < OUNCES_PER_POUND ? `${ounces} oz` : `${ounces / OUNCES_PER_POUND} lb`;
}

function formatVolume(milliliters: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return formatCount(milliliters / 1000, 'litre');
  return `${formatNumber(milliliters / MILLILITERS_PER_FLUID_OUNCE)} fl oz`;
}

export interface Purchase {
  grams: number;
  /** For example `500 g`, `6` or `2 tins`. */
  label: string;
}

/** Rounds `neededGrams` up to whole packs. */
export function computePurchase(neededGrams: number, pack: Pack, unitSystem: UnitSystem): Purchase {
  const packGrams = getPackGrams(pack, unitSystem);
  const packCount = Math.max(1, Math.ceil(neededGrams / packGrams - PACK_TOLERANCE));
  const grams = packCount * packGrams;
  switch (pack.type) {
    case 'weight':
      return { grams, label: formatWeight(grams, unitSystem) };
    case 'volume':
      return { grams, label: formatVolume(grams, unitSystem) };
    case 'count':
      return { grams, label: String(packCount * pack.itemsPerPack) };
    case 'container':
      return { grams, label: formatCount(packCount, pack.singular, pack.plural) };
  }
}
