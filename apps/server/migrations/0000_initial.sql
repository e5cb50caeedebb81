CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"loan_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"ref_id" uuid,
	"read" boolean NOT NULL,
	"once_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" text NOT NULL,
	"name" text NOT NULL,
	"mobile" text NOT NULL,
	"email" text,
	"type" text NOT NULL,
	"role" text DEFAULT 'borrower' NOT NULL,
	"on_book" boolean DEFAULT true NOT NULL,
	"time_zone" text DEFAULT 'Asia/Kolkata' NOT NULL,
	"remind_days" smallint[] DEFAULT '{1,3,7}' NOT NULL,
	"alert_on_activity" boolean DEFAULT true NOT NULL,
	"alert_on_tranche" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "customers_customer_id_unique" UNIQUE("customer_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"device_id" text,
	"platform" text,
	"push_token" text,
	"last_seen" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"challenge_hash" text,
	"code_hash" text,
	"sent_at" timestamp (3) with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"tries_day" date,
	"wrong_tries_that_day" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	CONSTRAINT "sign_ins_challenge_hash_unique" UNIQUE("challenge_hash")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "documents_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"loan_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"period_from" date,
	"period_to" date,
	"file_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"published" boolean NOT NULL,
	"generated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fx_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"rate" numeric NOT NULL,
	"as_of" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"loan_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"reference" text NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	"narration" text NOT NULL,
	"reverses" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "account_events_loan_id_position_pk" PRIMARY KEY("loan_id","position"),
	CONSTRAINT "amount_above_zero" CHECK ("account_events"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"loan_number" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"co_applicant_id" uuid,
	"product" text NOT NULL,
	"security" text NOT NULL,
	"collateral_note" text,
	"sanctioned_amount" bigint NOT NULL,
	"annual_rate" numeric NOT NULL,
	"tenure_months" smallint NOT NULL,
	"repayment_mode" text NOT NULL,
	"due_day" smallint NOT NULL,
	"moratorium_end" date,
	"partial_amount" bigint,
	"schedule_memory" json NOT NULL,
	"closed_on" date,
	"remind_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attachments_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tranche_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tranche_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tranche_events_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tranche_id" uuid NOT NULL,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"actor" uuid,
	"actor_role" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tranches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tranches_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"loan_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"amount" bigint,
	"purpose" text,
	"payee_type" text,
	"payee_name" text,
	"payee_account_ref" text,
	"fee_currency" text,
	"fee_foreign_amount" numeric,
	"fx_rate" numeric,
	"needed_by" date,
	"status" text NOT NULL,
	"remark" text,
	"utr" text,
	"disbursed_on" date,
	"dismissed_by" uuid[] DEFAULT '{}' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"customer_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_customer_id_key_pk" PRIMARY KEY("customer_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_events" ADD CONSTRAINT "account_events_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_co_applicant_id_customers_id_fk" FOREIGN KEY ("co_applicant_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_tranche_id_tranches_id_fk" FOREIGN KEY ("tranche_id") REFERENCES "public"."tranches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tranche_events" ADD CONSTRAINT "tranche_events_tranche_id_tranches_id_fk" FOREIGN KEY ("tranche_id") REFERENCES "public"."tranches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tranche_events" ADD CONSTRAINT "tranche_events_actor_customers_id_fk" FOREIGN KEY ("actor") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tranches" ADD CONSTRAINT "tranches_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tranches" ADD CONSTRAINT "tranches_author_id_customers_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_customer_id_serial_index" ON "alerts" USING btree ("customer_id","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_customer_id_once_key_index" ON "alerts" USING btree ("customer_id","once_key") WHERE "alerts"."once_key" is not null;--> statement-breakpoint
CREATE INDEX "customers_mobile_index" ON "customers" USING btree ("mobile");--> statement-breakpoint
CREATE INDEX "customers_email_index" ON "customers" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_customer_id_index" ON "sessions" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "documents_loan_id_serial_index" ON "documents" USING btree ("loan_id","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "loans_number_index" ON "loans" USING btree ((upper("loan_number") collate "C"));--> statement-breakpoint
CREATE INDEX "loans_customer_id_index" ON "loans" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "loans_co_applicant_id_index" ON "loans" USING btree ("co_applicant_id");--> statement-breakpoint
CREATE INDEX "loans_remind_at_index" ON "loans" USING btree ("remind_at");--> statement-breakpoint
CREATE INDEX "attachments_tranche_id_index" ON "attachments" USING btree ("tranche_id");--> statement-breakpoint
CREATE INDEX "tranche_events_tranche_id_index" ON "tranche_events" USING btree ("tranche_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tranches_loan_id_utr_index" ON "tranches" USING btree ("loan_id","utr");--> statement-breakpoint
CREATE INDEX "tranches_status_needed_by_serial_index" ON "tranches" USING btree ("status","needed_by","serial");--> statement-breakpoint
CREATE INDEX "tranches_open_queue_index" ON "tranches" USING btree ("needed_by","serial") WHERE "tranches"."status" in ('submitted', 'under_review', 'approved');--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");