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
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text,
	"public_key" text NOT NULL,
	"credential_id" text NOT NULL,
	"counter" bigint NOT NULL,
	"device_type" text NOT NULL,
	"backed_up" boolean NOT NULL,
	"transports" text,
	"aaguid" text,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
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
	"meal_code" text,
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
	"input_key" text NOT NULL,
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
CREATE TABLE "challenge_entries" (
	"id" uuid NOT NULL,
	"challenge_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"value" double precision NOT NULL,
	"camera_verified" boolean NOT NULL,
	"shared" boolean NOT NULL,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "challenge_entries_challenge_id_user_id_id_pk" PRIMARY KEY("challenge_id","user_id","id")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"test_code" text NOT NULL,
	"variant" text,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "duels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"test_code" text NOT NULL,
	"variant" text,
	"status" text NOT NULL,
	"challenger_id" uuid,
	"opponent_id" uuid,
	"challenger_result" jsonb,
	"opponent_result" jsonb,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friend_codes" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "friend_codes_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "friend_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	CONSTRAINT "friendships_user_id_friend_id_pk" PRIMARY KEY("user_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"invite_code" text NOT NULL,
	CONSTRAINT "groups_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "result_shares" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"result_id" uuid NOT NULL,
	CONSTRAINT "result_shares_group_id_user_id_result_id_pk" PRIMARY KEY("group_id","user_id","result_id")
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
	"override" jsonb,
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
	"idle_min" integer NOT NULL,
	"known_codes" text[],
	CONSTRAINT "training_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "assessment_results" ADD CONSTRAINT "assessment_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_accounts" ADD CONSTRAINT "auth_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "body_scans" ADD CONSTRAINT "body_scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_logs" ADD CONSTRAINT "food_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nutrition_plans" ADD CONSTRAINT "nutrition_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_member_fk" FOREIGN KEY ("group_id","user_id") REFERENCES "public"."group_members"("group_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_challenger_id_users_id_fk" FOREIGN KEY ("challenger_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_opponent_id_users_id_fk" FOREIGN KEY ("opponent_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_codes" ADD CONSTRAINT "friend_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_shares" ADD CONSTRAINT "result_shares_member_fk" FOREIGN KEY ("group_id","user_id") REFERENCES "public"."group_members"("group_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_shares" ADD CONSTRAINT "result_shares_result_fk" FOREIGN KEY ("user_id","result_id") REFERENCES "public"."assessment_results"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calibrations" ADD CONSTRAINT "calibrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_settings" ADD CONSTRAINT "exercise_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_sessions" ADD CONSTRAINT "training_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assessment_results_version_index" ON "assessment_results" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "body_scans_version_index" ON "body_scans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "food_logs_version_index" ON "food_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "nutrition_plans_version_index" ON "nutrition_plans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "plans_version_index" ON "plans" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "challenge_entries_member_index" ON "challenge_entries" USING btree ("user_id","group_id");--> statement-breakpoint
CREATE INDEX "challenges_group_index" ON "challenges" USING btree ("group_id","end_at");--> statement-breakpoint
CREATE INDEX "duels_challenger_index" ON "duels" USING btree ("challenger_id");--> statement-breakpoint
CREATE INDEX "duels_opponent_index" ON "duels" USING btree ("opponent_id");--> statement-breakpoint
CREATE INDEX "duels_expiry_index" ON "duels" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "friendships_friend_index" ON "friendships" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "group_members_user_index" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "groups_owner_index" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "result_shares_result_index" ON "result_shares" USING btree ("user_id","result_id");--> statement-breakpoint
CREATE INDEX "tombstones_version_index" ON "tombstones" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "calibrations_version_index" ON "calibrations" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "exercise_settings_version_index" ON "exercise_settings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "set_logs_version_index" ON "set_logs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "set_logs_session_index" ON "set_logs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "training_sessions_version_index" ON "training_sessions" USING btree ("user_id","version");