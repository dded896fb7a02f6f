ALTER TABLE "scheduled_workouts" ALTER COLUMN "items" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "workout_logs" ALTER COLUMN "sets" SET DATA TYPE json;