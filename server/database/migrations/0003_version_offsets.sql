ALTER TABLE `versions` ADD `offset_frames` integer;--> statement-breakpoint
ALTER TABLE `versions` ADD `edit_from_ms` integer;