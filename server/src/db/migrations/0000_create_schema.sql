CREATE TABLE `blocked_numbers` (
	`phone_hash` varchar(43) character set ascii collate ascii_bin NOT NULL,
	`blocked_at` bigint NOT NULL,
	CONSTRAINT `blocked_numbers_phone_hash` PRIMARY KEY(`phone_hash`)
);
--> statement-breakpoint
CREATE TABLE `consents` (
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`version` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`processing_agreed` boolean NOT NULL,
	`sms_agreed` boolean NOT NULL,
	`agreed_at` bigint NOT NULL,
	`withdrawn_at` bigint,
	`expired_at` bigint,
	CONSTRAINT `consents_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `contact_removals` (
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(30) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`removed_at` bigint NOT NULL,
	CONSTRAINT `contact_removals_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(30) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`phone_e164` varchar(24) character set ascii collate ascii_bin NOT NULL,
	`notice_sent_at` bigint,
	`created_at` bigint NOT NULL,
	CONSTRAINT `contacts_id` PRIMARY KEY(`id`),
	CONSTRAINT `contacts_phone_user` UNIQUE(`phone_e164`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `check_cycles` (
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`state` enum('Active','Alerted','Paused'),
	`stop_reason` enum('consentRequired','consentOutdated','setupIncomplete','noContacts'),
	`last_check_in_at` bigint,
	`deadline_at` bigint,
	`grace_ends_at` bigint,
	`paused_until` bigint,
	`snooze_count` tinyint NOT NULL,
	`last_snooze_at` bigint,
	`reminded_through_at` bigint,
	`last_alert_at` bigint,
	`check_in_cutoff_at` bigint NOT NULL,
	`revision` int NOT NULL,
	`next_action_at` bigint,
	`is_alert_next` boolean NOT NULL DEFAULT false,
	CONSTRAINT `check_cycles_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `sms_deliveries` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('alert','recovery','notice','test','stopped') NOT NULL,
	`contact_id` varchar(36) character set ascii collate ascii_bin,
	`phone_e164` varchar(24) character set ascii collate ascii_bin,
	`text` varchar(400) character set utf8mb4 collate utf8mb4_bin,
	`contact_name` varchar(30) character set utf8mb4 collate utf8mb4_bin,
	`event_id` varchar(36) character set ascii collate ascii_bin,
	`recovery_id` varchar(36) character set ascii collate ascii_bin,
	`status` enum('queued','sent','delivered','failed') NOT NULL,
	`attempts` tinyint NOT NULL,
	`message_id` varchar(128) character set utf8mb4 collate utf8mb4_bin,
	`next_attempt_at` bigint,
	`last_attempt_at` bigint,
	`expires_at` bigint,
	`lease_count` int NOT NULL,
	`is_leased` boolean NOT NULL,
	`is_retry_enabled` boolean NOT NULL,
	`has_unknown_outcome` boolean NOT NULL,
	`created_at` bigint NOT NULL,
	`updated_at` bigint NOT NULL,
	CONSTRAINT `sms_deliveries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`token_hash` varchar(43) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`widget_token_hash` varchar(43) character set ascii collate ascii_bin,
	`push_token` varchar(512) character set ascii collate ascii_bin,
	`last_used_at` bigint NOT NULL,
	CONSTRAINT `devices_token_hash` PRIMARY KEY(`token_hash`),
	CONSTRAINT `devices_widget_token` UNIQUE(`widget_token_hash`)
);
--> statement-breakpoint
CREATE TABLE `events` (
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`type` enum('checkIn','snooze','reminder','alert','pause','resume') NOT NULL,
	`source` enum('app','widget','server') NOT NULL,
	`at` bigint NOT NULL,
	`cycle_revision` int NOT NULL,
	`created_at` bigint NOT NULL,
	CONSTRAINT `events_user_id_id_type_pk` PRIMARY KEY(`user_id`,`id`,`type`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key_hash` varchar(43) character set ascii collate ascii_bin NOT NULL,
	`hit_count` int NOT NULL,
	`expires_at` bigint NOT NULL,
	CONSTRAINT `rate_limits_key_hash` PRIMARY KEY(`key_hash`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`user_id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`cycle_hours` tinyint NOT NULL,
	`grace_hours` tinyint NOT NULL,
	`reminder_lead_min` tinyint NOT NULL,
	`sender_name` varchar(20) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`message_body` varchar(200) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`recovery_sms_enabled` boolean NOT NULL,
	`evening_reminder_enabled` boolean NOT NULL,
	CONSTRAINT `settings_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`phone_hash` varchar(43) character set ascii collate ascii_bin NOT NULL,
	`code_hash` varchar(43) character set ascii collate ascii_bin NOT NULL,
	`expires_at` bigint NOT NULL,
	CONSTRAINT `sign_in_codes_phone_hash` PRIMARY KEY(`phone_hash`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`phone_e164` varchar(24) character set ascii collate ascii_bin,
	`timezone` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`created_at` bigint NOT NULL,
	`deletion_requested_at` bigint,
	`erase_at` bigint,
	`next_purge_at` bigint NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_phone` UNIQUE(`phone_e164`)
);
--> statement-breakpoint
ALTER TABLE `consents` ADD CONSTRAINT `consents_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `contact_removals` ADD CONSTRAINT `contact_removals_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `contacts` ADD CONSTRAINT `contacts_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `check_cycles` ADD CONSTRAINT `check_cycles_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD CONSTRAINT `sms_deliveries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `events` ADD CONSTRAINT `events_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `settings` ADD CONSTRAINT `settings_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `consents_expiry` ON `consents` (`expired_at`,`version`);--> statement-breakpoint
CREATE INDEX `contacts_user` ON `contacts` (`user_id`);--> statement-breakpoint
CREATE INDEX `check_cycles_next_action` ON `check_cycles` (`is_alert_next`,`next_action_at`);--> statement-breakpoint
CREATE INDEX `sms_deliveries_user` ON `sms_deliveries` (`user_id`);--> statement-breakpoint
CREATE INDEX `sms_deliveries_due` ON `sms_deliveries` (`kind`,`next_attempt_at`);--> statement-breakpoint
CREATE INDEX `devices_user` ON `devices` (`user_id`);--> statement-breakpoint
CREATE INDEX `devices_push_token` ON `devices` (`push_token`);--> statement-breakpoint
CREATE INDEX `rate_limits_expiry` ON `rate_limits` (`expires_at`);--> statement-breakpoint
CREATE INDEX `sign_in_codes_expiry` ON `sign_in_codes` (`expires_at`);--> statement-breakpoint
CREATE INDEX `users_erase` ON `users` (`erase_at`);--> statement-breakpoint
CREATE INDEX `users_next_purge` ON `users` (`next_purge_at`);