ALTER TABLE "posts" DROP CONSTRAINT "posts_sequence_unique";--> statement-breakpoint
CREATE INDEX "posts_sequence_index" ON "posts" USING hash ("sequence");