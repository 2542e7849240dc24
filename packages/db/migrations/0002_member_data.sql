CREATE TABLE "check_ups" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	CONSTRAINT "check_ups_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_hash" text NOT NULL,
	"requester_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"requester_failure_count" integer DEFAULT 0 NOT NULL,
	"other_failure_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "body_weights" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" date NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"weight_kg" double precision,
	CONSTRAINT "body_weights_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "diary_days" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" date NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"is_fully_logged" boolean NOT NULL,
	CONSTRAINT "diary_days_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "meal_swaps" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"meal_code" text NOT NULL,
	"recipe_code" text NOT NULL,
	CONSTRAINT "meal_swaps_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "saved_foods" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "saved_foods_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shopping_ticks" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"week_start" date NOT NULL,
	"ingredient_code" text NOT NULL,
	"bought_grams" double precision NOT NULL,
	CONSTRAINT "shopping_ticks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "target_check_ins" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" date NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"correction_kcal" integer NOT NULL,
	CONSTRAINT "target_check_ins_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "week_menus" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" date NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"week_start" date NOT NULL,
	"is_automatic" boolean NOT NULL,
	"diet_pref" text NOT NULL,
	"daily_snack_count" integer NOT NULL,
	"recipe_codes" jsonb NOT NULL,
	CONSTRAINT "week_menus_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "own_exercises" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"muscles" text[] NOT NULL,
	"equipment" text NOT NULL,
	"kind" text NOT NULL,
	"is_archived" boolean NOT NULL,
	CONSTRAINT "own_exercises_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "routines" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"exercises" jsonb NOT NULL,
	"weekdays" text[] NOT NULL,
	CONSTRAINT "routines_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workout_edits" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"exercises" jsonb NOT NULL,
	"removed_codes" text[] NOT NULL,
	CONSTRAINT "workout_edits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	"duration_min" integer NOT NULL,
	CONSTRAINT "activities_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "blocked_users" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocked_users_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "group_notices" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"trainer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"subject_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "group_notices_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "group_removals" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"removed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "group_removals_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "sync_commits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workout_imports" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"source" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"workout_count" integer NOT NULL,
	"own_exercise_codes" text[] NOT NULL,
	"is_complete" boolean NOT NULL,
	CONSTRAINT "workout_imports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "assessment_results" ADD COLUMN "is_from_scan" boolean;--> statement-breakpoint
ALTER TABLE "assessment_results" ADD COLUMN "is_pregnant" boolean;--> statement-breakpoint
ALTER TABLE "food_logs" ADD COLUMN "amount" jsonb;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "block" jsonb;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "focus_work" jsonb;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "changes" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "weighs_in_stones" boolean;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "training_experience" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "inventory" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "home_inventory" jsonb;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "disliked_exercises" text[];--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "disliked_foods" text[];--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "due_date" date;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "childbirth_date" date;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "injured_areas" text[];--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "has_warning_symptom" boolean;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "has_medical_clearance" boolean;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "has_recent_fall" boolean;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "is_coach_listening" boolean;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "is_coach_muted" boolean;--> statement-breakpoint
ALTER TABLE "duels" ADD COLUMN "cancelled_by" text;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD COLUMN "commit_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD COLUMN "measured_bytes" bigint;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD COLUMN "written_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tombstones" ADD COLUMN "known_child_count" integer;--> statement-breakpoint
ALTER TABLE "exercise_settings" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "set_logs" ADD COLUMN "assistance_kg" double precision;--> statement-breakpoint
ALTER TABLE "set_logs" ADD COLUMN "distance_m" double precision;--> statement-breakpoint
ALTER TABLE "training_sessions" ADD COLUMN "routine_id" uuid;--> statement-breakpoint
ALTER TABLE "training_sessions" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "check_ups" ADD CONSTRAINT "check_ups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "body_weights" ADD CONSTRAINT "body_weights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_days" ADD CONSTRAINT "diary_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_swaps" ADD CONSTRAINT "meal_swaps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_foods" ADD CONSTRAINT "saved_foods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_ticks" ADD CONSTRAINT "shopping_ticks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "target_check_ins" ADD CONSTRAINT "target_check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "week_menus" ADD CONSTRAINT "week_menus_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_exercises" ADD CONSTRAINT "own_exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_edits" ADD CONSTRAINT "workout_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_users" ADD CONSTRAINT "blocked_users_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_users" ADD CONSTRAINT "blocked_users_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_notices" ADD CONSTRAINT "group_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_notices" ADD CONSTRAINT "group_notices_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_commits" ADD CONSTRAINT "sync_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_imports" ADD CONSTRAINT "workout_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "check_ups_version_index" ON "check_ups" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "mailed_codes_recipient_index" ON "mailed_codes" USING btree ("recipient_hash");--> statement-breakpoint
CREATE INDEX "body_weights_version_index" ON "body_weights" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "diary_days_version_index" ON "diary_days" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "meal_swaps_version_index" ON "meal_swaps" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "saved_foods_version_index" ON "saved_foods" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "shopping_ticks_version_index" ON "shopping_ticks" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "target_check_ins_version_index" ON "target_check_ins" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "week_menus_version_index" ON "week_menus" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "own_exercises_version_index" ON "own_exercises" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "routines_version_index" ON "routines" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "workout_edits_version_index" ON "workout_edits" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "activities_version_index" ON "activities" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "blocked_users_blocked_index" ON "blocked_users" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "group_notices_trainer_index" ON "group_notices" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "group_removals_user_index" ON "group_removals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sync_commits_version_index" ON "sync_commits" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "workout_imports_version_index" ON "workout_imports" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "assessment_results_time_index" ON "assessment_results" USING btree ("taken_at");--> statement-breakpoint
CREATE INDEX "profiles_name_index" ON "profiles" USING btree (lower(regexp_replace(normalize("display_name", NFD), '[\u0300-\u036f]', '', 'g')),"user_id");