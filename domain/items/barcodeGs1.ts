/** Reads GS1 element strings and GS1 Digital Link addresses. A field starts with its application identifier (AI). */

import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { type CalendarDate, parseCalendarDate } from '../common/dates';
import { dateSchema } from '../common/fieldSchemas';

const GTIN_AI = '01';
/** Best before, and use by. */
const DATE_AIS = ['15', '17'];

/** Scanners report the FNC1 character as ASCII 29. */
const GROUP_SEPARATOR = '\u001d';
const PRINTED_AI_PATTERN = /\((\d{2,4})\)/g;
const BARE_GTIN_PATTERN = /^\d{12,14}$/;
const DATE_PATTERN = /^(\d\d)(\d\d)(\d\d)$/;
const LINK_PATTERN = /^https?:\/\/[^/?#]+([^?#]*)\??([^#]*)/i;
const LINK_GTIN_PATTERN = /\/01\/(\d{8}|\d{12,14})(?:\/|$)/;

/** The fields that need no separator after them. Any other runs to the next separator. */
const FIXED_LENGTH_FIELD_PATTERN =
  /^(00\d{18}|0[1-3]\d{14}|04\d{16}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})/;

type ValuesByAi = Map<string, string>;

/** Collects the fixed-length fields. Digits inside a lot or serial number are never read as a field. */
function readElementString(text: string): ValuesByAi {
  const separatedText = text.startsWith('(')
    ? text.replace(PRINTED_AI_PATTERN, `${GROUP_SEPARATOR}$1`)
    : text;
  const values: ValuesByAi = new Map();
  for (let segment of separatedText.split(GROUP_SEPARATOR)) {
    for (;;) {
      const field = FIXED_LENGTH_FIELD_PATTERN.exec(segment)?.[0];
      if (!field) break;
      values.set(field.slice(0, 2), field.slice(2));
      segment = segment.slice(field.length);
    }
  }
  return values;
}

/** Returns null when `text` is not a web address. */
function readDigitalLink(text: string): ValuesByAi | null {
  const match = LINK_PATTERN.exec(text);
  if (!match) return null;
  const [, path = '', query = ''] = match;
  const values: ValuesByAi = new Map();
  for (const parameter of query.split(/[&;]/)) {
    const [ai = '', value = ''] = parameter.split('=');
    values.set(ai, value);
  }
  return values.set(GTIN_AI, LINK_GTIN_PATTERN.exec(path)?.[1] ?? '');
}

/** Reads YYMMDD, where day 00 is the last day of the month. Returns null for a date that does not exist. */
function parseGs1Date(text = ''): CalendarDate | null {
  const match = DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day] = match;
  const yearMonth = `20${year}-${month}`;
  const dayOfMonth =
    day === '00' ? getDaysInMonth(parseCalendarDate(`${yearMonth}-01`)) : day;
  return dateSchema.safeParse(`${yearMonth}-${dayOfMonth}`).data ?? null;
}

/** Returns the unchecked GTIN and the earlier of the best-before and use-by dates, or null without a GTIN. */
export function parseGs1Code(
  text: string,
): { gtin: string; bestBefore: CalendarDate | null } | null {
  if (BARE_GTIN_PATTERN.test(text)) return { gtin: text, bestBefore: null };
  const values = readDigitalLink(text) ?? readElementString(text);
  const gtin = values.get(GTIN_AI);
  if (!gtin) return null;
  const dates = DATE_AIS.flatMap(ai => parseGs1Date(values.get(ai)) ?? []);
  return { gtin, bestBefore: dates.sort()[0] ?? null };
}
