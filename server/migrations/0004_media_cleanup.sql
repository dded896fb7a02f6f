ALTER TABLE "media_files" ADD COLUMN "unreferenced_since" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "purged_at" timestamp(3) with time zone;