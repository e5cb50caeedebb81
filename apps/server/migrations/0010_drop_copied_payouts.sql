ALTER TABLE "tranches" DROP COLUMN "utr";--> statement-breakpoint
ALTER TABLE "tranches" DROP COLUMN "disbursed_on";