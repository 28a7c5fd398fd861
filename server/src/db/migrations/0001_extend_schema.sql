DROP INDEX `users_erase` ON `users`;--> statement-breakpoint
ALTER TABLE `users` ADD `utc_offset_min` smallint;--> statement-breakpoint
ALTER TABLE `users` ADD `locale` varchar(64) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `users` ADD `hour_cycle` enum('h12','h23');--> statement-breakpoint
ALTER TABLE `users` ADD `last_used_at` bigint;--> statement-breakpoint
CREATE INDEX `users_erase` ON `users` (`erase_at`,`last_used_at`);