CREATE TABLE "assessment_results" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"domain" text NOT NULL,
	"test_code" text NOT NULL,
	"variant" text,
	"measurements" jsonb NOT NULL,
	"raw_value" double precision NOT NULL,
	"unit" text NOT NULL,
	"camera_verified" boolean NOT NULL,
	"score" integer,
	"unscored_reason" text,
	"age" integer NOT NULL,
	"sex" text NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"taken_on" date NOT NULL,
	CONSTRAINT "assessment_results_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "auth_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"password" text
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "auth_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	"birth_date" date NOT NULL,
	"deleted_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "body_scans" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"waist_cm" double precision NOT NULL,
	"hip_cm" double precision NOT NULL,
	"chest_cm" double precision NOT NULL,
	"est_body_fat_pct" double precision NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "body_scans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "food_logs" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"name" text NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"off_plan" boolean NOT NULL,
	CONSTRAINT "food_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "nutrition_plans" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" date NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"is_automatic" boolean NOT NULL,
	"kcal_target" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"meals" jsonb NOT NULL,
	CONSTRAINT "nutrition_plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" date NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"week_start" date NOT NULL,
	"days" jsonb NOT NULL,
	"source" text NOT NULL,
	"is_automatic" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"display_name" text NOT NULL,
	"sex" text NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	"units" text NOT NULL,
	"goal_path" text NOT NULL,
	"equipment" text[] NOT NULL,
	"home_equipment" text[] NOT NULL,
	"training_weekdays" text[] NOT NULL,
	"session_min" integer NOT NULL,
	"diet_pref" text NOT NULL,
	"allergies" text[] NOT NULL,
	"screening_flags" text[] NOT NULL,
	"pregnancy_trimester" integer NOT NULL,
	"medications" jsonb NOT NULL,
	"ai_help_consent" boolean,
	"coach_voice_id" text,
	"role" text NOT NULL,
	"shares_results_by_default" boolean NOT NULL,
	"shares_entries_by_default" boolean NOT NULL,
	"has_rest_reminders" boolean NOT NULL,
	"has_duel_reminders" boolean NOT NULL,
	CONSTRAINT "profiles_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_counters_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"collection" text NOT NULL,
	"month" text,
	CONSTRAINT "tombstones_user_id_id_collection_pk" PRIMARY KEY("user_id","id","collection")
);
--> statement-breakpoint
CREATE TABLE "calibrations" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"exercise_code" text NOT NULL,
	"weight_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "calibrations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "exercise_settings" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"step_kg" double precision,
	"max_load_kg" double precision,
	CONSTRAINT "exercise_settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "set_logs" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"date" date NOT NULL,
	"exercise_code" text NOT NULL,
	"set_no" integer NOT NULL,
	"kind" text NOT NULL,
	"reps" integer NOT NULL,
	"kg" double precision NOT NULL,
	"rpe" integer,
	"logged_via" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "set_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "training_sessions" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"plan_id" date NOT NULL,
	"planned_date" date,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"intensity" text NOT NULL,
	"adjustments" text[] NOT NULL,
	"exercises" jsonb NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"finished_at" timestamp(3) with time zone,
	CONSTRAINT "training_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "assessment_results" ADD CONSTRAINT "assessment_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_accounts" ADD CONSTRAINT "auth_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "body_scans" ADD CONSTRAINT "body_scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_logs" ADD CONSTRAINT "food_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nutrition_plans" ADD CONSTRAINT "nutrition_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calibrations" ADD CONSTRAINT "calibrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_settings" ADD CONSTRAINT "exercise_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_sessions" ADD CONSTRAINT "training_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assessment_results_version_index" ON "assessment_results" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "body_scans_version_index" ON "body_scans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "food_logs_version_index" ON "food_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "nutrition_plans_version_index" ON "nutrition_plans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "plans_version_index" ON "plans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tombstones_version_index" ON "tombstones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "calibrations_version_index" ON "calibrations" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "exercise_settings_version_index" ON "exercise_settings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "set_logs_version_index" ON "set_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "set_logs_session_index" ON "set_logs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "training_sessions_version_index" ON "training_sessions" USING btree ("user_id","version");