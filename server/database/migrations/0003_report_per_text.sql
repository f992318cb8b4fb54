DROP INDEX "reports_open_index";--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("post_id","reporter_id") WHERE state = 'open';