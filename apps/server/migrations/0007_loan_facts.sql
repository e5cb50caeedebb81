CREATE TABLE "given_schedules" (
	"loan_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"rows" json NOT NULL,
	"legacy" json,
	CONSTRAINT "given_schedules_loan_id_position_pk" PRIMARY KEY("loan_id","position")
);
--> statement-breakpoint
CREATE TABLE "loan_changes" (
	"loan_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"effective_from" date,
	"noticed_on" date,
	"annual_rate" text,
	"tenure_months" smallint,
	"repayment_mode" text,
	"due_day" smallint,
	"moratorium_end" date,
	"partial_amount" bigint,
	"day_count" text,
	"first_due_date" date,
	"emi" bigint,
	"held_due_date" date,
	CONSTRAINT "loan_changes_loan_id_position_pk" PRIMARY KEY("loan_id","position")
);
--> statement-breakpoint
CREATE TABLE "payment_feed" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"counted_to" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "lowers" text;--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "source" text DEFAULT 'import' NOT NULL;--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "recorded_by" uuid;--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "replaces" integer;--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "cancels" integer;--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "counts_from" date;--> statement-breakpoint
ALTER TABLE "account_events" ADD COLUMN "legacy" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "account_events" ALTER COLUMN "legacy" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "draw_until" date;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "draw_hold" text;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "day_count" text DEFAULT 'monthly' NOT NULL;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "first_due_date" date;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "filed_terms" json;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "lender_balances" json;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "closing_reported" json;--> statement-breakpoint
ALTER TABLE "loans" ADD COLUMN "payments_counted_to" date;--> statement-breakpoint
ALTER TABLE "given_schedules" ADD CONSTRAINT "given_schedules_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_changes" ADD CONSTRAINT "loan_changes_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- What release 0.1 kept in loans.schedule_memory becomes facts. First, the rows that it had fixed, as they are.
INSERT INTO "given_schedules" ("loan_id", "position", "at", "rows", "legacy")
SELECT "id", 0, "updated_at", "schedule_memory" -> 'rows',
  json_build_object('prepayment_seqs', "schedule_memory" -> 'prepayments', 'unprinted', "schedule_memory" -> 'unprinted')
FROM "loans" WHERE json_array_length("schedule_memory" -> 'rows') > 0;--> statement-breakpoint
-- The date that a row kept through a change of due day.
INSERT INTO "loan_changes" ("loan_id", "position", "at", "noticed_on", "held_due_date")
SELECT "id", 0, "updated_at", ("updated_at" AT TIME ZONE 'Asia/Kolkata')::date, ("schedule_memory" ->> 'held_due_date')::date
FROM "loans" WHERE "schedule_memory" ->> 'held_due_date' > coalesce("schedule_memory" -> 'rows' -> -1 ->> 1, '');--> statement-breakpoint
-- Payouts that were recorded after their date pay their days on a later row.
UPDATE "account_events" SET "counts_from" = (late ->> 1)::date
FROM "loans", json_array_elements("loans"."schedule_memory" -> 'recorded_late') AS late
WHERE "account_events"."loan_id" = "loans"."id" AND "account_events"."reference" = late ->> 0;--> statement-breakpoint
-- A reference was unique then and need not be now, so each cancellation is tied to the event that it meant.
UPDATE "account_events" AS cancelling SET "cancels" = target."position"
FROM "account_events" AS target
WHERE cancelling."reverses" IS NOT NULL AND target."loan_id" = cancelling."loan_id"
  AND upper(target."reference") = upper(cancelling."reverses");--> statement-breakpoint
-- Who recorded an event was not kept. A made-up reference, or a request's UTR, marks it as a staff entry.
UPDATE "account_events" SET "source" = 'staff' WHERE "reference" ~ '^POST-[0-9A-F]{12}$';--> statement-breakpoint
UPDATE "account_events" SET "source" = 'staff' FROM "tranches"
WHERE "tranches"."loan_id" = "account_events"."loan_id" AND "tranches"."utr" = "account_events"."reference";
