CREATE TABLE `last_edits` (
	`comment_id` text PRIMARY KEY NOT NULL,
	`client_id` text,
	FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `withdrawals` (
	`song_id` text NOT NULL,
	`user_id` text NOT NULL,
	`client_id` text NOT NULL,
	PRIMARY KEY(`song_id`, `user_id`, `client_id`),
	FOREIGN KEY (`song_id`) REFERENCES `songs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
