CREATE TABLE `segments` (
	`rendition_id` integer NOT NULL,
	`index` integer NOT NULL,
	`bytes` integer NOT NULL,
	`checksum` integer NOT NULL,
	PRIMARY KEY(`rendition_id`, `index`),
	FOREIGN KEY (`rendition_id`) REFERENCES `renditions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `renditions` ADD `failure_message` text;