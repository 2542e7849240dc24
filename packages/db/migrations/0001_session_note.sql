ALTER TABLE "training_sessions" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "training_sessions" DROP COLUMN "known_codes";--> statement-breakpoint
UPDATE "training_sessions" SET "exercises" = (
	SELECT coalesce(jsonb_agg(exercise - 'isPerformed' - 'previousBestScore' ORDER BY item_index), '[]')
	FROM jsonb_array_elements("exercises") WITH ORDINALITY AS items(exercise, item_index)
);
