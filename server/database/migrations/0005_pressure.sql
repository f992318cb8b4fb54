CREATE TABLE "pressure_readings" (
	"station_id" text NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"pascals" integer NOT NULL,
	"is_temporary" boolean NOT NULL,
	CONSTRAINT "pressure_readings_station_id_observed_at_pk" PRIMARY KEY("station_id","observed_at")
);
--> statement-breakpoint
CREATE TABLE "pressure_stations" (
	"id" text PRIMARY KEY NOT NULL,
	"latitude" double precision NOT NULL,
	"longitude" double precision NOT NULL,
	"last_observed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pressure_readings" ADD CONSTRAINT "pressure_readings_station_id_pressure_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."pressure_stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pressure_readings_expiry_index" ON "pressure_readings" USING btree ("is_temporary","observed_at");--> statement-breakpoint
CREATE INDEX "pressure_stations_latitude_index" ON "pressure_stations" USING btree ("latitude");