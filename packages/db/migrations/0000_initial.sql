CREATE TYPE "public"."attempt_kind" AS ENUM('practice', 'practiceTest', 'quickCheck', 'chapterTest', 'mock');--> statement-breakpoint
CREATE TYPE "public"."attempt_status" AS ENUM('inProgress', 'submitted', 'grading', 'graded');--> statement-breakpoint
CREATE TYPE "public"."board" AS ENUM('CBSE', 'ICSE', 'MSBSHSE');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('queued', 'ringing', 'active', 'ended', 'missed');--> statement-breakpoint
CREATE TYPE "public"."class_level" AS ENUM('KG', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12');--> statement-breakpoint
CREATE TYPE "public"."doubt_status" AS ENUM('open', 'claimed', 'answered', 'closed');--> statement-breakpoint
CREATE TYPE "public"."mistake_reason" AS ENUM('wrongAnswer', 'unclear', 'brokenMedia', 'other');--> statement-breakpoint
CREATE TYPE "public"."node_kind" AS ENUM('subject', 'chapter', 'topic', 'subtopic');--> statement-breakpoint
CREATE TYPE "public"."note_kind" AS ENUM('revision', 'tip', 'formula');--> statement-breakpoint
CREATE TYPE "public"."question_type" AS ENUM('mcq', 'numeric', 'subjective');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('student', 'parent', 'teacher', 'editor');--> statement-breakpoint
CREATE TYPE "public"."study_block" AS ENUM('video', 'test', 'read');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('active', 'grace', 'expired');--> statement-breakpoint
CREATE TABLE "student_profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"avatar" text NOT NULL,
	"board" "board" NOT NULL,
	"class_level" "class_level" NOT NULL,
	"exam_date" date,
	"excluded_subjects" text[] DEFAULT '{}' NOT NULL,
	"plan_video_min" integer DEFAULT 20 NOT NULL,
	"plan_test_min" integer DEFAULT 10 NOT NULL,
	"plan_read_min" integer DEFAULT 30 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"status" "subscription_status" NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role",
	"subject_keys" text[] DEFAULT '{}' NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempt_answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"response" text,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"flagged" boolean DEFAULT false NOT NULL,
	"saved_at" timestamp(3) with time zone,
	"hinted" boolean DEFAULT false NOT NULL,
	"correct" boolean,
	"marks_awarded" double precision,
	"credit" double precision,
	"time_spent_sec" integer NOT NULL,
	"grader_id" uuid,
	"comment" text,
	"answered_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"kind" "attempt_kind" NOT NULL,
	"ref_id" uuid,
	"started_at" timestamp(3) with time zone NOT NULL,
	"submitted_at" timestamp(3) with time zone,
	"status" "attempt_status" NOT NULL,
	"score" double precision,
	"max_score" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editor_changes" (
	"record_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"source" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"node_id" uuid NOT NULL,
	"title" text NOT NULL,
	"order" integer NOT NULL,
	"video_asset_id" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"published" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"node_id" uuid NOT NULL,
	"kind" "note_kind" NOT NULL,
	"order" integer NOT NULL,
	"body_rich" text NOT NULL,
	"published" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"node_id" uuid NOT NULL,
	"difficulty" integer NOT NULL,
	"template" jsonb NOT NULL,
	"published" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"node_id" uuid NOT NULL,
	"topic_id" uuid NOT NULL,
	"type" "question_type" NOT NULL,
	"stem" text NOT NULL,
	"options" text[] DEFAULT '{}' NOT NULL,
	"answer_key" text,
	"form" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"hint" text DEFAULT '' NOT NULL,
	"solution" text NOT NULL,
	"slips" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"scheme" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"spoken" jsonb,
	"scene" jsonb,
	"difficulty" integer NOT NULL,
	"marks" double precision NOT NULL,
	"source_year" integer,
	"seed" integer,
	"exam_only" boolean DEFAULT false NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	"finished" jsonb
);
--> statement-breakpoint
CREATE TABLE "syllabus_nodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"board" "board" NOT NULL,
	"class_level" "class_level" NOT NULL,
	"parent_id" uuid,
	"kind" "node_kind" NOT NULL,
	"title" text NOT NULL,
	"order" integer NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"subject_key" text,
	"textbook" text,
	"provisional" boolean DEFAULT false NOT NULL,
	"weight" double precision,
	"needs" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "video_assets" (
	"id" text PRIMARY KEY NOT NULL,
	"script" json,
	"timeline" jsonb
);
--> statement-breakpoint
CREATE TABLE "call_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"doubt_id" uuid NOT NULL,
	"status" "call_status" NOT NULL,
	"room_name" text NOT NULL,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"started_at" timestamp(3) with time zone,
	"ended_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "doubts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"subject_node_id" uuid NOT NULL,
	"lesson_id" uuid,
	"status" "doubt_status" NOT NULL,
	"teacher_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"doubt_id" uuid NOT NULL,
	"sender_id" uuid,
	"body" text NOT NULL,
	"photo_id" uuid,
	"sent_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mock_tests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"board" "board" NOT NULL,
	"class_level" "class_level" NOT NULL,
	"subject_node_id" uuid NOT NULL,
	"title" text NOT NULL,
	"year" integer NOT NULL,
	"past_paper" boolean DEFAULT false NOT NULL,
	"duration_min" integer NOT NULL,
	"paper" jsonb NOT NULL,
	"question_ids" uuid[] NOT NULL,
	"total_marks" double precision NOT NULL,
	"published" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sittings" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"subject_id" uuid NOT NULL,
	"title" text NOT NULL,
	"paper" jsonb NOT NULL,
	"writing_starts_at" timestamp(3) with time zone NOT NULL,
	"deadline" timestamp(3) with time zone NOT NULL,
	"results_opened_at" timestamp(3) with time zone,
	"out_of" double precision,
	"lost" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"waiting" integer DEFAULT 0 NOT NULL,
	"claimed_by" uuid,
	"claimed_until" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"bytes" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_progress" (
	"profile_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"position_sec" integer NOT NULL,
	"watched" jsonb NOT NULL,
	"watched_sec" integer NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "lesson_progress_profile_id_lesson_id_pk" PRIMARY KEY("profile_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "mastery" (
	"profile_id" uuid NOT NULL,
	"node_id" uuid NOT NULL,
	"initial_value" double precision DEFAULT 0 NOT NULL,
	"value" double precision NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"credit" double precision DEFAULT 0 NOT NULL,
	"misses_running" integer DEFAULT 0 NOT NULL,
	"reviews" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "mastery_profile_id_node_id_pk" PRIMARY KEY("profile_id","node_id")
);
--> statement-breakpoint
CREATE TABLE "mistake_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" "mistake_reason" NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "study_sessions" (
	"profile_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"block" "study_block" NOT NULL,
	"seconds" integer NOT NULL,
	CONSTRAINT "study_sessions_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
CREATE TABLE "linked_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider_id" text NOT NULL,
	"account_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"password" text,
	CONSTRAINT "linked_accounts_providerId_accountId_unique" UNIQUE("provider_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "student_profiles" ADD CONSTRAINT "student_profiles_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_answers" ADD CONSTRAINT "attempt_answers_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_answers" ADD CONSTRAINT "attempt_answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_answers" ADD CONSTRAINT "attempt_answers_grader_id_users_id_fk" FOREIGN KEY ("grader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_video_asset_id_video_assets_id_fk" FOREIGN KEY ("video_asset_id") REFERENCES "public"."video_assets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_templates" ADD CONSTRAINT "question_templates_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syllabus_nodes" ADD CONSTRAINT "syllabus_nodes_parent_id_syllabus_nodes_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_requests" ADD CONSTRAINT "call_requests_doubt_id_doubts_id_fk" FOREIGN KEY ("doubt_id") REFERENCES "public"."doubts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubts" ADD CONSTRAINT "doubts_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubts" ADD CONSTRAINT "doubts_subject_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("subject_node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubts" ADD CONSTRAINT "doubts_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doubts" ADD CONSTRAINT "doubts_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_doubt_id_doubts_id_fk" FOREIGN KEY ("doubt_id") REFERENCES "public"."doubts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_tests" ADD CONSTRAINT "mock_tests_subject_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("subject_node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sittings" ADD CONSTRAINT "sittings_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sittings" ADD CONSTRAINT "sittings_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_progress" ADD CONSTRAINT "lesson_progress_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mastery" ADD CONSTRAINT "mastery_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mastery" ADD CONSTRAINT "mastery_node_id_syllabus_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."syllabus_nodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistake_reports" ADD CONSTRAINT "mistake_reports_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_sessions" ADD CONSTRAINT "study_sessions_profile_id_student_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."student_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_accounts" ADD CONSTRAINT "linked_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "student_profiles_owner_user_id_index" ON "student_profiles" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "attempt_answers_attempt_id_index" ON "attempt_answers" USING btree ("attempt_id");--> statement-breakpoint
CREATE INDEX "attempt_answers_profile_id_topic_id_answered_at_index" ON "attempt_answers" USING btree ("profile_id","topic_id","answered_at");--> statement-breakpoint
CREATE INDEX "attempt_answers_profile_id_answered_at_index" ON "attempt_answers" USING btree ("profile_id","answered_at");--> statement-breakpoint
CREATE INDEX "attempts_profile_id_kind_started_at_index" ON "attempts" USING btree ("profile_id","kind","started_at");--> statement-breakpoint
CREATE INDEX "lessons_node_id_index" ON "lessons" USING btree ("node_id");--> statement-breakpoint
CREATE INDEX "lessons_video_asset_id_index" ON "lessons" USING btree ("video_asset_id");--> statement-breakpoint
CREATE INDEX "notes_node_id_index" ON "notes" USING btree ("node_id");--> statement-breakpoint
CREATE INDEX "question_templates_node_id_index" ON "question_templates" USING btree ("node_id");--> statement-breakpoint
CREATE INDEX "questions_topic_id_index" ON "questions" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "questions_node_id_index" ON "questions" USING btree ("node_id");--> statement-breakpoint
CREATE INDEX "questions_family_id_index" ON "questions" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "syllabus_nodes_board_class_level_index" ON "syllabus_nodes" USING btree ("board","class_level");--> statement-breakpoint
CREATE INDEX "syllabus_nodes_parent_id_index" ON "syllabus_nodes" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "call_requests_doubt_id_index" ON "call_requests" USING btree ("doubt_id");--> statement-breakpoint
CREATE INDEX "doubts_profile_id_index" ON "doubts" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "messages_doubt_id_sent_at_index" ON "messages" USING btree ("doubt_id","sent_at");--> statement-breakpoint
CREATE INDEX "mock_tests_subject_node_id_index" ON "mock_tests" USING btree ("subject_node_id");--> statement-breakpoint
CREATE INDEX "mock_tests_board_class_level_index" ON "mock_tests" USING btree ("board","class_level");--> statement-breakpoint
CREATE INDEX "sittings_unscored" ON "sittings" USING btree ("deadline") WHERE "sittings"."out_of" is null;--> statement-breakpoint
CREATE INDEX "sittings_waiting" ON "sittings" USING btree ("subject_id") WHERE "sittings"."waiting" > 0;--> statement-breakpoint
CREATE INDEX "uploads_profile_id_created_at_index" ON "uploads" USING btree ("profile_id","created_at");--> statement-breakpoint
CREATE INDEX "mistake_reports_profile_id_index" ON "mistake_reports" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "study_sessions_profile_id_date_index" ON "study_sessions" USING btree ("profile_id","date");--> statement-breakpoint
CREATE INDEX "linked_accounts_user_id_index" ON "linked_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_identifier_index" ON "sign_in_codes" USING btree ("identifier");