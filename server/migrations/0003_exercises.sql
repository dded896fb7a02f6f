CREATE TABLE "exercises" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"muscle_group" text NOT NULL,
	"equipment" text NOT NULL,
	"tracking_type" text DEFAULT 'reps' NOT NULL,
	"is_per_side" boolean DEFAULT false NOT NULL,
	"cues" text[] NOT NULL,
	"video_url" text NOT NULL,
	"thumb_url" text NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL
);
