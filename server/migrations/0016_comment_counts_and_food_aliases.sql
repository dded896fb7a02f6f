CREATE TABLE "food_catalog" (
	"version" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "comment_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "foods" ADD COLUMN "aliases" text;--> statement-breakpoint
UPDATE "foods" SET "aliases" = array_to_string(tsvector_to_array("search_vector"), ' ');--> statement-breakpoint
ALTER TABLE "foods" ALTER COLUMN "aliases" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "users_deleted_index" ON "users" USING btree ("id") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "comments_visible_index" ON "comments" USING btree ("post_id","author_id") WHERE "comments"."status" <> 'hidden';--> statement-breakpoint
CREATE INDEX "meal_entries_member_id_photo_url_index" ON "meal_entries" USING btree ("member_id","photo_url") WHERE "meal_entries"."photo_url" is not null;--> statement-breakpoint
UPDATE "posts" SET "comment_count" = (
	SELECT count(*) FROM "comments" WHERE "post_id" = "posts"."id" AND "comments"."status" <> 'hidden'
);--> statement-breakpoint
CREATE FUNCTION "update_comment_count"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF TG_OP <> 'INSERT' AND OLD."status" <> 'hidden' THEN
		UPDATE "posts" SET "comment_count" = "comment_count" - 1 WHERE "id" = OLD."post_id";
	END IF;
	IF TG_OP <> 'DELETE' AND NEW."status" <> 'hidden' THEN
		UPDATE "posts" SET "comment_count" = "comment_count" + 1 WHERE "id" = NEW."post_id";
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "update_comment_count" AFTER INSERT OR DELETE OR UPDATE OF "status", "post_id" ON "comments"
	FOR EACH ROW EXECUTE FUNCTION "update_comment_count"();
