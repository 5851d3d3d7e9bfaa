CREATE TYPE "public"."application_status" AS ENUM('draft', 'submitted', 'approved', 'pending_review', 'declined', 'accepted', 'expired');--> statement-breakpoint
CREATE TYPE "public"."bank_entry_kind" AS ENUM('debit', 'advance', 'refund', 'test');--> statement-breakpoint
CREATE TYPE "public"."bank_file_status" AS ENUM('collecting', 'sealed', 'written', 'finished', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."post_format" AS ENUM('md', 'html');--> statement-breakpoint
CREATE TYPE "public"."income_source" AS ENUM('job', 'benefits');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'es');--> statement-breakpoint
CREATE TYPE "public"."pay_frequency" AS ENUM('weekly', 'biweekly', 'semimonthly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."method_fault" AS ENUM('lack_of_funds', 'not_authorized', 'unusable');--> statement-breakpoint
CREATE TYPE "public"."method_kind" AS ENUM('bank', 'card');--> statement-breakpoint
CREATE TYPE "public"."method_status" AS ENUM('active', 'verifying', 'failed', 'removed');--> statement-breakpoint
CREATE TYPE "public"."loan_status" AS ENUM('active', 'paid_off', 'past_due', 'charged_off');--> statement-breakpoint
CREATE TYPE "public"."transaction_type" AS ENUM('advance', 'payment', 'fee', 'extension', 'discount', 'refund');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('scheduled', 'processing', 'succeeded', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."referral_status" AS ENUM('invited', 'applied', 'funded', 'rewarded');--> statement-breakpoint
CREATE TYPE "public"."support_status" AS ENUM('open', 'answered');--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"command" text NOT NULL,
	"actor" text NOT NULL,
	"reason" text NOT NULL,
	"customer_id" uuid,
	"details" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"kind" text NOT NULL,
	"key_check" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"customer_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request" text NOT NULL,
	"result_id" uuid,
	CONSTRAINT "attempts_customer_id_key_pk" PRIMARY KEY("customer_id","key")
);
--> statement-breakpoint
CREATE TABLE "wakeups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"work_at" timestamp with time zone,
	"export_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "applications_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"requested_cents" integer NOT NULL,
	"status" "application_status" NOT NULL,
	"state" char(2) NOT NULL,
	"monthly_net_pay_cents" integer NOT NULL,
	"military" boolean NOT NULL,
	"concern" text,
	"funding_method_id" uuid,
	"offered_cents" integer,
	"first_due_date" date,
	"offer" jsonb,
	"decline_reasons" jsonb NOT NULL,
	"loan_id" uuid,
	"submitted_at" timestamp with time zone NOT NULL,
	"decided_at" timestamp with time zone,
	CONSTRAINT "accepted_has_loan" CHECK ((status = 'accepted') = (loan_id is not null))
);
--> statement-breakpoint
CREATE TABLE "failed_tries" (
	"key" text PRIMARY KEY NOT NULL,
	"failures" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "mailed_codes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"purpose" text NOT NULL,
	"holder" text NOT NULL,
	"digest" text NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"opens_account" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"referrer_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"customer_id" uuid NOT NULL,
	"by_code" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "bank_entry_kind" NOT NULL,
	"customer_id" uuid NOT NULL,
	"funding_method_id" uuid NOT NULL,
	"loan_id" uuid,
	"payment_id" uuid,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"file_id" uuid,
	"effective_date" date,
	"funds_failures" text,
	"trace" char(15),
	"last4" char(4),
	"return_code" text
);
--> statement-breakpoint
CREATE TABLE "bank_file_parts" (
	"file_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"sealed_text" text NOT NULL,
	CONSTRAINT "bank_file_parts_file_id_position_pk" PRIMARY KEY("file_id","position")
);
--> statement-breakpoint
CREATE TABLE "bank_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"status" "bank_file_status" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_on" date NOT NULL,
	"path" text,
	"draft_path" text,
	"modifier" char(1),
	"last_trace" integer,
	"entries" integer,
	"debit_cents" bigint,
	"credit_cents" bigint,
	"sha256" text,
	"written_at" timestamp with time zone,
	CONSTRAINT "bank_files_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "bank_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_notices_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"fingerprint" text NOT NULL,
	"source" text NOT NULL,
	"code" text,
	"original_trace" char(15),
	"amount_cents" bigint NOT NULL,
	"last4" text NOT NULL,
	"customer_id" uuid,
	"problem" text,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "bank_notices_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "blog_covers" (
	"name" text PRIMARY KEY NOT NULL,
	"picture" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blog_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"language" "language" NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"source" text NOT NULL,
	"format" "post_format" NOT NULL,
	"body_html" text NOT NULL,
	"cover" text,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blog_posts_key_language_unique" UNIQUE("key","language")
);
--> statement-breakpoint
CREATE TABLE "faq_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"language" "language" NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"sort" integer NOT NULL,
	CONSTRAINT "faq_items_key_language_unique" UNIQUE("key","language")
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid,
	"email" text NOT NULL,
	"first_name" text,
	"last_name" text,
	"dob" date,
	"ssn_last4" char(4),
	"phone" text,
	"address_line" text,
	"city" text,
	"state" char(2),
	"postal_code" text,
	"employer" text,
	"monthly_net_pay_cents" integer,
	"pay_frequency" "pay_frequency",
	"next_payday" date,
	"second_payday_day" integer,
	"income_source" "income_source" DEFAULT 'job' NOT NULL,
	"language" "language" NOT NULL,
	"reminders_enabled" boolean DEFAULT true NOT NULL,
	"referral_code" text NOT NULL,
	"vip_tier_id" uuid NOT NULL,
	"on_time_payments" integer DEFAULT 0 NOT NULL,
	"funds_streak" jsonb,
	"late_fee_held" boolean DEFAULT false NOT NULL,
	"latest_loan_id" uuid,
	"failed_payment_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "customers_auth_user_id_unique" UNIQUE("auth_user_id"),
	CONSTRAINT "customers_referral_code_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "due_date_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"loan_id" uuid NOT NULL,
	"old_date" date NOT NULL,
	"new_date" date NOT NULL,
	"fee_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"customer_id" uuid NOT NULL,
	"language" "language" NOT NULL,
	"return_url" text,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"decline_code" text,
	"result" text
);
--> statement-breakpoint
CREATE TABLE "funding_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "funding_methods_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"kind" "method_kind" NOT NULL,
	"brand" text NOT NULL,
	"last4" char(4) NOT NULL,
	"processor_ref" text NOT NULL,
	"routing_number" char(9),
	"holder_name" text,
	"is_default" boolean NOT NULL,
	"status" "method_status" NOT NULL,
	"fault" "method_fault",
	"verifies_at" timestamp with time zone,
	"authorized_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bank_has_routing" CHECK ((kind = 'bank') = (routing_number is not null))
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "loans_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"principal_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"balance_cents" integer NOT NULL,
	"due_date" date NOT NULL,
	"original_due_date" date NOT NULL,
	"extensions_used" integer NOT NULL,
	"date_changes" integer NOT NULL,
	"status" "loan_status" NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"zone" text NOT NULL,
	"min_due_cents" integer NOT NULL,
	"extension_fee_cents" integer NOT NULL,
	"free_extension_days" integer NOT NULL,
	"late_fee_cents" integer NOT NULL,
	"grace_days" integer NOT NULL,
	"returned_fee_cents" integer NOT NULL,
	"term_ends_on" date,
	"grace_from" date,
	"late_fee_warned" boolean NOT NULL,
	"late_fee_posted" boolean NOT NULL,
	"returned_fee_posted" boolean NOT NULL,
	"on_hold" boolean NOT NULL,
	"reminded_on" date,
	CONSTRAINT "at_most_two_extensions" CHECK (extensions_used between 0 and 2),
	CONSTRAINT "paid_off_at_zero" CHECK (balance_cents >= 0 and (status = 'paid_off') = (balance_cents = 0))
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"loan_id" uuid NOT NULL,
	"type" "transaction_type" NOT NULL,
	"amount_cents" integer NOT NULL,
	"balance_after_cents" integer NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"posted_on" date NOT NULL,
	"memo_code" text NOT NULL,
	"memo_values" jsonb NOT NULL,
	"source_id" uuid,
	CONSTRAINT "only_extensions_are_zero" CHECK ((type = 'extension') = (amount_cents = 0))
);
--> statement-breakpoint
CREATE TABLE "card_refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"charge_ref" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"loan_id" uuid NOT NULL,
	"funding_method_id" uuid NOT NULL,
	"kind" "method_kind" NOT NULL,
	"brand" text NOT NULL,
	"last4" char(4) NOT NULL,
	"amount_cents" integer NOT NULL,
	"scheduled_for" date NOT NULL,
	"status" "payment_status" NOT NULL,
	"reference_no" text NOT NULL,
	"processor_ref" text,
	"failure_code" text,
	"accepted" boolean NOT NULL,
	"authorization_text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"settles_on" date,
	"counted_on_time" boolean NOT NULL,
	"refunded_cents" integer NOT NULL,
	CONSTRAINT "payments_reference_no_unique" UNIQUE("reference_no"),
	CONSTRAINT "payment_amounts" CHECK (amount_cents > 0 and refunded_cents between 0 and amount_cents)
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "referrals_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"referrer_id" uuid NOT NULL,
	"referee_id" uuid NOT NULL,
	"referee_email_masked" text NOT NULL,
	"status" "referral_status" NOT NULL,
	"reward_cents" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "referrals_referee_id_unique" UNIQUE("referee_id"),
	CONSTRAINT "not_oneself" CHECK (referrer_id <> referee_id)
);
--> statement-breakpoint
CREATE TABLE "state_terms" (
	"state" char(2) PRIMARY KEY NOT NULL,
	"max_principal_cents" integer NOT NULL,
	"fee_per_100_cents" integer NOT NULL,
	"shortest_term_days" integer NOT NULL,
	"longest_term_days" integer NOT NULL,
	"min_due_cents" integer NOT NULL,
	"extension_fee_cents" integer NOT NULL,
	"free_extension_days" integer NOT NULL,
	"late_fee_cents" integer NOT NULL,
	"grace_days" integer NOT NULL,
	"returned_fee_cents" integer NOT NULL,
	CONSTRAINT "term_in_order" CHECK (shortest_term_days between 1 and longest_term_days)
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "support_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_id" uuid NOT NULL,
	"body" text NOT NULL,
	"wants_spanish" boolean NOT NULL,
	"hardship" boolean NOT NULL,
	"status" "support_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reply" text,
	"answered_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "vip_tiers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_es" text NOT NULL,
	"rank" integer NOT NULL,
	"discount_pct" numeric(4, 2) NOT NULL,
	"on_time_payments_required" integer NOT NULL,
	CONSTRAINT "vip_tiers_name_unique" UNIQUE("name"),
	CONSTRAINT "tier_not_negative" CHECK (discount_pct >= 0 and on_time_payments_required >= 0)
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"finished_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "outbox_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient" text NOT NULL,
	"name" text,
	"language" text NOT NULL,
	"letter" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"next_try_at" timestamp with time zone,
	"tries" integer NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_funding_method_id_funding_methods_id_fk" FOREIGN KEY ("funding_method_id") REFERENCES "public"."funding_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_entries" ADD CONSTRAINT "bank_entries_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_entries" ADD CONSTRAINT "bank_entries_funding_method_id_funding_methods_id_fk" FOREIGN KEY ("funding_method_id") REFERENCES "public"."funding_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_entries" ADD CONSTRAINT "bank_entries_file_id_bank_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."bank_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_file_parts" ADD CONSTRAINT "bank_file_parts_file_id_bank_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."bank_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blog_posts" ADD CONSTRAINT "blog_posts_cover_blog_covers_name_fk" FOREIGN KEY ("cover") REFERENCES "public"."blog_covers"("name") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_vip_tier_id_vip_tiers_id_fk" FOREIGN KEY ("vip_tier_id") REFERENCES "public"."vip_tiers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "due_date_changes" ADD CONSTRAINT "due_date_changes_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_links" ADD CONSTRAINT "card_links_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "funding_methods" ADD CONSTRAINT "funding_methods_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_refunds" ADD CONSTRAINT "card_refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_funding_method_id_funding_methods_id_fk" FOREIGN KEY ("funding_method_id") REFERENCES "public"."funding_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_customers_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referee_id_customers_id_fk" FOREIGN KEY ("referee_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staff_actions_customer_id_index" ON "staff_actions" USING btree ("customer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "installation_one_row" ON "installation" USING btree ((true));--> statement-breakpoint
CREATE INDEX "wakeups_work" ON "wakeups" USING btree ("work_at","id") WHERE work_at is not null;--> statement-breakpoint
CREATE INDEX "wakeups_export" ON "wakeups" USING btree ("export_at","id") WHERE export_at is not null;--> statement-breakpoint
CREATE INDEX "applications_customer_id_seq_index" ON "applications" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_application" ON "applications" USING btree ("customer_id") WHERE status in ('approved', 'pending_review');--> statement-breakpoint
CREATE INDEX "failed_tries_ends_at_index" ON "failed_tries" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "mailed_codes_holder_index" ON "mailed_codes" USING btree ("holder");--> statement-breakpoint
CREATE INDEX "mailed_codes_expires_at_index" ON "mailed_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_customer_id_index" ON "sign_ins" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "sign_ins_expires_at_index" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "bank_entries_waiting" ON "bank_entries" USING btree ("customer_id") WHERE file_id is null;--> statement-breakpoint
CREATE INDEX "bank_entries_file_id_customer_id_index" ON "bank_entries" USING btree ("file_id","customer_id");--> statement-breakpoint
CREATE INDEX "bank_entries_trace" ON "bank_entries" USING btree ("trace") WHERE trace is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bank_entries_one_debit" ON "bank_entries" USING btree ("payment_id") WHERE kind = 'debit';--> statement-breakpoint
CREATE INDEX "bank_notices_open" ON "bank_notices" USING btree ("seq") WHERE problem is not null and resolved_at is null;--> statement-breakpoint
CREATE INDEX "customers_closed_by_email" ON "customers" USING btree ("email") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "customers_closed_by_birth" ON "customers" USING btree ("dob") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "due_date_changes_loan_id_index" ON "due_date_changes" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "funding_methods_customer_id_index" ON "funding_methods" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "loans_customer_id_index" ON "loans" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "transactions_customer_id_seq_index" ON "transactions" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "card_refunds_unsent" ON "card_refunds" USING btree ("created_at") WHERE sent_at is null;--> statement-breakpoint
CREATE INDEX "payments_customer_id_seq_index" ON "payments" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "payments_open" ON "payments" USING btree ("customer_id") WHERE status in ('scheduled', 'processing');--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_index" ON "referrals" USING btree ("referrer_id");--> statement-breakpoint
CREATE INDEX "support_messages_customer_id_seq_index" ON "support_messages" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "support_messages_open" ON "support_messages" USING btree ("seq") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "outbox_waiting" ON "outbox" USING btree ("next_try_at","seq") WHERE next_try_at is not null;--> statement-breakpoint
CREATE INDEX "rate_windows_ends_at_index" ON "rate_windows" USING btree ("ends_at");