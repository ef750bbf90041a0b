import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { string } from 'yup';

const MIN_YEAR = 1950;

const PRECISIONS = [
  { storedFormat: 'yyyy', displayFormat: 'yyyy', inputFormats: ['yyyy'] },
  { storedFormat: 'yyyy-MM', displayFormat: 'MMM yyyy', inputFormats: ['M yyyy', 'M yy', 'yyyy M', 'MMMM yyyy'] },
  { storedFormat: 'yyyy-MM-dd', displayFormat: 'd MMM yyyy', inputFormats: ['yyyy M d', 'd MMMM yyyy'] },
];

/** A past date at the precision that the seller gave: YYYY, YYYY-MM or YYYY-MM-DD. */
export const statedDateSchema = string()
  .test(
    'stated_date_invalid',
    (value) => value == null || (/^\d{4}(-\d\d){0,2}$/.test(value) && parseISO(value).getFullYear() >= MIN_YEAR),
  )
  // One day of tolerance covers a seller in a time zone ahead of the server's.
  .test('stated_date_future', (value) => value == null || !(parseISO(value) > addDays(Date.now(), 1)));

/** Converts text such as "3/2025" or "March 2025" to the stored form. Unrecognized text is returned for the schema to refuse. */
export function parseStatedDate(text: string): string {
  const normalizedText = text.replace(/[\s./,-]+/g, ' ').trim();
  for (const { storedFormat, inputFormats } of PRECISIONS) {
    const date = inputFormats
      .map((inputFormat) => parse(normalizedText, inputFormat, Date.now()))
      .find((candidate) => candidate.getFullYear() >= MIN_YEAR);
    if (date) return format(date, storedFormat);
  }
  return text;
}

/** "2025", "Mar 2025" or "14 Mar 2025", in every time zone. */
export function formatStatedDate(statedDate: string): string {
  const precision = PRECISIONS.find(({ storedFormat }) => storedFormat.length === statedDate.length);
  return precision ? format(parseISO(statedDate), precision.displayFormat) : statedDate;
}
