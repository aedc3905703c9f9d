CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`pack_id` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`difficulty` integer NOT NULL,
	`kind` text NOT NULL,
	`base` integer NOT NULL,
	`step` integer NOT NULL,
	`instructions` text NOT NULL,
	`media_id` text NOT NULL,
	`premium` integer NOT NULL,
	`posture` text NOT NULL,
	`has_jumping` integer NOT NULL,
	`has_knee_load` integer NOT NULL,
	`has_wrist_load` integer NOT NULL,
	`is_unilateral` integer NOT NULL,
	`is_retired` integer NOT NULL,
	FOREIGN KEY (`pack_id`) REFERENCES `packs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `pack_sync` (
	`id` integer PRIMARY KEY NOT NULL,
	`since` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `packs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`version` integer NOT NULL,
	`premium` integer NOT NULL,
	`downloaded_at` integer
);
--> statement-breakpoint
CREATE TABLE `milestones` (
	`active_days_required` integer PRIMARY KEY NOT NULL,
	`reached_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`xp_total` integer NOT NULL,
	`archetype` text NOT NULL,
	`premium` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trophies` (
	`id` text PRIMARY KEY NOT NULL,
	`unlocked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_sets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`exercise_ids` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `user_sets_nameKey_unique` ON `user_sets` (`name_key`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text NOT NULL,
	`workout_id` text NOT NULL,
	`order` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`exercise_name` text NOT NULL,
	`category` text NOT NULL,
	`kind` text NOT NULL,
	`roll` integer NOT NULL,
	`amount` integer NOT NULL,
	`completed_at` integer NOT NULL,
	PRIMARY KEY(`workout_id`, `order`),
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_exercise` ON `entries` (`exercise_id`,`kind`,`amount`);--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`rerolls_used` integer NOT NULL,
	`active_state` text,
	`set_id` text,
	`set_name` text,
	`ended_at` integer,
	`day_key` text,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`total_reps` integer DEFAULT 0 NOT NULL,
	`timed_sec` integer DEFAULT 0 NOT NULL,
	`exercise_count` integer DEFAULT 0 NOT NULL,
	`six_count` integer DEFAULT 0 NOT NULL,
	`distinct_roll_count` integer DEFAULT 0 NOT NULL,
	`xp` integer DEFAULT 0 NOT NULL,
	`full_body_core_xp` integer DEFAULT 0 NOT NULL,
	`legs_glutes_xp` integer DEFAULT 0 NOT NULL,
	`cardio_hiit_xp` integer DEFAULT 0 NOT NULL,
	`mobility_yoga_xp` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `workouts_one_active` ON `workouts` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `workouts_day_key` ON `workouts` (`day_key`);--> statement-breakpoint
CREATE INDEX `workouts_ended_at` ON `workouts` (`ended_at`,`id`);