CREATE TABLE `breaks` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`start_utc` integer NOT NULL,
	`end_utc` integer,
	`is_automatic` integer NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "breaks_length" CHECK(end_utc > start_utc)
);
--> statement-breakpoint
CREATE INDEX `breaks_shift_start` ON `breaks` (`shift_id`,`start_utc`);--> statement-breakpoint
CREATE UNIQUE INDEX `breaks_single_open` ON `breaks` ((end_utc is null)) WHERE end_utc is null;--> statement-breakpoint
CREATE TABLE `commands` (
	`id` text PRIMARY KEY NOT NULL,
	`issued_at` integer NOT NULL,
	`notice` text
);
--> statement-breakpoint
CREATE INDEX `commands_with_notice` ON `commands` (`issued_at`) WHERE notice is not null;--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color_hex` text NOT NULL,
	`hourly_rate_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`limit_daily_min` integer,
	`limit_weekly_min` integer,
	`limit_monthly_min` integer,
	`pay_rules` text,
	`pay_period` text,
	`archived` integer NOT NULL,
	`created_at` integer NOT NULL,
	`last_used_at` integer,
	CONSTRAINT "jobs_name_length" CHECK(length(name) between 1 and 40),
	CONSTRAINT "jobs_rate" CHECK(hourly_rate_minor >= 0),
	CONSTRAINT "jobs_currency" CHECK(length(currency) = 3),
	CONSTRAINT "jobs_daily_limit" CHECK(limit_daily_min between 15 and 44640),
	CONSTRAINT "jobs_weekly_limit" CHECK(limit_weekly_min between 15 and 44640),
	CONSTRAINT "jobs_monthly_limit" CHECK(limit_monthly_min between 15 and 44640)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_active_name` ON `jobs` (lower(name)) WHERE archived = 0;--> statement-breakpoint
CREATE TABLE `limit_alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text,
	`period` text NOT NULL,
	`period_key` text NOT NULL,
	`notification_id` text NOT NULL,
	`scheduled_at` integer NOT NULL,
	`fired_at` integer,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "limit_alerts_period" CHECK(period in ('day', 'week', 'month'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `limit_alerts_notification_id_unique` ON `limit_alerts` (`notification_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`week_start` integer NOT NULL,
	`all_jobs_weekly_limit_min` integer,
	`reminder_after_min` integer,
	`export_sender_name` text NOT NULL,
	`is_notification_prompt_dismissed` integer NOT NULL,
	`last_backup_at` integer,
	`backup_prompt_dismissed_at` integer,
	`first_launch_utc` integer NOT NULL,
	`has_trial_ended` integer NOT NULL,
	`entitlement` text NOT NULL,
	`entitlement_checked_at` integer NOT NULL,
	`revision` integer NOT NULL,
	CONSTRAINT "settings_single_row" CHECK(id = 1),
	CONSTRAINT "settings_week_start" CHECK(week_start in (1, 7)),
	CONSTRAINT "settings_entitlement" CHECK(entitlement in ('trial', 'monthly', 'annual', 'lifetime', 'expired'))
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`start_utc` integer NOT NULL,
	`end_utc` integer,
	`start_tz_offset_min` integer NOT NULL,
	`end_tz_offset_min` integer,
	`time_zone_snapshot` text NOT NULL,
	`state` text NOT NULL,
	`note` text,
	`rate_minor_snapshot` integer NOT NULL,
	`currency_snapshot` text NOT NULL,
	`pay_rules_snapshot` text,
	`is_auto_break_overridden` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "shifts_state" CHECK(state in ('running', 'onBreak', 'completed')),
	CONSTRAINT "shifts_end_matches_state" CHECK((state = 'completed') = (end_utc is not null)),
	CONSTRAINT "shifts_end_offset" CHECK((end_utc is null) = (end_tz_offset_min is null)),
	CONSTRAINT "shifts_length" CHECK(end_utc - start_utc between 1 and 604800000),
	CONSTRAINT "shifts_rate" CHECK(rate_minor_snapshot >= 0)
);
--> statement-breakpoint
CREATE INDEX `shifts_start` ON `shifts` (`start_utc`);--> statement-breakpoint
CREATE INDEX `shifts_job_start` ON `shifts` (`job_id`,`start_utc`);--> statement-breakpoint
CREATE UNIQUE INDEX `shifts_single_active` ON `shifts` ((end_utc is null)) WHERE end_utc is null;