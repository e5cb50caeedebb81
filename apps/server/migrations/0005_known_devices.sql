CREATE TABLE "sign_in_codes" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"counter" text NOT NULL,
	"asked_by" text,
	"sent_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "sign_ins" DROP CONSTRAINT "sign_ins_challenge_hash_unique";--> statement-breakpoint
ALTER TABLE "sign_ins" DROP CONSTRAINT "sign_ins_pkey";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "signed_in_from" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "signed_out" text;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "counter" text DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_codes_customer_id_index" ON "sign_in_codes" USING btree ("customer_id");--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_customer_id_counter_pk" PRIMARY KEY("customer_id","counter");--> statement-breakpoint
INSERT INTO "sign_in_codes" ("challenge_hash", "code_hash", "customer_id", "counter", "sent_at")
SELECT "challenge_hash", "code_hash", "customer_id", "counter", "sent_at" FROM "sign_ins"
WHERE "challenge_hash" IS NOT NULL AND "code_hash" IS NOT NULL AND "sent_at" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_ins" DROP COLUMN "challenge_hash";--> statement-breakpoint
ALTER TABLE "sign_ins" DROP COLUMN "code_hash";--> statement-breakpoint
ALTER TABLE "sign_ins" DROP COLUMN "sent_at";
