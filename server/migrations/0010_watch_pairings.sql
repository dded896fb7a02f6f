CREATE TABLE "watch_pairings" (
	"device_code_hash" text PRIMARY KEY NOT NULL,
	"user_code" text NOT NULL,
	"device_name" text NOT NULL,
	"user_id" uuid,
	"approver_session_id" uuid,
	"last_polled_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "watch_pairings_userCode_unique" UNIQUE("user_code")
);
--> statement-breakpoint
ALTER TABLE "watch_pairings" ADD CONSTRAINT "watch_pairings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_pairings" ADD CONSTRAINT "watch_pairings_approver_session_id_sessions_id_fk" FOREIGN KEY ("approver_session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "watch_pairings_expires_at_index" ON "watch_pairings" USING btree ("expires_at");