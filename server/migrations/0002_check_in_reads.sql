CREATE TABLE "check_in_reads" (
	"member_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"check_in_updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "check_in_reads_member_id_coach_id_pk" PRIMARY KEY("member_id","coach_id")
);
--> statement-breakpoint
ALTER TABLE "check_in_reads" ADD CONSTRAINT "check_in_reads_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_in_reads" ADD CONSTRAINT "check_in_reads_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;