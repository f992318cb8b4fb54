CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`updated_at` text NOT NULL,
	`body` text NOT NULL,
	`start_ms` integer,
	`end_ms` integer,
	`attack_id` text
);
--> statement-breakpoint
CREATE INDEX `records_start_index` ON `records` (`type`,`start_ms`);--> statement-breakpoint
CREATE INDEX `records_end_index` ON `records` (`end_ms`,`start_ms`) WHERE end_ms is not null;--> statement-breakpoint
CREATE INDEX `records_attack_index` ON `records` (`attack_id`) WHERE attack_id is not null;--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`record_id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`rejection` text
);
