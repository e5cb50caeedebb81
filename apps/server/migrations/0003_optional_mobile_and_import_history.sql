CREATE TABLE "imported_files" (
	"kind" text NOT NULL,
	"digest" text NOT NULL,
	"position" integer NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "imported_files_kind_digest_pk" PRIMARY KEY("kind","digest")
);
--> statement-breakpoint
CREATE TABLE "imported_rows" (
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"file_position" integer NOT NULL,
	"digest" text NOT NULL,
	CONSTRAINT "imported_rows_kind_key_pk" PRIMARY KEY("kind","key")
);
--> statement-breakpoint
ALTER TABLE "customers" ALTER COLUMN "mobile" DROP NOT NULL;