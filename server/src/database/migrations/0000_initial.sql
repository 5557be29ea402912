CREATE TYPE "public"."user_role" AS ENUM('manager', 'inspector');--> statement-breakpoint
CREATE TYPE "public"."subscription_state" AS ENUM('trial', 'active', 'past_due', 'expired');--> statement-breakpoint
CREATE TYPE "public"."inspection_result" AS ENUM('safe', 'incomplete', 'unsafe');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('upcoming', 'expired', 'unsafe', 'conflict');--> statement-breakpoint
CREATE TYPE "public"."scaffold_event_type" AS ENUM('created', 'tag_linked', 'tag_replaced', 'dismantled');--> statement-breakpoint
CREATE TYPE "public"."scaffold_status" AS ENUM('incomplete', 'safe', 'unsafe', 'expired', 'dismantled');--> statement-breakpoint
CREATE TYPE "public"."tag_retirement_reason" AS ENUM('lost', 'damaged', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."tag_order_state" AS ENUM('requested', 'shipped');--> statement-breakpoint
CREATE TYPE "public"."tag_state" AS ENUM('unassigned', 'linked', 'retired');--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text DEFAULT 'Europe/London' NOT NULL,
	"reminder_hours" integer DEFAULT 24 NOT NULL,
	"sub_state" "subscription_state" DEFAULT 'trial' NOT NULL,
	"trial_ends_at" timestamp(3) with time zone NOT NULL,
	"past_due_since" timestamp(3) with time zone,
	"payment_customer_id" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "companies_reminder_hours_check" CHECK ("companies"."reminder_hours" > 0),
	CONSTRAINT "companies_past_due_since_check" CHECK ("companies"."sub_state" <> 'past_due' or "companies"."past_due_since" is not null)
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "user_role" NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"accepted_at" timestamp(3) with time zone,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "invites_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"phone" text,
	"job_title" text,
	"role" "user_role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"push_endpoint" text,
	"notification_preferences" jsonb DEFAULT '{"kinds":{"upcoming":true,"expired":true,"unsafe":true,"conflict":true},"channels":{"email":true,"push":true}}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_company_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "users_email_lower_case_check" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "subscription_events" (
	"id" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"state" "subscription_state" NOT NULL,
	"customer_id" text,
	"occurred_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"scaffold_id" uuid NOT NULL,
	"inspector_id" uuid NOT NULL,
	"inspected_at" timestamp(3) with time zone NOT NULL,
	"reported_inspected_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"next_due_at" timestamp(3) with time zone NOT NULL,
	"interval_days" integer NOT NULL,
	"result" "inspection_result" NOT NULL,
	"is_time_adjusted" boolean NOT NULL,
	"checklist" json NOT NULL,
	"comments" text NOT NULL,
	"action_taken" text,
	"further_action" text,
	"lat" double precision,
	"lng" double precision,
	"photo_ids" uuid[] NOT NULL,
	"request_hash" text NOT NULL,
	"company_name" text NOT NULL,
	"project_name" text NOT NULL,
	"client" text,
	"client_address" text,
	"site_address" text NOT NULL,
	"scaffold_ref" text NOT NULL,
	"scaffold_location" text NOT NULL,
	"scaffold_description" text,
	"inspector_name" text NOT NULL,
	"inspector_job_title" text,
	CONSTRAINT "inspections_pkey" PRIMARY KEY("id","company_id"),
	CONSTRAINT "inspections_inspected_at_check" CHECK ("inspections"."inspected_at" <= "inspections"."received_at"),
	CONSTRAINT "inspections_next_due_at_check" CHECK ("inspections"."next_due_at" - "inspections"."inspected_at" = "inspections"."interval_days" * interval '24 hours'),
	CONSTRAINT "inspections_photo_count_check" CHECK (cardinality("inspections"."photo_ids") <= 10)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"photo_index" integer NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "photos_pkey" PRIMARY KEY("inspection_id","company_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"completed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"scaffold_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone,
	CONSTRAINT "notifications_due_time_unique" UNIQUE("scaffold_id","company_id","kind","due_at","user_id")
);
--> statement-breakpoint
CREATE TABLE "project_inspectors" (
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "project_inspectors_pkey" PRIMARY KEY("project_id","company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "project_interval_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "project_interval_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"previous_interval_days" integer NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"client" text,
	"client_address" text,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"interval_days" integer DEFAULT 7 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "projects_company_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "projects_interval_days_check" CHECK ("projects"."interval_days" between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "scaffold_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "scaffold_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"scaffold_id" uuid NOT NULL,
	"type" "scaffold_event_type" NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"tag_code" text,
	"previous_tag_code" text,
	"reason" "tag_retirement_reason",
	"occurred_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "scaffold_events_replacement_check" CHECK ("scaffold_events"."type" <> 'tag_replaced' or num_nulls("scaffold_events"."tag_code", "scaffold_events"."previous_tag_code", "scaffold_events"."reason") = 0)
);
--> statement-breakpoint
CREATE TABLE "scaffolds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"ref_key" text NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"description" text,
	"notes" text,
	"status" "scaffold_status" DEFAULT 'incomplete' NOT NULL,
	"next_due_at" timestamp(3) with time zone,
	"last_inspection" json,
	"current_tag_id" uuid,
	"current_tag_code" text,
	"tag_linked_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"dismantled_at" timestamp(3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "scaffolds_company_id_unique" UNIQUE("company_id","id"),
	CONSTRAINT "scaffolds_reference_unique" UNIQUE("project_id","company_id","ref_key"),
	CONSTRAINT "scaffolds_current_tag_unique" UNIQUE("current_tag_id","company_id"),
	CONSTRAINT "scaffolds_dismantled_at_check" CHECK (("scaffolds"."status" = 'dismantled') = ("scaffolds"."dismantled_at" is not null)),
	CONSTRAINT "scaffolds_dismantled_untagged_check" CHECK ("scaffolds"."status" <> 'dismantled' or "scaffolds"."current_tag_id" is null),
	CONSTRAINT "scaffolds_safe_has_due_time_check" CHECK ("scaffolds"."status" <> 'safe' or "scaffolds"."next_due_at" is not null),
	CONSTRAINT "scaffolds_current_tag_check" CHECK (num_nulls("scaffolds"."current_tag_id", "scaffolds"."current_tag_code", "scaffolds"."tag_linked_at") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "tag_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	"scaffold_id" uuid NOT NULL,
	"linked_by_user_id" uuid NOT NULL,
	"linked_at" timestamp(3) with time zone NOT NULL,
	"unlinked_at" timestamp(3) with time zone,
	"retirement_reason" "tag_retirement_reason",
	CONSTRAINT "tag_links_retirement_check" CHECK ("tag_links"."retirement_reason" is null or "tag_links"."unlinked_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "tag_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"delivery_address" text NOT NULL,
	"state" "tag_order_state" DEFAULT 'requested' NOT NULL,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"shipped_at" timestamp(3) with time zone,
	CONSTRAINT "tag_orders_batch_unique" UNIQUE("company_id","batch_id"),
	CONSTRAINT "tag_orders_shipped_at_check" CHECK (("tag_orders"."state" = 'shipped') = ("tag_orders"."shipped_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "tag_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tag_batches_company_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"code" text NOT NULL,
	"state" "tag_state" DEFAULT 'unassigned' NOT NULL,
	CONSTRAINT "tags_code_unique" UNIQUE("code"),
	CONSTRAINT "tags_company_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_fk" FOREIGN KEY ("company_id","inviter_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_events" ADD CONSTRAINT "subscription_events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_project_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_scaffold_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_inspector_fk" FOREIGN KEY ("company_id","inspector_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_inspection_fk" FOREIGN KEY ("company_id","inspection_id") REFERENCES "public"."inspections"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_scaffold_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_inspectors" ADD CONSTRAINT "project_inspectors_project_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_inspectors" ADD CONSTRAINT "project_inspectors_user_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_interval_changes" ADD CONSTRAINT "project_interval_changes_project_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scaffold_events" ADD CONSTRAINT "scaffold_events_scaffold_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scaffold_events" ADD CONSTRAINT "scaffold_events_actor_fk" FOREIGN KEY ("company_id","actor_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scaffolds" ADD CONSTRAINT "scaffolds_project_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scaffolds" ADD CONSTRAINT "scaffolds_current_tag_fk" FOREIGN KEY ("company_id","current_tag_id") REFERENCES "public"."tags"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_links" ADD CONSTRAINT "tag_links_tag_fk" FOREIGN KEY ("company_id","tag_id") REFERENCES "public"."tags"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_links" ADD CONSTRAINT "tag_links_scaffold_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_links" ADD CONSTRAINT "tag_links_user_fk" FOREIGN KEY ("company_id","linked_by_user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_orders" ADD CONSTRAINT "tag_orders_batch_fk" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."tag_batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_orders" ADD CONSTRAINT "tag_orders_requester_fk" FOREIGN KEY ("company_id","requester_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_batches" ADD CONSTRAINT "tag_batches_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_batch_fk" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."tag_batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_inviter_index" ON "invites" USING btree ("company_id","inviter_id");--> statement-breakpoint
CREATE INDEX "password_resets_user_index" ON "password_resets" USING btree ("user_id","company_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_index" ON "refresh_tokens" USING btree ("user_id","company_id");--> statement-breakpoint
CREATE INDEX "subscription_events_company_index" ON "subscription_events" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "inspections_project_index" ON "inspections" USING btree ("project_id","company_id","inspected_at","id");--> statement-breakpoint
CREATE INDEX "inspections_scaffold_index" ON "inspections" USING btree ("scaffold_id","company_id","inspected_at","result","id","next_due_at");--> statement-breakpoint
CREATE INDEX "inspections_inspector_index" ON "inspections" USING btree ("inspector_id","company_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","company_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "project_inspectors_user_index" ON "project_inspectors" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE INDEX "project_interval_changes_project_index" ON "project_interval_changes" USING btree ("project_id","company_id");--> statement-breakpoint
CREATE INDEX "scaffold_events_scaffold_index" ON "scaffold_events" USING btree ("scaffold_id","company_id");--> statement-breakpoint
CREATE INDEX "scaffold_events_actor_index" ON "scaffold_events" USING btree ("actor_id","company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tag_links_open_scaffold_unique" ON "tag_links" USING btree ("scaffold_id") WHERE "tag_links"."unlinked_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "tag_links_open_or_retired_tag_unique" ON "tag_links" USING btree ("tag_id") WHERE "tag_links"."unlinked_at" is null or "tag_links"."retirement_reason" is not null;--> statement-breakpoint
CREATE INDEX "tag_links_tag_index" ON "tag_links" USING btree ("tag_id","company_id");--> statement-breakpoint
CREATE INDEX "tag_links_scaffold_index" ON "tag_links" USING btree ("scaffold_id","company_id");--> statement-breakpoint
CREATE INDEX "tag_links_user_index" ON "tag_links" USING btree ("company_id","linked_by_user_id");--> statement-breakpoint
CREATE INDEX "tag_orders_requester_index" ON "tag_orders" USING btree ("requester_id","company_id");--> statement-breakpoint
CREATE INDEX "tags_batch_index" ON "tags" USING btree ("batch_id","company_id");