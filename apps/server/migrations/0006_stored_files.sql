CREATE TABLE "stored_files" (
	"key" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"size_bytes" integer NOT NULL,
	"stored_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
INSERT INTO "stored_files" ("key", "size_bytes", "stored_at")
SELECT "file_key", "size_bytes", "uploaded_at" FROM "attachments"
UNION ALL SELECT "file_key", "size_bytes", "generated_at" FROM "documents"
ON CONFLICT DO NOTHING;
--> statement-breakpoint
CREATE INDEX "stored_files_uploader_id_stored_at_index" ON "stored_files" USING btree ("uploader_id","stored_at");--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_key_stored_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."stored_files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_file_key_stored_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."stored_files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_file_key_index" ON "documents" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "attachments_file_key_index" ON "attachments" USING btree ("file_key");