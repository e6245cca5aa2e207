import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

// Every valid month and day except February 29, whose validity depends on the year.
const MONTH_AND_DAY =
  '(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)';
const COMMON_DATE = new RegExp(`^\\d{4}-${MONTH_AND_DAY}$`);
const COMMON_TIMESTAMP = new RegExp(
  `^\\d{4}-${MONTH_AND_DAY}T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z$`,
);

const stringSchema = v.string();

// Start-up validates every record, so the app's own output is accepted without being parsed.
function skipIfMatching(pattern: RegExp, schema: v.GenericSchema<string>) {
  return v.lazy((value) =>
    typeof value === 'string' && pattern.test(value) ? stringSchema : schema,
  );
}

export const dateKeySchema = skipIfMatching(
  COMMON_DATE,
  v.pipe(
    v.string(),
    v.isoDate(),
    v.check((text) => isValid(parseISO(text))),
  ),
);

/** Accepts any ISO 8601 timestamp and outputs the form of `Date.prototype.toISOString`. */
export const timestampSchema = skipIfMatching(
  COMMON_TIMESTAMP,
  v.pipe(
    v.string(),
    v.toUpperCase(),
    // parseISO alone reads "40" as a century and ignores a malformed UTC offset.
    v.regex(/^\d{4}[-W\d]{3,6}(?:[T ][\d:.,]+(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/),
    v.transform((text) => parseISO(text)),
    v.date(),
    v.transform((date) => date.toISOString()),
  ),
);
