CREATE TABLE "provider_authorizations" (
	"member_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"state_hash" text NOT NULL,
	"encrypted_secret" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "provider_authorizations_member_id_provider_pk" PRIMARY KEY("member_id","provider")
);
--> statement-breakpoint
CREATE TABLE "provider_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"encrypted_tokens" text NOT NULL,
	"last_read_at" timestamp(3) with time zone,
	"locked_until" timestamp(3) with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "provider_grants_member_provider" UNIQUE("member_id","provider")
);
--> statement-breakpoint
ALTER TABLE "device_links" ADD COLUMN "skipped_types" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "device_links" ADD COLUMN "has_sync_failed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_authorizations" ADD CONSTRAINT "provider_authorizations_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_grants" ADD CONSTRAINT "provider_grants_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;