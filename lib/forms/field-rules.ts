// The rules of each stored value, shared by the forms and the backup import.
import * as v from 'valibot';

import type en from '@/constants/locales/en.json';

import { FERTILIZER_TYPES, LIMITS, MONTHS, PERS, UNITS } from '../rules/choices';
import { isBlankName } from '../text/names';
import { isRealDate } from '../time/dates';

/** Why a value is refused: a key under `problem` in the translation files. */
export type Problem = keyof typeof en.problem;

/** Valibot takes any string as a message; this checks that it is a translated one. */
export function problem(key: Problem): Problem {
  return key;
}

export function problemOf(issue: v.BaseIssue<unknown>): Problem {
  return issue.message as Problem;
}

/** NUL and half a surrogate pair, which SQLite would not hand back as they went in. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const TIMESTAMP = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

const string = v.string(problem('notText'));
const number = v.number(problem('notANumber'));
const storable = v.check((value: string) => !UNSTORABLE.test(value), problem('unreadableText'));

function atMost(codePoints: number, tooLong: Problem): v.CheckAction<string, Problem> {
  // A code point takes one or two units, so only lengths in between need counting.
  return v.check(
    (value) =>
      value.length <= codePoints || (value.length <= 2 * codePoints && [...value].length <= codePoints),
    tooLong,
  );
}

function wholeNumber(min: number, max: number, outOfRange: Problem): v.GenericSchema<number> {
  return v.pipe(
    number,
    v.integer(problem('notWhole')),
    v.minValue(min, outOfRange),
    v.maxValue(max, outOfRange),
  );
}

export function oneOf<const Options extends readonly string[]>(
  options: Options,
): v.PicklistSchema<Options, Problem> {
  return v.picklist(options, problem('unknownChoice'));
}

export const id = v.pipe(string, v.nonEmpty(problem('missing')), storable);
export const text = v.pipe(string, storable, v.trim(), v.normalize('NFC'));
export const note = v.pipe(text, atMost(LIMITS.noteLength, 'noteTooLong'));
export const name = v.pipe(
  text,
  atMost(LIMITS.nameLength, 'nameTooLong'),
  v.check((value) => !isBlankName(value), problem('nameMissing')),
);
export const color = v.pipe(string, v.regex(/^#([\da-f]{3}){1,2}$/i, problem('notAColor')));
export const flag = v.boolean(problem('notAFlag'));
export const date = v.pipe(string, v.check(isRealDate, problem('notADate')));
export const time = v.pipe(string, v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('notATime')));
export const timestamp = v.pipe(
  string,
  // Databases and scripts write a space where ISO has a T.
  v.transform((value) => value.replace(' ', 'T')),
  v.check((value) => TIMESTAMP.test(value) && isRealDate(value.slice(0, 10)), problem('notATimestamp')),
);
export const plantCount = wholeNumber(0, LIMITS.maxPlants, 'plantCountRange');
export const cycleDays = wholeNumber(1, LIMITS.maxCycle, 'cycleRange');
export const amount = v.pipe(
  number,
  v.gtValue(0, problem('amountRange')),
  v.maxValue(LIMITS.maxAmount, problem('amountRange')),
);
/** In order and each once. All twelve are null, so that "all year" is stored in one way. */
export const months = v.pipe(
  v.array(wholeNumber(1, MONTHS.length, 'notMonths'), problem('notMonths')),
  v.nonEmpty(problem('monthsMissing')),
  v.transform((given) =>
    MONTHS.every((month) => given.includes(month)) ? null : MONTHS.filter((month) => given.includes(month)),
  ),
);
export const unit = oneOf(UNITS);
export const per = oneOf(PERS);
export const fertilizerType = oneOf(FERTILIZER_TYPES);
