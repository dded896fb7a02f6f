CREATE TABLE "chat_messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text,
	"image_path" text,
	"workout_log_id" text,
	"sent_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_thread_id_sequence_pk" PRIMARY KEY("thread_id","sequence"),
	CONSTRAINT "chat_messages_client_id_unique" UNIQUE("thread_id","sender_id","client_id"),
	CONSTRAINT "chat_messages_has_content" CHECK (num_nonnulls("chat_messages"."text", "chat_messages"."image_path", "chat_messages"."workout_log_id") > 0)
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"unread_member" integer DEFAULT 0 NOT NULL,
	"unread_coach" integer DEFAULT 0 NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp(3) with time zone,
	"last_sender_id" uuid,
	"member_delivered_sequence" integer DEFAULT 0 NOT NULL,
	"member_read_sequence" integer DEFAULT 0 NOT NULL,
	"member_emailed_sequence" integer DEFAULT 0 NOT NULL,
	"coach_delivered_sequence" integer DEFAULT 0 NOT NULL,
	"coach_read_sequence" integer DEFAULT 0 NOT NULL,
	"coach_emailed_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "chat_threads_participants_unique" UNIQUE("member_id","coach_id")
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_image_fk" FOREIGN KEY ("sender_id","image_path") REFERENCES "public"."media_files"("owner_id","path") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_messages_image_path_index" ON "chat_messages" USING btree ("image_path") WHERE "chat_messages"."image_path" is not null;--> statement-breakpoint
CREATE INDEX "chat_threads_coach_id_index" ON "chat_threads" USING btree ("coach_id");