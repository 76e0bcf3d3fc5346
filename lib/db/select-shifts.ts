import { sql, type SQL } from 'drizzle-orm/sql';
import type { PayRules } from '../domain/pay-rules';
import type { Break, Shift, ShiftState } from '../domain/shift';
import { compareByStart } from '../domain/time';
import type { Orm } from './database';

// Drizzle maps each value in JavaScript, which takes seconds for years of shifts on Hermes. Here
// SQLite returns all rows as one JSON text, which the JavaScript engine parses natively.

const SHIFT_TUPLES = sql.raw(`json_group_array(json_array(
  id, job_id, start_utc, end_utc, start_tz_offset_min, end_tz_offset_min, time_zone_snapshot,
  state, note, rate_minor_snapshot, currency_snapshot, pay_rules_snapshot, is_auto_break_overridden,
  json((
    select json_group_array(json_array(id, start_utc, end_utc, is_automatic))
    from breaks where shift_id = shift.id
  ))
))`);

type BreakTuple = [id: string, startUtc: number, endUtc: number | null, isAutomatic: 0 | 1];

type ShiftTuple = [
  id: string,
  jobId: string,
  startUtc: number,
  endUtc: number | null,
  startTzOffsetMin: number,
  endTzOffsetMin: number | null,
  timeZoneSnapshot: string,
  state: ShiftState,
  note: string | null,
  rateMinorSnapshot: number,
  currencySnapshot: string,
  payRulesJson: string | null,
  isAutoBreakOverridden: 0 | 1,
  breaks: BreakTuple[],
];

function toBreak(tuple: BreakTuple): Break {
  return { id: tuple[0], startUtc: tuple[1], endUtc: tuple[2], isAutomatic: tuple[3] === 1 };
}

/** Years of shifts share a few sets of rules, so each distinct text is parsed once. */
function parsePayRules(json: string, rulesByJson: Map<string, PayRules>): PayRules {
  const rules = rulesByJson.get(json) ?? (JSON.parse(json) as PayRules);
  rulesByJson.set(json, rules);
  return rules;
}

function toShift(tuple: ShiftTuple, rulesByJson: Map<string, PayRules>): Shift {
  return {
    id: tuple[0],
    jobId: tuple[1],
    startUtc: tuple[2],
    endUtc: tuple[3],
    startTzOffsetMin: tuple[4],
    endTzOffsetMin: tuple[5],
    timeZoneSnapshot: tuple[6],
    state: tuple[7],
    note: tuple[8],
    rateMinorSnapshot: tuple[9],
    currencySnapshot: tuple[10],
    payRulesSnapshot: tuple[11] === null ? null : parsePayRules(tuple[11], rulesByJson),
    isAutoBreakOverridden: tuple[12] === 1,
    breaks: tuple[13].map(toBreak).sort(compareByStart),
  };
}

/** Returns the shifts that `clauses` select, with their breaks, sorted by start. */
export async function selectShifts(orm: Orm, clauses: SQL): Promise<Shift[]> {
  const [row] = await orm.values<[string]>(
    sql`select ${SHIFT_TUPLES} from (select * from shifts ${clauses}) as shift`,
  );
  const tuples = JSON.parse(row?.[0] ?? '[]') as ShiftTuple[];
  const rulesByJson = new Map<string, PayRules>();
  return tuples.map((tuple) => toShift(tuple, rulesByJson)).sort(compareByStart);
}
