CREATE TABLE `hash_keys` (
	`purpose` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`secret` varchar(4096) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `hash_keys_purpose` PRIMARY KEY(`purpose`)
);
--> statement-breakpoint
CREATE TABLE `heartbeats` (
	`id` tinyint NOT NULL,
	`last_beat_at` bigint,
	`last_gap_ended_at` bigint,
	`outage_started_at` bigint,
	`hold_ends_at` bigint,
	`clock_step_ms` bigint NOT NULL DEFAULT 0,
	`slow_clock_from_at` bigint,
	`slow_clock_until_at` bigint,
	`unconfirmed_gap_ms` bigint NOT NULL DEFAULT 0,
	`gap_confirmed_at` bigint,
	`reconciliation_cursor` varchar(36) character set ascii collate ascii_bin,
	CONSTRAINT `heartbeats_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
DROP INDEX `users_erase` ON `users`;--> statement-breakpoint
ALTER TABLE `sms_deliveries` MODIFY COLUMN `kind` enum('alert','recovery','notice','test','stopped','reminder','stillAlerted') NOT NULL;--> statement-breakpoint
ALTER TABLE `sms_deliveries` MODIFY COLUMN `text` varchar(1000) character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `sms_deliveries` MODIFY COLUMN `attempts` smallint NOT NULL;--> statement-breakpoint
ALTER TABLE `contacts` ADD `number_confirmed_at` bigint;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `scheduled_at` bigint;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `resumed_at` bigint;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `alert_ended_at` bigint;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `is_reminder_sms_queued` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `is_still_alerted_sms_pending` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `held_at` bigint;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD `hold_duration_ms` bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `accepted_at` bigint;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `failure_cause` enum('number','unclassified','gateway','unknown');--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `receipt_lease_count` int DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `contact_change` enum('deleted','numberChanged');--> statement-breakpoint
ALTER TABLE `settings` ADD `reminder_sms_enabled` boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `sleep_start_hour` tinyint DEFAULT 22 NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `sleep_end_hour` tinyint DEFAULT 8 NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `sleep_hours_confirmed` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sign_in_codes` ADD `previous_code_hash` varchar(43) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `sign_in_codes` ADD `previous_expires_at` bigint;--> statement-breakpoint
ALTER TABLE `sign_in_codes` ADD `token_seed` varchar(43) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `users` ADD `utc_offset_min` smallint;--> statement-breakpoint
ALTER TABLE `users` ADD `locale` varchar(64) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `users` ADD `hour_cycle` enum('h12','h23');--> statement-breakpoint
ALTER TABLE `users` ADD `last_used_at` bigint;--> statement-breakpoint
CREATE INDEX `sms_deliveries_accepted` ON `sms_deliveries` (`accepted_at`,`created_at`);--> statement-breakpoint
CREATE INDEX `sms_deliveries_message` ON `sms_deliveries` (`message_id`);--> statement-breakpoint
CREATE INDEX `users_erase` ON `users` (`erase_at`,`last_used_at`);--> statement-breakpoint
-- Earlier use was stored only every 30 days, and not at all for a device that signed out.
UPDATE `users` SET `last_used_at` = UNIX_TIMESTAMP() * 1000;
--> statement-breakpoint
UPDATE `check_cycles` SET `scheduled_at` = greatest(`last_check_in_at`, `check_in_cutoff_at`) WHERE `state` IS NOT NULL;--> statement-breakpoint
UPDATE `check_cycles` SET `alert_ended_at` = coalesce(
	(SELECT min(`created_at`) FROM `events` WHERE `events`.`user_id` = `check_cycles`.`user_id` AND `type` = 'checkIn' AND `created_at` >= `last_alert_at`),
	`last_alert_at`
) WHERE `last_alert_at` IS NOT NULL AND (`state` IN ('Active', 'Paused') OR `last_check_in_at` >= `last_alert_at`);
