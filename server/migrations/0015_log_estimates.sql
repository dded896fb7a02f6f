CREATE TABLE "log_estimates" (
	"member_id" uuid NOT NULL,
	"log_id" text NOT NULL,
	"exercise_id" text NOT NULL,
	"estimate_kg" double precision NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "log_estimates_member_id_log_id_exercise_id_pk" PRIMARY KEY("member_id","log_id","exercise_id")
);
--> statement-breakpoint
ALTER TABLE "log_estimates" ADD CONSTRAINT "log_estimates_log_fk" FOREIGN KEY ("member_id","log_id") REFERENCES "public"."workout_logs"("member_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "log_estimates_rank_index" ON "log_estimates" USING btree ("member_id","exercise_id","estimate_kg" DESC NULLS FIRST,"date");--> statement-breakpoint
INSERT INTO "log_estimates" ("member_id", "log_id", "exercise_id", "estimate_kg", "date")
SELECT "member_id", "id", "exerciseId", max(floor("loadKg" * (1 + "reps" / 30) * 1000 + 0.5) / 1000), "date"
FROM "workout_logs", jsonb_to_recordset("sets") AS "set" ("exerciseId" text, "reps" double precision, "loadKg" double precision)
WHERE "deleted_at" IS NULL AND "source" <> 'import' AND "reps" >= 1 AND "loadKg" > 0
GROUP BY "member_id", "id", "exerciseId";
