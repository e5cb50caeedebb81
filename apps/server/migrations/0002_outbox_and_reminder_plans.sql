CREATE TABLE "outbox" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"loan_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"urgent" boolean NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "preference_changes" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "preference_changes_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" DROP CONSTRAINT "alerts_loan_id_loans_id_fk";
--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "remind_planned_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "outbox_channel_urgent_send_at_index" ON "outbox" USING btree ("channel","urgent","send_at");--> statement-breakpoint
CREATE INDEX "outbox_customer_id_index" ON "outbox" USING btree ("customer_id") WHERE "outbox"."urgent";--> statement-breakpoint
CREATE INDEX "loans_remind_planned_at_index" ON "loans" USING btree ("remind_planned_at");--> statement-breakpoint
-- A clock that was once ahead may have put reminders off for as long.
UPDATE "loans" SET "remind_at" = now() WHERE "remind_at" > now() + interval '45 days';
