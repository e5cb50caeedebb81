CREATE SEQUENCE "public"."request_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "kind" text DEFAULT 'document' NOT NULL;--> statement-breakpoint
ALTER TABLE "tranche_events" ADD COLUMN "sent" jsonb;--> statement-breakpoint
ALTER TABLE "tranches" ADD COLUMN "number" text;--> statement-breakpoint
ALTER TABLE "tranches" ADD COLUMN "payee_bank_code" text;--> statement-breakpoint
ALTER TABLE "tranches" ADD COLUMN "payee_reference" text;--> statement-breakpoint
ALTER TABLE "tranches" ADD CONSTRAINT "tranches_number_unique" UNIQUE("number");--> statement-breakpoint
-- Requests that were already submitted are numbered in the order in which they were started.
UPDATE "tranches" SET "number" = 'TR-' || (1000 + numbered.place)
FROM (SELECT "id", row_number() OVER (ORDER BY "serial") AS place FROM "tranches" WHERE "status" <> 'draft') numbered
WHERE "tranches"."id" = numbered."id";--> statement-breakpoint
SELECT setval('request_numbers', 1001 + count("number"), false) FROM "tranches";--> statement-breakpoint
-- A request still holds what its last submit sent, unless it was edited after being returned.
UPDATE "tranche_events" submit SET "sent" = jsonb_build_object(
  'amount', t."amount", 'purpose', t."purpose", 'payee_type', t."payee_type", 'payee_name', t."payee_name",
  'payee_account_ref', t."payee_account_ref", 'payee_bank_code', NULL, 'payee_reference', NULL,
  'fee_currency', t."fee_currency", 'fee_foreign_amount', t."fee_foreign_amount"::text, 'needed_by', t."needed_by",
  'files', (
    SELECT coalesce(jsonb_agg(jsonb_build_object('id', a."id", 'file_name', a."file_name") ORDER BY a."serial"), '[]')
    FROM "attachments" a WHERE a."tranche_id" = t."id" AND a."uploaded_at" <= submit."at"))
FROM "tranches" t, (
  SELECT "tranche_id", max("serial") FILTER (WHERE "to_status" = 'submitted') AS last_submit, max("at") AS last_move
  FROM "tranche_events" GROUP BY "tranche_id") moves
WHERE t."id" = moves."tranche_id" AND submit."serial" = moves.last_submit
  AND (t."status" <> 'returned' OR t."updated_at" <= moves.last_move);
