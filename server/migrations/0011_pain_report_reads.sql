CREATE TABLE "pain_report_reads" (
	"member_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"log_id" text NOT NULL,
	"log_updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "pain_report_reads_member_id_log_id_coach_id_pk" PRIMARY KEY("member_id","log_id","coach_id")
);
--> statement-breakpoint
ALTER TABLE "pain_report_reads" ADD CONSTRAINT "pain_report_reads_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pain_report_reads" ADD CONSTRAINT "pain_report_reads_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;