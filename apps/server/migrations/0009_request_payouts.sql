DROP INDEX "tranches_loan_id_utr_index";--> statement-breakpoint
ALTER TABLE "tranches" ADD COLUMN "payout_entry" integer;--> statement-breakpoint
CREATE UNIQUE INDEX "tranches_loan_id_payout_entry_index" ON "tranches" USING btree ("loan_id","payout_entry");--> statement-breakpoint
-- A request's UTR was always the exact reference of its payout, which holds the same date and amount.
UPDATE "tranches" SET "payout_entry" = payout."position" FROM "account_events" payout
WHERE payout."loan_id" = "tranches"."loan_id" AND payout."kind" = 'disbursement' AND payout."reference" = "tranches"."utr";
