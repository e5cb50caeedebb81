import { indiaDay, isDay, type Day } from '@edloan/domain';
import { CellError, ImportError, quoted, type Problem } from '../report';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a spelling means under each order; null where it is no date. */
interface Readings extends Record<DateOrder, Day | null> {
  /** 25-08-20 may even have its year first, so it says nothing about the rest of its file. */
  doubtful?: boolean;
}

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
// Oracle and DB2 write a time with points, and SAS and DB2 join it to the date with a colon or a hyphen.
const CLOCK = String.raw`(?:t|,? |[:-])(\d{1,2})(?::(\d\d)(?::\d\d(?:[.,:]\d+)?)?|\.(\d\d)\.\d\d(?:[.,]\d+)?)`;
const ZONE = String.raw`(?:ist|asia/(?:kolkata|calcutta)|(z|utc|gmt|[+-]\d\d(?::?\d\d)?))`;
const WITH_TIME = new RegExp(`^(.{6,}?)${CLOCK} ?([ap]m)? ?${ZONE}?$`);
const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2}|[a-z]+)[-/. ](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})([-/. ])(\d{1,2})\2(\d{4}|\d\d)$/;
// Eight digits can be only one of these, since 19, 20 and 21 are no months.
const PACKED_YEAR_FIRST = /^(\d{4})(0\d|1[0-2])(\d\d)(?:t?\d{6})?$/;
const PACKED_YEAR_LAST = /^(\d\d)()(\d\d)(\d{4})$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]+)[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const LONGEST_SPELLING = 60;

function dayOf(year = '', month = '', date = ''): Day | null {
  const number = month.length > 2 ? String(MONTHS.findIndex((name) => name.startsWith(month)) + 1) : month;
  const day = `${year.padStart(4, '20')}-${number.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

const either = (day: Day | null): Readings => ({ 'day-first': day, 'month-first': day });

function readDatePart(text: string): Readings {
  let parts = YEAR_FIRST.exec(text) ?? PACKED_YEAR_FIRST.exec(text);
  if (parts) return either(dayOf(parts[1], parts[2], parts[3]));
  if ((parts = DAY_THEN_NAME.exec(text))) return either(dayOf(parts[3], parts[2], parts[1]));
  if ((parts = NAME_THEN_DAY.exec(text))) return either(dayOf(parts[3], parts[1], parts[2]));
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? PACKED_YEAR_LAST.exec(text) ?? [];
  return {
    'day-first': dayOf(year, second, first),
    'month-first': dayOf(year, first, second),
    doubtful: separator === '-' && year?.length === 2,
  };
}

function readSpelling(spelling: string): Readings {
  if (spelling.length > LONGEST_SPELLING) return either(null);
  const text = spelling.toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY, '');
  const [, datePart = text, hour, minute, pointedMinute, half = '', zone] = WITH_TIME.exec(text) ?? [];
  const readings = readDatePart(datePart);
  if (!zone) return readings;
  const inIndia = (day: Day | null) => {
    const ms = Date.parse(`${day} ${hour}:${minute ?? pointedMinute} ${half} ${zone}`);
    return day && !Number.isNaN(ms) ? indiaDay(ms) : null;
  };
  return {
    ...readings,
    'day-first': inIndia(readings['day-first']),
    'month-first': inIndia(readings['month-first']),
  };
}

// Millions of rows share a few thousand dates.
const known = new Map<string, Readings>();
const MOST_KNOWN = 20_000;

function readingsOf(spelling: string): Readings {
  let readings = known.get(spelling);
  if (!readings) {
    if (known.size >= MOST_KNOWN) known.clear();
    readings = readSpelling(spelling);
    if (spelling.length <= LONGEST_SPELLING) known.set(spelling, readings);
  }
  return readings;
}

export function readDate(text: string, order: DateOrder): Day {
  const readings = readingsOf(text);
  const day = readings[order];
  if (day) return day;
  if (readings['day-first'] ?? readings['month-first']) throw new CellError(`is not a ${order} date`);
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    throw new CellError("looks like a spreadsheet's day count. Format the column as dates and save again");
  }
  if (/^\d{7}$/.test(text)) throw new CellError('may have lost a leading zero. Format the column as text');
  throw new CellError('is not a real date. Write it like 2026-09-05 or 05-Sep-2026');
}

type Sighting = Required<Omit<Problem, 'cause'>> & { text: string };

/** Learns from all of a file's dates whether the day or the month comes first. */
export function watchDates(file: string) {
  const first: Partial<Record<DateOrder | 'unsettled' | 'doubtful', Sighting>> = {};
  const stop = (at: Sighting, cause: string) =>
    new ImportError({ ...at, cause: `${quoted(at.text)} ${cause}` });
  const ASK = 'Say which with --dates day-first or --dates month-first';

  return {
    see(text: string, line: number, column: string): void {
      // A date that starts with its year shows nothing, and this is quicker than looking it up.
      if (text[4] === '-' && text[7] === '-') return;
      const { 'day-first': dayFirst, 'month-first': monthFirst, doubtful } = readingsOf(text);
      if (dayFirst === monthFirst) return;
      const shows = doubtful
        ? 'doubtful'
        : !monthFirst
          ? 'day-first'
          : !dayFirst
            ? 'month-first'
            : 'unsettled';
      first[shows] ??= { file, line, column, text };
    },

    settle(given: DateOrder | undefined): DateOrder {
      const { 'day-first': dayFirst, 'month-first': monthFirst, unsettled, doubtful } = first;
      if (given) {
        const contrary = first[given] ? undefined : (dayFirst ?? monthFirst);
        if (contrary) throw stop(contrary, `cannot be ${given}, as --dates says it is`);
        return given;
      }
      if (dayFirst && monthFirst) {
        const other = `${quoted(dayFirst.text)} on line ${dayFirst.line}`;
        throw stop(monthFirst, `has the month first, but ${other} has the day first. ${ASK}`);
      }
      if (dayFirst ?? monthFirst) return dayFirst ? 'day-first' : 'month-first';
      const open = unsettled ?? doubtful;
      if (open) throw stop(open, `does not show whether the day or the month comes first. ${ASK}`);
      return 'day-first';
    },
  };
}
