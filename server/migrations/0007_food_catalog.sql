CREATE TABLE "food_terms" (
	"term" text NOT NULL,
	"is_everyday" boolean NOT NULL,
	"deletion_variants" text[] NOT NULL,
	CONSTRAINT "food_terms_pk" PRIMARY KEY("is_everyday","term")
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"per_100_g" jsonb NOT NULL,
	"portions" jsonb NOT NULL,
	"is_everyday" boolean NOT NULL,
	"sort_order" integer NOT NULL,
	"name_terms" text[] NOT NULL,
	"head_term" text NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE INDEX "food_terms_prefix_index" ON "food_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "food_terms_trigram_index" ON "food_terms" USING gin ("term" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "food_terms_variant_index" ON "food_terms" USING gin ("deletion_variants") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "foods_search_vector_index" ON "foods" USING gin ("search_vector") WITH (fastupdate=off);