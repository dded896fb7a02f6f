ALTER TABLE "food_terms" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "food_terms" CASCADE;--> statement-breakpoint
DROP INDEX "foods_search_vector_index";--> statement-breakpoint
ALTER TABLE "foods" DROP COLUMN "name_terms";--> statement-breakpoint
ALTER TABLE "foods" DROP COLUMN "head_term";--> statement-breakpoint
ALTER TABLE "foods" DROP COLUMN "search_vector";