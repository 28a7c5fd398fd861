DROP INDEX `users_erase` ON `users`;--> statement-breakpoint
ALTER TABLE `sms_deliveries` MODIFY COLUMN `kind` enum('alert','recovery','notice','test','stopped','reminder','stillAlerted') NOT NULL;--> statement-breakpoint
ALTER TABLE `sms_deliveries` MODIFY COLUMN `text` varchar(1000) character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `sms_deliveries` MODIFY COLUMN `attempts` smallint NOT NULL;--> statement-breakpoint
ALTER TABLE `contacts` ADD `number_confirmed_at` bigint;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `accepted_at` bigint;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `failure_cause` enum('number','gateway','unknown');--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `receipt_lease_count` int DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sms_deliveries` ADD `contact_change` enum('deleted','numberChanged');--> statement-breakpoint
ALTER TABLE `users` ADD `utc_offset_min` smallint;--> statement-breakpoint
ALTER TABLE `users` ADD `locale` varchar(64) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `users` ADD `hour_cycle` enum('h12','h23');--> statement-breakpoint
ALTER TABLE `users` ADD `last_used_at` bigint;--> statement-breakpoint
CREATE INDEX `sms_deliveries_accepted` ON `sms_deliveries` (`accepted_at`);--> statement-breakpoint
CREATE INDEX `sms_deliveries_message` ON `sms_deliveries` (`message_id`);--> statement-breakpoint
CREATE INDEX `users_erase` ON `users` (`erase_at`,`last_used_at`);--> statement-breakpoint
-- Earlier use was stored only every 30 days, and not at all for a device that signed out.
UPDATE `users` SET `last_used_at` = UNIX_TIMESTAMP() * 1000;
