ALTER TABLE "training_sessions" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "training_sessions" DROP COLUMN "known_codes";