import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Period, WeekStart } from '../lib/domain/calendar';
import type { CommandNotice } from '../lib/domain/command';
import type { PayPeriod } from '../lib/domain/pay-period';
import type { PayRules } from '../lib/domain/pay-rules';
import type { Entitlement } from '../lib/domain/settings';
import type { ShiftState } from '../lib/domain/shift';

export const jobs = sqliteTable(
  'jobs',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    colorHex: text('color_hex').notNull(),
    hourlyRateMinor: integer('hourly_rate_minor').notNull(),
    currency: text('currency').notNull(),
    limitDailyMin: integer('limit_daily_min'),
    limitWeeklyMin: integer('limit_weekly_min'),
    limitMonthlyMin: integer('limit_monthly_min'),
    payRules: text('pay_rules', { mode: 'json' }).$type<PayRules>(),
    payPeriod: text('pay_period', { mode: 'json' }).$type<PayPeriod>(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
    lastUsedAt: integer('last_used_at'),
  },
  () => [
    check('jobs_name_length', sql`length(name) between 1 and 40`),
    check('jobs_rate', sql`hourly_rate_minor >= 0`),
    check('jobs_currency', sql`length(currency) = 3`),
    check('jobs_daily_limit', sql`limit_daily_min between 15 and 44640`),
    check('jobs_weekly_limit', sql`limit_weekly_min between 15 and 44640`),
    check('jobs_monthly_limit', sql`limit_monthly_min between 15 and 44640`),
    uniqueIndex('jobs_active_name')
      .on(sql`lower(name)`)
      .where(sql`archived = 0`),
  ],
);

export const shifts = sqliteTable(
  'shifts',
  {
    id: text('id').primaryKey(),
    jobId: text('job_id')
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    startUtc: integer('start_utc').notNull(),
    endUtc: integer('end_utc'),
    startTzOffsetMin: integer('start_tz_offset_min').notNull(),
    endTzOffsetMin: integer('end_tz_offset_min'),
    timeZoneSnapshot: text('time_zone_snapshot').notNull(),
    state: text('state').$type<ShiftState>().notNull(),
    note: text('note'),
    rateMinorSnapshot: integer('rate_minor_snapshot').notNull(),
    currencySnapshot: text('currency_snapshot').notNull(),
    payRulesSnapshot: text('pay_rules_snapshot', { mode: 'json' }).$type<PayRules>(),
    isAutoBreakOverridden: integer('is_auto_break_overridden', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    check('shifts_state', sql`state in ('running', 'onBreak', 'completed')`),
    check('shifts_end_matches_state', sql`(state = 'completed') = (end_utc is not null)`),
    check('shifts_end_offset', sql`(end_utc is null) = (end_tz_offset_min is null)`),
    check('shifts_length', sql`end_utc - start_utc between 1 and 604800000`),
    check('shifts_rate', sql`rate_minor_snapshot >= 0`),
    index('shifts_start').on(table.startUtc),
    index('shifts_job_start').on(table.jobId, table.startUtc),
    uniqueIndex('shifts_single_active')
      .on(sql`(end_utc is null)`)
      .where(sql`end_utc is null`),
  ],
);

export const breaks = sqliteTable(
  'breaks',
  {
    id: text('id').primaryKey(),
    shiftId: text('shift_id')
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    startUtc: integer('start_utc').notNull(),
    endUtc: integer('end_utc'),
    isAutomatic: integer('is_automatic', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    check('breaks_length', sql`end_utc > start_utc`),
    index('breaks_shift_start').on(table.shiftId, table.startUtc),
    uniqueIndex('breaks_single_open')
      .on(sql`(end_utc is null)`)
      .where(sql`end_utc is null`),
  ],
);

export const limitAlerts = sqliteTable(
  'limit_alerts',
  {
    id: text('id').primaryKey(),
    // Null for the limit across all jobs. A deleted job's row must remain until its notification
    // has been cancelled, so the deletion does not cascade.
    jobId: text('job_id').references(() => jobs.id, { onDelete: 'set null' }),
    period: text('period').$type<Period>().notNull(),
    periodKey: text('period_key').notNull(),
    // Derived from the job, period and period key, so this also makes those three unique.
    notificationId: text('notification_id').notNull().unique(),
    scheduledAt: integer('scheduled_at').notNull(),
    firedAt: integer('fired_at'),
  },
  () => [check('limit_alerts_period', sql`period in ('day', 'week', 'month')`)],
);

/** Widget and voice commands that have been applied or refused. A replayed id is ignored. */
export const commands = sqliteTable(
  'commands',
  {
    id: text('id').primaryKey(),
    issuedAt: integer('issued_at').notNull(),
    notice: text('notice', { mode: 'json' }).$type<CommandNotice>(),
  },
  (table) => [
    index('commands_with_notice')
      .on(table.issuedAt)
      .where(sql`notice is not null`),
  ],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    weekStart: integer('week_start').$type<WeekStart>().notNull(),
    allJobsWeeklyLimitMin: integer('all_jobs_weekly_limit_min'),
    reminderAfterMin: integer('reminder_after_min'),
    exportSenderName: text('export_sender_name').notNull(),
    isNotificationPromptDismissed: integer('is_notification_prompt_dismissed', {
      mode: 'boolean',
    }).notNull(),
    lastBackupAt: integer('last_backup_at'),
    backupPromptDismissedAt: integer('backup_prompt_dismissed_at'),
    firstLaunchUtc: integer('first_launch_utc').notNull(),
    hasTrialEnded: integer('has_trial_ended', { mode: 'boolean' }).notNull(),
    entitlement: text('entitlement').$type<Entitlement>().notNull(),
    entitlementCheckedAt: integer('entitlement_checked_at').notNull(),
    revision: integer('revision').notNull(),
  },
  () => [
    check('settings_single_row', sql`id = 1`),
    check('settings_week_start', sql`week_start in (1, 7)`),
    check(
      'settings_entitlement',
      sql`entitlement in ('trial', 'monthly', 'annual', 'lifetime', 'expired')`,
    ),
  ],
);
