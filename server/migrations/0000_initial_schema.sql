CREATE TYPE "public"."user_role" AS ENUM('member', 'coach', 'admin');--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"watch_name" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"email" text NOT NULL,
	"is_email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"name" text DEFAULT '' NOT NULL,
	"birth_date" date,
	"height_cm" double precision,
	"units" text DEFAULT 'metric' NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"coach_id" uuid,
	"coach_assigned_at" timestamp(3) with time zone,
	"preferred_workout_time" text DEFAULT '18:00' NOT NULL,
	"workout_reminder_time" text,
	"is_workout_reminder_enabled" boolean DEFAULT true NOT NULL,
	"measurement_reminder_time" text,
	"measurement_reminder_weekday" integer DEFAULT 1 NOT NULL,
	"is_unread_email_enabled" boolean DEFAULT true NOT NULL,
	"is_cycle_log_enabled" boolean DEFAULT false NOT NULL,
	"is_cycle_shared_with_coach" boolean DEFAULT false NOT NULL,
	"are_calories_hidden" boolean DEFAULT false NOT NULL,
	"is_weight_hidden" boolean DEFAULT false NOT NULL,
	"sync_version" integer DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"suspended_at" timestamp(3) with time zone,
	"deleted_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_height_range" CHECK ("users"."height_cm" between 100 and 250),
	CONSTRAINT "users_coach_of_member" CHECK ("users"."coach_id" is null or "users"."role" = 'member')
);
--> statement-breakpoint
CREATE TABLE "daily_metrics" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"date" date NOT NULL,
	"steps" integer,
	"sleep_min" integer,
	"source" text NOT NULL,
	CONSTRAINT "daily_metrics_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "device_links" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"provider" text NOT NULL,
	"status" text NOT NULL,
	"last_sync_at" timestamp(3) with time zone,
	CONSTRAINT "device_links_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "meal_entries" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"name" text NOT NULL,
	"portion" text NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"photo_url" text,
	"created_at" timestamp(3) with time zone,
	"source" text NOT NULL,
	"provider" text,
	"external_id" text,
	"is_hidden" boolean NOT NULL,
	CONSTRAINT "meal_entries_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "meal_entries_kcal_range" CHECK ("meal_entries"."kcal" between 0 and 5000)
);
--> statement-breakpoint
CREATE TABLE "nutrition_targets" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"effective_from" date NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	CONSTRAINT "nutrition_targets_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "habit_checks" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"habit_id" text NOT NULL,
	"date" date NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "habit_checks_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "habits" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"title" text NOT NULL,
	"schedule" integer[] NOT NULL,
	"reminder_time" text,
	"active" boolean NOT NULL,
	"schedule_versions" jsonb NOT NULL,
	CONSTRAINT "habits_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"path" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_files_owner_path_unique" UNIQUE("owner_id","path")
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"kind" text NOT NULL,
	"ref_id" text,
	"value_kg" double precision,
	"earned_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "badges_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"type" text NOT NULL,
	"title" text,
	"measurement_field" text,
	"start" double precision NOT NULL,
	"target" double precision NOT NULL,
	"current_value" double precision,
	"unit" text NOT NULL,
	"due_date" date,
	"status" text NOT NULL,
	"achieved_on" date,
	CONSTRAINT "goals_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "goals_target_differs" CHECK ("goals"."target" <> "goals"."start")
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"date" date NOT NULL,
	"weight_kg" double precision,
	"body_fat_pct" double precision,
	"waist_cm" double precision,
	"hips_cm" double precision,
	"chest_cm" double precision,
	"source" text NOT NULL,
	"provider" text,
	"external_id" text,
	"is_hidden" boolean NOT NULL,
	CONSTRAINT "measurements_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "measurements_weight_range" CHECK ("measurements"."weight_kg" between 25 and 300),
	CONSTRAINT "measurements_body_fat_range" CHECK ("measurements"."body_fat_pct" between 3 and 70),
	CONSTRAINT "measurements_waist_range" CHECK ("measurements"."waist_cm" between 20 and 250),
	CONSTRAINT "measurements_hips_range" CHECK ("measurements"."hips_cm" between 20 and 250),
	CONSTRAINT "measurements_chest_range" CHECK ("measurements"."chest_cm" between 20 and 250)
);
--> statement-breakpoint
CREATE TABLE "progress_photos" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"date" date NOT NULL,
	"pose" text NOT NULL,
	"storage_path" text NOT NULL,
	"shared_with_coach" boolean NOT NULL,
	CONSTRAINT "progress_photos_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"payload" "bytea",
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "personal_bests" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"exercise_id" text NOT NULL,
	"best1_rm_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	"load_kg" double precision NOT NULL,
	"workout_log_id" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "personal_bests_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "plan_assignments" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"plan_id" uuid NOT NULL,
	"title" text NOT NULL,
	"weeks" integer NOT NULL,
	"start_date" date NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "plan_assignments_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "plan_assignments_weeks_range" CHECK ("plan_assignments"."weeks" between 1 and 52)
);
--> statement-breakpoint
CREATE TABLE "scheduled_workouts" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"assignment_id" text NOT NULL,
	"date" date NOT NULL,
	"week" integer NOT NULL,
	"day" integer NOT NULL,
	"title" text NOT NULL,
	"note" text,
	"items" jsonb NOT NULL,
	"is_customized" boolean NOT NULL,
	CONSTRAINT "scheduled_workouts_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "workout_logs" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"workout_id" text,
	"title" text,
	"date" date NOT NULL,
	"started_at" timestamp(3) with time zone,
	"sets" jsonb NOT NULL,
	"rpe" integer,
	"duration_min" integer NOT NULL,
	"note" text,
	"has_reported_pain" boolean NOT NULL,
	"source" text NOT NULL,
	"provider" text,
	"external_id" text,
	"is_hidden" boolean NOT NULL,
	CONSTRAINT "workout_logs_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "workout_logs_rpe_range" CHECK ("workout_logs"."rpe" between 1 and 10)
);
--> statement-breakpoint
CREATE TABLE "workout_overrides" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"moved_to_date" date,
	"is_skipped" boolean NOT NULL,
	"started_at" timestamp(3) with time zone,
	CONSTRAINT "workout_overrides_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"date" date NOT NULL,
	"energy" integer NOT NULL,
	"sleep" integer NOT NULL,
	"stress" integer NOT NULL,
	"soreness" integer NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "check_ins_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "cycle_entries" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"date" date NOT NULL,
	"is_period_day" boolean NOT NULL,
	"symptoms" text[] NOT NULL,
	CONSTRAINT "cycle_entries_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "intakes" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"experience" text NOT NULL,
	"equipment" text[] NOT NULL,
	"available_weekdays" integer[] NOT NULL,
	"injuries" text NOT NULL,
	"life_stage" text,
	CONSTRAINT "intakes_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "pauses" (
	"member_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"start_date" date NOT NULL,
	"end_date" date,
	"reason" text NOT NULL,
	CONSTRAINT "pauses_member_id_id_pk" PRIMARY KEY("member_id","id"),
	CONSTRAINT "pauses_date_order" CHECK ("pauses"."end_date" >= "pauses"."start_date")
);
--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_metrics" ADD CONSTRAINT "daily_metrics_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_links" ADD CONSTRAINT "device_links_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_entries" ADD CONSTRAINT "meal_entries_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_entries" ADD CONSTRAINT "meal_entries_photo_fk" FOREIGN KEY ("member_id","photo_url") REFERENCES "public"."media_files"("owner_id","path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nutrition_targets" ADD CONSTRAINT "nutrition_targets_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_habit_fk" FOREIGN KEY ("member_id","habit_id") REFERENCES "public"."habits"("member_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_photos" ADD CONSTRAINT "progress_photos_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_photos" ADD CONSTRAINT "progress_photos_file_fk" FOREIGN KEY ("member_id","storage_path") REFERENCES "public"."media_files"("owner_id","path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_bests" ADD CONSTRAINT "personal_bests_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_bests" ADD CONSTRAINT "personal_bests_log_fk" FOREIGN KEY ("member_id","workout_log_id") REFERENCES "public"."workout_logs"("member_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_assignments" ADD CONSTRAINT "plan_assignments_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_workouts" ADD CONSTRAINT "scheduled_workouts_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_workouts" ADD CONSTRAINT "scheduled_workouts_assignment_fk" FOREIGN KEY ("member_id","assignment_id") REFERENCES "public"."plan_assignments"("member_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_workout_fk" FOREIGN KEY ("member_id","workout_id") REFERENCES "public"."scheduled_workouts"("member_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_overrides" ADD CONSTRAINT "workout_overrides_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_overrides" ADD CONSTRAINT "workout_overrides_workout_fk" FOREIGN KEY ("member_id","id") REFERENCES "public"."scheduled_workouts"("member_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cycle_entries" ADD CONSTRAINT "cycle_entries_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intakes" ADD CONSTRAINT "intakes_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pauses" ADD CONSTRAINT "pauses_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "link_codes_user_id_index" ON "link_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_coach_id_index" ON "users" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "daily_metrics_member_id_version_index" ON "daily_metrics" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "daily_metrics_member_id_date_index" ON "daily_metrics" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "device_links_member_id_version_index" ON "device_links" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "meal_entries_member_id_version_index" ON "meal_entries" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "meal_entries_member_id_date_index" ON "meal_entries" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "nutrition_targets_member_id_version_index" ON "nutrition_targets" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "habit_checks_member_id_version_index" ON "habit_checks" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "habit_checks_member_id_date_index" ON "habit_checks" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "habit_checks_member_id_habit_id_date_index" ON "habit_checks" USING btree ("member_id","habit_id","date");--> statement-breakpoint
CREATE INDEX "habits_member_id_version_index" ON "habits" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "badges_member_id_version_index" ON "badges" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "goals_member_id_version_index" ON "goals" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "measurements_member_id_version_index" ON "measurements" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "measurements_member_id_date_index" ON "measurements" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "progress_photos_member_id_version_index" ON "progress_photos" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "progress_photos_member_id_date_index" ON "progress_photos" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "personal_bests_member_id_version_index" ON "personal_bests" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "personal_bests_member_id_date_index" ON "personal_bests" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "plan_assignments_member_id_version_index" ON "plan_assignments" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "plan_assignments_plan_id_index" ON "plan_assignments" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "scheduled_workouts_member_id_version_index" ON "scheduled_workouts" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "scheduled_workouts_member_id_date_index" ON "scheduled_workouts" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "scheduled_workouts_member_id_assignment_id_index" ON "scheduled_workouts" USING btree ("member_id","assignment_id");--> statement-breakpoint
CREATE INDEX "workout_logs_member_id_version_index" ON "workout_logs" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "workout_logs_member_id_date_index" ON "workout_logs" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "workout_logs_member_id_workout_id_index" ON "workout_logs" USING btree ("member_id","workout_id");--> statement-breakpoint
CREATE INDEX "workout_overrides_member_id_version_index" ON "workout_overrides" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "workout_overrides_member_id_moved_to_date_index" ON "workout_overrides" USING btree ("member_id","moved_to_date");--> statement-breakpoint
CREATE INDEX "check_ins_member_id_version_index" ON "check_ins" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "check_ins_member_id_date_index" ON "check_ins" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "cycle_entries_member_id_version_index" ON "cycle_entries" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "cycle_entries_member_id_date_index" ON "cycle_entries" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "intakes_member_id_version_index" ON "intakes" USING btree ("member_id","version");--> statement-breakpoint
CREATE INDEX "pauses_member_id_version_index" ON "pauses" USING btree ("member_id","version");