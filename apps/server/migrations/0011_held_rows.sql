CREATE TABLE "held_rows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"loan_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "held_rows" ADD CONSTRAINT "held_rows_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "held_rows_loan_id_index" ON "held_rows" USING btree ("loan_id");