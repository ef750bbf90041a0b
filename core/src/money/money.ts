import { number } from 'yup';
import { getCurrency } from './currencies.ts';

/** A double holds 15 significant digits exactly, also after division by a power of ten. */
export const MAX_PRICE_CENTS = 999_999_999_999_999;

/** An amount in the ISO 4217 minor unit of its currency. */
export const priceCentsSchema = number().integer().min(0).max(MAX_PRICE_CENTS);

/** Western or Indian digit grouping with one kind of separator, then an optional fraction after another. */
const GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}([ .,'’])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;
const PLAIN_AMOUNT_PATTERN = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

const priceFormats = new Map<string, Intl.NumberFormat>();

function getFractionDigits(priceCents: number, currency: string): number {
  const { decimals } = getCurrency(currency);
  return priceCents % 10 ** decimals === 0 ? 0 : decimals;
}

function toMajorUnits(priceCents: number, currency: string): number {
  return priceCents / 10 ** getCurrency(currency).decimals;
}

/** For example "€150", "€19.99" or "¥15,000". */
export function formatPrice(priceCents: number, currency: string): string {
  const fractionDigits = getFractionDigits(priceCents, currency);
  const formatKey = `${currency}:${fractionDigits}`;
  const priceFormat =
    priceFormats.get(formatKey) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  priceFormats.set(formatKey, priceFormat);
  return priceFormat.format(toMajorUnits(priceCents, currency));
}

/** The initial text of a price input, which parsePrice reads back unchanged. */
export function formatPriceInput(priceCents: number | null | undefined, currency: string): string {
  return priceCents == null ? '' : toMajorUnits(priceCents, currency).toFixed(getFractionDigits(priceCents, currency));
}

function splitAmount(amountText: string, decimals: number): { integerDigits: string; fractionDigits: string } | null {
  // In a currency with three decimals, "1.250" is a fraction and "1,250" is ambiguous.
  const isPossibleFraction = decimals === 3 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(amountText);
  if (isPossibleFraction && amountText.includes(',')) return null;
  const match =
    (!isPossibleFraction && GROUPED_AMOUNT_PATTERN.exec(amountText)) || PLAIN_AMOUNT_PATTERN.exec(amountText);
  return match && { integerDigits: (match[1] ?? '').replace(/\D/g, ''), fractionDigits: match.at(-1) ?? '' };
}

/**
 * Parses a typed price to minor units: null when blank, NaN when malformed, ambiguous or finer than the minor unit.
 * Accepts a decimal point or comma, digit grouping, and the currency's own code or symbol.
 */
export function parsePrice(text: string, currency: string): number | null {
  if (text.trim() === '') return null;
  const { decimals, symbol } = getCurrency(currency);
  const amountText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, ' ')
    .replace(symbol.toUpperCase(), ' ')
    .trim()
    .replace(/[.,][-–]$/, '');
  const amount = splitAmount(amountText, decimals);
  if (!amount) return NaN;
  const fractionDigits = amount.fractionDigits.replace(/^00?$/, '');
  return fractionDigits.length > decimals ? NaN : Number(amount.integerDigits + fractionDigits.padEnd(decimals, '0'));
}
