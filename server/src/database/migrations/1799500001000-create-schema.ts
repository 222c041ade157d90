import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799500001000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`CREATE TYPE "public"."users_role_enum" AS ENUM('user', 'moderator')`);
    await queryRunner.query(
      `CREATE TYPE "public"."users_mode_enum" AS ENUM('owner', 'consultant', 'placement', 'learning')`,
    );
    await queryRunner.query(`CREATE TYPE "public"."users_language_enum" AS ENUM('en', 'es')`);
    await queryRunner.query(`CREATE TABLE "users" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "email" text NOT NULL,
      "display_name" text NOT NULL,
      "role" "public"."users_role_enum" NOT NULL DEFAULT 'user',
      "mode" "public"."users_mode_enum",
      "focus" text array NOT NULL DEFAULT '{}',
      "language" "public"."users_language_enum" NOT NULL DEFAULT 'en',
      "ai_eligible" boolean NOT NULL DEFAULT false,
      "exam_prep_access" boolean NOT NULL DEFAULT false,
      "is_created_from_staff_invite" boolean NOT NULL DEFAULT false,
      "is_message_email_enabled" boolean NOT NULL DEFAULT true,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "suspended_at" TIMESTAMP(3) WITH TIME ZONE,
      "deletion_requested_at" TIMESTAMP(3) WITH TIME ZONE,
      CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
      CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE INDEX "IDX_af6e622476adfbb14a1f893aee" ON "users"  ("deletion_requested_at") WHERE deletion_requested_at IS NOT NULL`,
    );
    await queryRunner.query(`CREATE TABLE "conversations" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "user_id" uuid NOT NULL,
      "title" text NOT NULL,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "last_asked_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_ee34f4f7ced4ec8681f26bf04ef" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE INDEX "IDX_a66925cc3b62b9b39d762c79e8" ON "conversations"  ("user_id", "last_asked_at", "id")`,
    );
    await queryRunner.query(`CREATE TABLE "draft_templates" (
      "id" text NOT NULL,
      "citations" text array NOT NULL,
      "reviewed_on" date NOT NULL,
      "is_imported" boolean NOT NULL DEFAULT false,
      "retired_at" TIMESTAMP(3) WITH TIME ZONE,
      "title" text NOT NULL,
      "keywords" text array NOT NULL,
      "guidance" text NOT NULL,
      "body" text NOT NULL,
      CONSTRAINT "PK_702989e2137730dad7bce950de8" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE TABLE "model_consents" (
      "user_id" uuid NOT NULL,
      "is_granted" boolean NOT NULL,
      "decided_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_983789ff131411ce635f90041dc" PRIMARY KEY ("user_id")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."search_documents_kind_enum" AS ENUM('section', 'passage', 'outline', 'topic', 'library', 'question', 'lesson')`,
    );
    await queryRunner.query(`CREATE TABLE "search_documents" (
      "id" integer NOT NULL,
      "kind" "public"."search_documents_kind_enum" NOT NULL,
      "citations" text array NOT NULL,
      "library_item_id" text,
      CONSTRAINT "PK_bc42b02dc01b44241830f638cf6" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE TABLE "search_terms" (
      "term" text NOT NULL,
      "idf" real NOT NULL,
      "document_ids" integer array NOT NULL,
      "weights" real array NOT NULL,
      CONSTRAINT "PK_5dbe64fd530c2350fd868bf6460" PRIMARY KEY ("term")
    )`);
    await queryRunner.query(`CREATE TABLE "search_words" (
      "word" text NOT NULL,
      "occurrence_count" integer NOT NULL,
      CONSTRAINT "PK_d9d27dac96e8272918599c9f537" PRIMARY KEY ("word")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."facilities_license_status_enum" AS ENUM('active', 'expired', 'revoked', 'unknown')`,
    );
    await queryRunner.query(`CREATE TABLE "facilities" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "ahca_file_number" text NOT NULL,
      "name" text NOT NULL,
      "street" text NOT NULL,
      "city" text NOT NULL,
      "county" text NOT NULL,
      "zip" text NOT NULL,
      "phone" text,
      "beds" integer NOT NULL,
      "license_number" text NOT NULL,
      "ahca_status" text NOT NULL,
      "license_status" "public"."facilities_license_status_enum" NOT NULL,
      "listed_license_expires" date,
      "verified_license_expires" date,
      "listed_specialties" text array,
      "verified_specialties" text array,
      "is_listed" boolean NOT NULL DEFAULT true,
      "is_imported" boolean NOT NULL DEFAULT false,
      "list_as_of" date NOT NULL,
      "search_text" text COLLATE "C" NOT NULL DEFAULT '',
      CONSTRAINT "UQ_3767d0c86bd002e355558258b1f" UNIQUE ("ahca_file_number"),
      CONSTRAINT "PK_2e6c685b2e1195e6d6394a22bc7" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE INDEX "IDX_82be0ba6b45aa78a05ffeb4367" ON "facilities"  ("is_imported", "list_as_of")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_6b599256189e4425013c82bd7c" ON "facilities"  ("county", "is_listed", "beds")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c9226083e93edf2ecb4c12130f" ON "facilities"  ("search_text", "id") WHERE is_listed`,
    );
    await queryRunner.query(`CREATE TABLE "workspaces" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "facility_id" uuid NOT NULL,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "archived_at" TIMESTAMP(3) WITH TIME ZONE,
      CONSTRAINT "PK_098656ae401f3e1a4586f47fd8e" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_5fbb192b3f1809bf5ba133030d" ON "workspaces"  ("facility_id") WHERE archived_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."conversation_turns_status_enum" AS ENUM('pending', 'answered', 'failed', 'hidden')`,
    );
    await queryRunner.query(`CREATE TABLE "conversation_turns" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "conversation_id" uuid NOT NULL,
      "position" integer NOT NULL,
      "workspace_id" uuid,
      "question" text NOT NULL,
      "status" "public"."conversation_turns_status_enum" NOT NULL,
      "answer" jsonb,
      "asked_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_73857f0e1ae61da8995faed5f62" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_1900e4232b7b16584f16ee614a" ON "conversation_turns"  ("workspace_id")`);
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_5645a68ea470548d18d02711db" ON "conversation_turns"  ("conversation_id") WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_d6a22de5d00486037c49816af3" ON "conversation_turns"  ("conversation_id", "position")`,
    );
    await queryRunner.query(`CREATE TABLE "sessions" (
      "token_hash" text NOT NULL,
      "user_id" uuid NOT NULL,
      "last_used_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_abaa9e068cdd390bc5210f79884" PRIMARY KEY ("token_hash")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions"  ("user_id")`);
    await queryRunner.query(`CREATE TYPE "public"."sign_in_codes_language_enum" AS ENUM('en', 'es')`);
    await queryRunner.query(`CREATE TABLE "sign_in_codes" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "email" text NOT NULL,
      "language" "public"."sign_in_codes_language_enum" NOT NULL,
      "code_hash" text,
      "wrong_guess_count" integer NOT NULL DEFAULT '0',
      "is_active" boolean NOT NULL DEFAULT true,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_24f300b58e6f0c283b16257d15f" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE INDEX "IDX_9df898cf1c5701e9e9d1a486b8" ON "sign_in_codes"  ("email", "created_at")`,
    );
    await queryRunner.query(`CREATE TABLE "blocks" (
      "blocker_id" uuid NOT NULL,
      "blocked_id" uuid NOT NULL,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_806f6a5d38d031cdd868fd5e37e" PRIMARY KEY ("blocker_id", "blocked_id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_8aa6c887bed61ad10829450f2f" ON "blocks"  ("blocked_id")`);
    await queryRunner.query(
      `CREATE TYPE "public"."claims_claimant_role_enum" AS ENUM('owner', 'administrator', 'representative')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."claims_status_enum" AS ENUM('pending', 'confirmed', 'rejected', 'revoked')`,
    );
    await queryRunner.query(`CREATE TABLE "claims" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "facility_id" uuid NOT NULL,
      "user_id" uuid NOT NULL,
      "rejection_reason" text,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "reviewed_at" TIMESTAMP(3) WITH TIME ZONE,
      "claimant_role" "public"."claims_claimant_role_enum" NOT NULL,
      "license_number" text NOT NULL,
      "status" "public"."claims_status_enum" NOT NULL,
      CONSTRAINT "PK_96c91970c0dcb2f69fdccd0a698" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_6b6d7ad7d8c3982b44194fd542" ON "claims"  ("user_id")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_76d6e1408beb5fae26a1b34c98" ON "claims"  ("created_at", "id") WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_482adad8143a60ae8329fbea79" ON "claims"  ("facility_id", "user_id") WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_f42095e8e6bf9fed79fcda7c22" ON "claims"  ("facility_id") WHERE status = 'confirmed'`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."license_checks_status_enum" AS ENUM('pending', 'verified', 'rejected')`,
    );
    await queryRunner.query(`CREATE TABLE "license_checks" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "facility_id" uuid NOT NULL,
      "user_id" uuid NOT NULL,
      "rejection_reason" text,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "reviewed_at" TIMESTAMP(3) WITH TIME ZONE,
      "note" text NOT NULL,
      "status" "public"."license_checks_status_enum" NOT NULL,
      CONSTRAINT "PK_98721c175bb92a56ee1622fe393" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_27f70c912b3de5d82c79286b29" ON "license_checks"  ("user_id")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_64ca08919855f1fe4959c63906" ON "license_checks"  ("created_at", "id") WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_706b6012ecb3ef90b29d29abd9" ON "license_checks"  ("facility_id") WHERE status = 'pending'`,
    );
    await queryRunner.query(`CREATE TABLE "proof_photos" (
      "claim_id" uuid NOT NULL,
      "jpeg" bytea NOT NULL,
      CONSTRAINT "PK_62aecd85ae9a9a5b5cd055dabea" PRIMARY KEY ("claim_id")
    )`);
    await queryRunner.query(`CREATE TABLE "directory_revisions" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      CONSTRAINT "PK_258aef7303959f84df76dfd9c63" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE TABLE "saved_contacts" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "user_id" uuid NOT NULL,
      "facility_id" uuid NOT NULL,
      "note" text NOT NULL,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "UQ_eb3a0057e43a72fab3385befd75" UNIQUE ("user_id", "facility_id"),
      CONSTRAINT "PK_73e4e2c299319ac6029828a7081" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."library_items_section_enum" AS ENUM('survey', 'checklist', 'lawwatch')`,
    );
    await queryRunner.query(`CREATE TYPE "public"."library_items_tier_enum" AS ENUM('free', 'member', 'premium')`);
    await queryRunner.query(`CREATE TABLE "library_items" (
      "id" text NOT NULL,
      "citations" text array NOT NULL,
      "reviewed_on" date NOT NULL,
      "is_imported" boolean NOT NULL DEFAULT false,
      "retired_at" TIMESTAMP(3) WITH TIME ZONE,
      "section" "public"."library_items_section_enum" NOT NULL,
      "position" integer NOT NULL,
      "title" text NOT NULL,
      "summary" text NOT NULL,
      "body" text NOT NULL,
      "tier" "public"."library_items_tier_enum" NOT NULL,
      "checklist_group" jsonb,
      "applies_to" text,
      "recurrence" jsonb,
      "act" text,
      "published_on" date,
      "effective_on" date,
      CONSTRAINT "PK_373853d99451df2762ce3a102c2" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."checklist_edits_field_enum" AS ENUM('done', 'due_date', 'not_applicable')`,
    );
    await queryRunner.query(`CREATE TABLE "checklist_edits" (
      "id" uuid NOT NULL,
      "workspace_id" uuid NOT NULL,
      "item_id" text NOT NULL,
      "user_id" uuid,
      "field" "public"."checklist_edits_field_enum" NOT NULL,
      "is_set" boolean NOT NULL,
      "due_on" date,
      "edited_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_3363981bfd2b4ccb063aa1e62e6" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_3def123efe98ec9dfd787e9700" ON "checklist_edits"  ("user_id")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_256d6bbf733cbb5bab7f8a3580" ON "checklist_edits"  ("workspace_id", "item_id", "field", "edited_at", "id")`,
    );
    await queryRunner.query(`CREATE TABLE "law_watch_reads" (
      "user_id" uuid NOT NULL,
      "item_id" text NOT NULL,
      CONSTRAINT "PK_7da1161401119f7eea2756e0b9a" PRIMARY KEY ("user_id", "item_id")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."listing_access_requests_status_enum" AS ENUM('pending', 'approved', 'rejected', 'revoked')`,
    );
    await queryRunner.query(`CREATE TABLE "listing_access_requests" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "facility_id" uuid NOT NULL,
      "user_id" uuid NOT NULL,
      "rejection_reason" text,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "reviewed_at" TIMESTAMP(3) WITH TIME ZONE,
      "note" text NOT NULL,
      "status" "public"."listing_access_requests_status_enum" NOT NULL,
      CONSTRAINT "PK_8617f227b339acf5dd8eb80810f" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(
      `CREATE INDEX "IDX_6a8591904f52a60925930dfbb7" ON "listing_access_requests"  ("created_at", "id") WHERE status = 'pending'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_119a9b80beaeb34b16c9077997" ON "listing_access_requests"  ("user_id", "facility_id", "created_at")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_f0d21b97ac1b7c9390253777c3" ON "listing_access_requests"  ("facility_id", "user_id") WHERE status IN ('pending', 'approved')`,
    );
    await queryRunner.query(`CREATE TABLE "listings" (
      "facility_id" uuid NOT NULL,
      "access_request_id" uuid NOT NULL,
      "description" text NOT NULL,
      "phone" text,
      "website" text,
      "languages" text array NOT NULL,
      "payment_types" text array NOT NULL,
      "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_257437b47fa1afe9bd066c296aa" PRIMARY KEY ("facility_id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_69d66ba91f18b3d506b1349603" ON "listings"  ("access_request_id")`);
    await queryRunner.query(`CREATE TYPE "public"."memberships_role_enum" AS ENUM('owner', 'manager', 'staff')`);
    await queryRunner.query(`CREATE TYPE "public"."memberships_status_enum" AS ENUM('invited', 'active', 'revoked')`);
    await queryRunner.query(`CREATE TYPE "public"."memberships_invite_language_enum" AS ENUM('en', 'es')`);
    await queryRunner.query(`CREATE TABLE "memberships" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "workspace_id" uuid NOT NULL,
      "user_id" uuid,
      "role" "public"."memberships_role_enum" NOT NULL,
      "status" "public"."memberships_status_enum" NOT NULL,
      "invited_email" text,
      "invite_language" "public"."memberships_invite_language_enum" NOT NULL DEFAULT 'en',
      "resend_count" integer NOT NULL DEFAULT '0',
      "resent_at" TIMESTAMP(3) WITH TIME ZONE,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_25d28bd932097a9e90495ede7b4" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_9b76ecf1dda18a6adec17fe71c" ON "memberships"  ("workspace_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_7c1e2fdfed4f6838e0c05ae505" ON "memberships"  ("user_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_9ba92b78fe676ccee32dc607fc" ON "memberships"  ("invited_email")`);
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_c90a4c13476dc3267e6dd17461" ON "memberships"  ("invited_email", "workspace_id") WHERE status <> 'revoked'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_a41ecb9a996cb126eff0c3183b" ON "memberships"  ("workspace_id", "user_id") WHERE status = 'active'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_41c05ab184052e20a218c45b23" ON "memberships"  ("workspace_id") WHERE role = 'owner' AND status = 'active'`,
    );
    await queryRunner.query(`CREATE TABLE "threads" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "first_user_id" uuid NOT NULL,
      "second_user_id" uuid NOT NULL,
      "last_sequence_number" integer NOT NULL DEFAULT '0',
      "topic" jsonb,
      CONSTRAINT "UQ_17cecb91ecc6cf99b31dcc888d7" UNIQUE ("first_user_id", "second_user_id"),
      CONSTRAINT "CHK_9609b9f0c7775d5ecf44962236" CHECK (first_user_id < second_user_id),
      CONSTRAINT "PK_d8a74804c34fc3900502cd27275" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_38e1c99a3d9fcdf2808c93b2ff" ON "threads"  ("second_user_id")`);
    await queryRunner.query(`CREATE TABLE "messages" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "thread_id" uuid NOT NULL,
      "sequence_number" integer NOT NULL,
      "sender_id" uuid NOT NULL,
      "text" text NOT NULL,
      "topic" jsonb,
      "is_hidden" boolean NOT NULL DEFAULT false,
      "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "UQ_c3193a9ba05ce6df6f839410ee0" UNIQUE ("thread_id", "sequence_number"),
      CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_22133395bd13b970ccd0c34ab2" ON "messages"  ("sender_id")`);
    await queryRunner.query(`CREATE TABLE "thread_members" (
      "thread_id" uuid NOT NULL,
      "user_id" uuid NOT NULL,
      "last_message_at" TIMESTAMP(3) WITH TIME ZONE,
      "last_read_sequence_number" integer NOT NULL DEFAULT '0',
      "unread_since" TIMESTAMP(3) WITH TIME ZONE,
      "is_email_queued" boolean NOT NULL DEFAULT false,
      "pending_topic" jsonb,
      CONSTRAINT "PK_e2774580e55a56b19269179856a" PRIMARY KEY ("thread_id", "user_id")
    )`);
    await queryRunner.query(
      `CREATE INDEX "IDX_64a23c458a6f7966431daacf65" ON "thread_members"  ("unread_since") WHERE unread_since IS NOT NULL AND NOT is_email_queued`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_83b5ec1b5d82ab3686950e6128" ON "thread_members"  ("user_id") WHERE unread_since IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ecba782a6677281bed8f19cfc4" ON "thread_members"  ("user_id", "last_message_at", "thread_id")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."reports_target_type_enum" AS ENUM('post', 'room', 'message', 'user', 'assistant_answer', 'question')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."reports_reason_enum" AS ENUM('resident_information', 'unavailable', 'misleading', 'spam', 'harassment', 'impersonation', 'incorrect', 'unclear', 'offensive', 'other')`,
    );
    await queryRunner.query(`CREATE TYPE "public"."reports_status_enum" AS ENUM('open', 'actioned', 'dismissed')`);
    await queryRunner.query(`CREATE TABLE "reports" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "reporter_id" uuid NOT NULL,
      "target_type" "public"."reports_target_type_enum" NOT NULL,
      "target_id" text NOT NULL,
      "author_id" uuid,
      "content_copy" text NOT NULL,
      "reason" "public"."reports_reason_enum" NOT NULL,
      "status" "public"."reports_status_enum" NOT NULL,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_af66c04d96c3fd3ba7612fdf5e" ON "reports"  ("author_id")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_8607783566c4379d6771d10195" ON "reports"  ("target_type", "target_id", "created_at") WHERE status = 'open'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_bf067600036fe4a807d6d7c74e" ON "reports"  ("reporter_id", "target_type", "target_id")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."decisions_action_enum" AS ENUM('claim_confirmed', 'owner_replaced', 'claim_rejected', 'license_verified', 'license_check_rejected', 'listing_approved', 'listing_rejected', 'report_dismissed', 'content_hidden', 'account_suspended', 'account_reinstated', 'ai_enabled', 'ai_disabled')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."decisions_target_type_enum" AS ENUM('post', 'room', 'message', 'user', 'assistant_answer', 'question')`,
    );
    await queryRunner.query(`CREATE TABLE "decisions" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "action" "public"."decisions_action_enum" NOT NULL,
      "moderator_id" uuid,
      "subject_id" uuid,
      "facility_id" uuid,
      "claim_id" uuid,
      "license_check_id" uuid,
      "listing_request_id" uuid,
      "target_type" "public"."decisions_target_type_enum",
      "verified_license_expires" date,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_48eee6fa229cd5e43648f6a2ec3" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_2e8e9792c6a79e0ddf5b3a050d" ON "decisions"  ("moderator_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_0f82f7d72b65f4395ea9a114fa" ON "decisions"  ("subject_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_ab99e983cc60fb9c241dd4311b" ON "decisions"  ("claim_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_d4b4284c8ad45ed1e63bac9396" ON "decisions"  ("license_check_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_3ab39b64c2bb561810688a7ae1" ON "decisions"  ("listing_request_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_3e22916b929d9591a8d0df90b4" ON "decisions"  ("created_at", "id")`);
    await queryRunner.query(`CREATE TABLE "network_posts" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "author_id" uuid NOT NULL,
      "workspace_id" uuid NOT NULL,
      "county" text NOT NULL,
      "text" text NOT NULL,
      "is_hidden" boolean NOT NULL DEFAULT false,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_20217715cfbfb00b83e26aff071" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_2fb2207064f7eef1f7158bbef6" ON "network_posts"  ("author_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_37d999f675a489b7e1a870c209" ON "network_posts"  ("workspace_id")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_0890857014e0096815a8d360ed" ON "network_posts"  ("county", "created_at", "id")`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_c7b8e73d68f732e4d38a57c01e" ON "network_posts"  ("created_at", "id")`);
    await queryRunner.query(
      `CREATE TYPE "public"."room_posts_room_type_enum" AS ENUM('private', 'semi_private', 'shared')`,
    );
    await queryRunner.query(`CREATE TYPE "public"."room_posts_status_enum" AS ENUM('open', 'closed')`);
    await queryRunner.query(`CREATE TABLE "room_posts" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "facility_id" uuid NOT NULL,
      "county" text NOT NULL,
      "author_id" uuid NOT NULL,
      "room_type" "public"."room_posts_room_type_enum" NOT NULL,
      "count" integer NOT NULL,
      "monthly_rate" integer NOT NULL,
      "available_from" date NOT NULL,
      "notes" text NOT NULL,
      "status" "public"."room_posts_status_enum" NOT NULL,
      "is_hidden" boolean NOT NULL DEFAULT false,
      "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_4d74f3a91b417d544fbad295be7" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_3abfd40996946f66e4e4f8cb70" ON "room_posts"  ("facility_id")`);
    await queryRunner.query(`CREATE INDEX "IDX_8b4ceaae93d15034c3a27996df" ON "room_posts"  ("author_id")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_b1521e3d96d2d8f666148baaf3" ON "room_posts"  ("county", "updated_at", "id") WHERE status = 'open'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_480a7312c85dbc30856b68ed43" ON "room_posts"  ("updated_at", "id") WHERE status = 'open'`,
    );
    await queryRunner.query(`CREATE TABLE "legal_sections" (
      "citation" text NOT NULL,
      "title" text NOT NULL,
      "notes" text array NOT NULL,
      "is_repealed" boolean NOT NULL,
      "as_of" date NOT NULL,
      "changed_on" date,
      "publication" text,
      CONSTRAINT "PK_9a28a2dacfe9c8b0c1567ab9dcf" PRIMARY KEY ("citation")
    )`);
    await queryRunner.query(`CREATE TABLE "legal_paragraphs" (
      "section_citation" text NOT NULL,
      "position" integer NOT NULL,
      "citation" text NOT NULL,
      "depth" integer NOT NULL,
      "label" text NOT NULL,
      "text" text NOT NULL,
      "footnote_marker" text,
      "changed_on" date,
      CONSTRAINT "PK_32bee1dbfaa4b072f8ea1a44e30" PRIMARY KEY ("section_citation", "position")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."questions_topic_enum" AS ENUM('law-and-rules', 'resident-rights', 'special-needs', 'food-service', 'medication', 'fire-safety', 'dementia-care')`,
    );
    await queryRunner.query(`CREATE TABLE "questions" (
      "id" text NOT NULL,
      "citations" text array NOT NULL,
      "reviewed_on" date NOT NULL,
      "is_imported" boolean NOT NULL DEFAULT false,
      "retired_at" TIMESTAMP(3) WITH TIME ZONE,
      "topic" "public"."questions_topic_enum" NOT NULL,
      "stem" text NOT NULL,
      "choices" text array NOT NULL,
      "answer_index" integer NOT NULL,
      "explanation" text NOT NULL,
      "is_free" boolean NOT NULL,
      "is_sample" boolean NOT NULL,
      "is_hidden" boolean NOT NULL DEFAULT false,
      CONSTRAINT "PK_08a6d4b0f49ff300bf3a0ca60ac" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE TABLE "latest_attempts" (
      "user_id" uuid NOT NULL,
      "question_id" text NOT NULL,
      "is_correct" boolean NOT NULL,
      "answered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_df00189a83ebcf6f0d45d98831a" PRIMARY KEY ("user_id", "question_id")
    )`);
    await queryRunner.query(
      `CREATE TYPE "public"."recordings_topic_enum" AS ENUM('law-and-rules', 'resident-rights', 'special-needs', 'food-service', 'medication', 'fire-safety', 'dementia-care')`,
    );
    await queryRunner.query(`CREATE TABLE "recordings" (
      "id" text NOT NULL,
      "citations" text array NOT NULL,
      "reviewed_on" date NOT NULL,
      "is_imported" boolean NOT NULL DEFAULT false,
      "retired_at" TIMESTAMP(3) WITH TIME ZONE,
      "topic" "public"."recordings_topic_enum" NOT NULL,
      "title" text NOT NULL,
      "transcript" text NOT NULL,
      "duration_seconds" integer NOT NULL,
      "is_computer_voice" boolean NOT NULL,
      "is_free" boolean NOT NULL,
      "audio" bytea NOT NULL,
      CONSTRAINT "PK_8c3247d5ee4551d59bb2115a484" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE TABLE "study_attempts" (
      "user_id" uuid NOT NULL,
      "edit_id" uuid NOT NULL,
      "question_id" text NOT NULL,
      "choice_index" smallint NOT NULL,
      "is_correct" boolean NOT NULL,
      "answered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_6871496004d82346d927e61b7fa" PRIMARY KEY ("user_id", "edit_id", "question_id")
    )`);
    await queryRunner.query(`CREATE TYPE "public"."training_modules_status_enum" AS ENUM('draft', 'published')`);
    await queryRunner.query(`CREATE TABLE "training_modules" (
      "id" text NOT NULL,
      "citations" text array NOT NULL,
      "reviewed_on" date NOT NULL,
      "is_imported" boolean NOT NULL DEFAULT false,
      "retired_at" TIMESTAMP(3) WITH TIME ZONE,
      "position" integer NOT NULL,
      "status" "public"."training_modules_status_enum" NOT NULL,
      "title" jsonb NOT NULL,
      "summary" jsonb NOT NULL,
      "lessons" jsonb NOT NULL,
      CONSTRAINT "PK_eb8283e63be7f65abc59c5d96a3" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE TABLE "assignments" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "request_id" uuid NOT NULL,
      "workspace_id" uuid NOT NULL,
      "module_id" text NOT NULL,
      "user_id" uuid,
      "due_date" date NOT NULL,
      "assigned_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      "completed_at" TIMESTAMP(3) WITH TIME ZONE,
      CONSTRAINT "PK_c54ca359535e0012b04dcbd80ee" PRIMARY KEY ("id")
    )`);
    await queryRunner.query(`CREATE INDEX "IDX_3e96b2dc80534b727b58b87b85" ON "assignments"  ("user_id")`);
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_d6d00c41880fbc1568da9be9aa" ON "assignments"  ("request_id", "workspace_id", "module_id", "user_id")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_7c874310f7ddec817c2f5068d5" ON "assignments"  ("workspace_id", "user_id", "module_id") WHERE completed_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_30c77cf363aacfe88063050b7d" ON "assignments"  ("workspace_id", "due_date", "module_id", "id")`,
    );
    await queryRunner.query(`CREATE TABLE "lesson_completions" (
      "assignment_id" uuid NOT NULL,
      "lesson_id" text NOT NULL,
      "lesson_title" jsonb NOT NULL,
      "completed_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_a5b15af76b99bf6f570e85e4a68" PRIMARY KEY ("assignment_id", "lesson_id")
    )`);
    await queryRunner.query(`CREATE TYPE "public"."purchases_status_enum" AS ENUM('paid', 'cancelled', 'refunded')`);
    await queryRunner.query(`CREATE TABLE "purchases" (
      "email_hash" text NOT NULL,
      "order_id" text NOT NULL DEFAULT '',
      "status" "public"."purchases_status_enum" NOT NULL DEFAULT 'paid',
      CONSTRAINT "PK_e6e80b55bb425ef1ed76195715d" PRIMARY KEY ("email_hash", "order_id")
    )`);
    await queryRunner.query(
      `ALTER TABLE "conversations" ADD CONSTRAINT "FK_3a9ae579e61e81cc0e989afeb4a" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "model_consents" ADD CONSTRAINT "FK_983789ff131411ce635f90041dc" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "workspaces" ADD CONSTRAINT "FK_a4d62a677ea5db875cb4fd3e2ea" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "conversation_turns" ADD CONSTRAINT "FK_3f3e491db4a4cda0b2d9ae34eff" FOREIGN KEY ("conversation_id") REFERENCES "conversations"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "conversation_turns" ADD CONSTRAINT "FK_1900e4232b7b16584f16ee614a0" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "blocks" ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "blocks" ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "claims" ADD CONSTRAINT "FK_b6f74ba5cc39c8569caf864fee9" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "claims" ADD CONSTRAINT "FK_6b6d7ad7d8c3982b44194fd542c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "license_checks" ADD CONSTRAINT "FK_07577bae273b4db95b4d2b721d9" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "license_checks" ADD CONSTRAINT "FK_27f70c912b3de5d82c79286b299" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "proof_photos" ADD CONSTRAINT "FK_62aecd85ae9a9a5b5cd055dabea" FOREIGN KEY ("claim_id") REFERENCES "claims"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "saved_contacts" ADD CONSTRAINT "FK_248db49c85a1bbbaf1c0e4d84c2" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "saved_contacts" ADD CONSTRAINT "FK_3511cc295e4f3ace351fbccaaea" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "checklist_edits" ADD CONSTRAINT "FK_aa99a56c0c660fa271bcbc9ad19" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "checklist_edits" ADD CONSTRAINT "FK_0759500720b7067994760367c0b" FOREIGN KEY ("item_id") REFERENCES "library_items"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "checklist_edits" ADD CONSTRAINT "FK_3def123efe98ec9dfd787e97002" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "law_watch_reads" ADD CONSTRAINT "FK_95fe8e4727a89ada397d303461e" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "law_watch_reads" ADD CONSTRAINT "FK_831917e06e69d3db3b6ed30ffe2" FOREIGN KEY ("item_id") REFERENCES "library_items"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "listing_access_requests" ADD CONSTRAINT "FK_0b9d30b0f5d149d3a49f5cf1d25" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "listing_access_requests" ADD CONSTRAINT "FK_049c73947be3bad57abc356a1b9" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "listings" ADD CONSTRAINT "FK_257437b47fa1afe9bd066c296aa" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "listings" ADD CONSTRAINT "FK_69d66ba91f18b3d506b13496038" FOREIGN KEY ("access_request_id") REFERENCES "listing_access_requests"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "memberships" ADD CONSTRAINT "FK_9b76ecf1dda18a6adec17fe71c4" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "memberships" ADD CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "threads" ADD CONSTRAINT "FK_5dc9fecca4e2b8d31642000d03f" FOREIGN KEY ("first_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "threads" ADD CONSTRAINT "FK_38e1c99a3d9fcdf2808c93b2ff2" FOREIGN KEY ("second_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "messages" ADD CONSTRAINT "FK_bb3af7f695d50083e6523290d41" FOREIGN KEY ("thread_id") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "messages" ADD CONSTRAINT "FK_22133395bd13b970ccd0c34ab22" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "thread_members" ADD CONSTRAINT "FK_33943cc5429c74f55f06b42eea2" FOREIGN KEY ("thread_id") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "thread_members" ADD CONSTRAINT "FK_c8b35f932d7abdf92351b041b55" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "reports" ADD CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "reports" ADD CONSTRAINT "FK_af66c04d96c3fd3ba7612fdf5e9" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "decisions" ADD CONSTRAINT "FK_2e8e9792c6a79e0ddf5b3a050d8" FOREIGN KEY ("moderator_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "decisions" ADD CONSTRAINT "FK_0f82f7d72b65f4395ea9a114fa4" FOREIGN KEY ("subject_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "decisions" ADD CONSTRAINT "FK_e4622699ccd8144b4c577dc6284" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "decisions" ADD CONSTRAINT "FK_ab99e983cc60fb9c241dd4311bc" FOREIGN KEY ("claim_id") REFERENCES "claims"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "decisions" ADD CONSTRAINT "FK_d4b4284c8ad45ed1e63bac9396b" FOREIGN KEY ("license_check_id") REFERENCES "license_checks"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "decisions" ADD CONSTRAINT "FK_3ab39b64c2bb561810688a7ae1d" FOREIGN KEY ("listing_request_id") REFERENCES "listing_access_requests"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "network_posts" ADD CONSTRAINT "FK_2fb2207064f7eef1f7158bbef62" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "network_posts" ADD CONSTRAINT "FK_37d999f675a489b7e1a870c2097" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "room_posts" ADD CONSTRAINT "FK_3abfd40996946f66e4e4f8cb706" FOREIGN KEY ("facility_id") REFERENCES "facilities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "room_posts" ADD CONSTRAINT "FK_8b4ceaae93d15034c3a27996dfe" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "legal_paragraphs" ADD CONSTRAINT "FK_8bc5e7cf7fcbef6b28598c9ffa0" FOREIGN KEY ("section_citation") REFERENCES "legal_sections"("citation") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "latest_attempts" ADD CONSTRAINT "FK_36e9cd878b83fe2f353649569b1" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "latest_attempts" ADD CONSTRAINT "FK_b4380a06d69acda89a8a72cb707" FOREIGN KEY ("question_id") REFERENCES "questions"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "study_attempts" ADD CONSTRAINT "FK_68928575b5fa028652b2726bb09" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "study_attempts" ADD CONSTRAINT "FK_988495020a0eb8cecdff7fa8206" FOREIGN KEY ("question_id") REFERENCES "questions"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "assignments" ADD CONSTRAINT "FK_8ab17ce9ce965517f7200d83c98" FOREIGN KEY ("workspace_id") REFERENCES "workspaces"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "assignments" ADD CONSTRAINT "FK_a27b75778c882eb47f906832a09" FOREIGN KEY ("module_id") REFERENCES "training_modules"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "assignments" ADD CONSTRAINT "FK_3e96b2dc80534b727b58b87b85f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "lesson_completions" ADD CONSTRAINT "FK_fadb234fcb6b4dd10b3dfea8dc5" FOREIGN KEY ("assignment_id") REFERENCES "assignments"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "lesson_completions" DROP CONSTRAINT "FK_fadb234fcb6b4dd10b3dfea8dc5"`);
    await queryRunner.query(`ALTER TABLE "assignments" DROP CONSTRAINT "FK_3e96b2dc80534b727b58b87b85f"`);
    await queryRunner.query(`ALTER TABLE "assignments" DROP CONSTRAINT "FK_a27b75778c882eb47f906832a09"`);
    await queryRunner.query(`ALTER TABLE "assignments" DROP CONSTRAINT "FK_8ab17ce9ce965517f7200d83c98"`);
    await queryRunner.query(`ALTER TABLE "study_attempts" DROP CONSTRAINT "FK_988495020a0eb8cecdff7fa8206"`);
    await queryRunner.query(`ALTER TABLE "study_attempts" DROP CONSTRAINT "FK_68928575b5fa028652b2726bb09"`);
    await queryRunner.query(`ALTER TABLE "latest_attempts" DROP CONSTRAINT "FK_b4380a06d69acda89a8a72cb707"`);
    await queryRunner.query(`ALTER TABLE "latest_attempts" DROP CONSTRAINT "FK_36e9cd878b83fe2f353649569b1"`);
    await queryRunner.query(`ALTER TABLE "legal_paragraphs" DROP CONSTRAINT "FK_8bc5e7cf7fcbef6b28598c9ffa0"`);
    await queryRunner.query(`ALTER TABLE "room_posts" DROP CONSTRAINT "FK_8b4ceaae93d15034c3a27996dfe"`);
    await queryRunner.query(`ALTER TABLE "room_posts" DROP CONSTRAINT "FK_3abfd40996946f66e4e4f8cb706"`);
    await queryRunner.query(`ALTER TABLE "network_posts" DROP CONSTRAINT "FK_37d999f675a489b7e1a870c2097"`);
    await queryRunner.query(`ALTER TABLE "network_posts" DROP CONSTRAINT "FK_2fb2207064f7eef1f7158bbef62"`);
    await queryRunner.query(`ALTER TABLE "decisions" DROP CONSTRAINT "FK_3ab39b64c2bb561810688a7ae1d"`);
    await queryRunner.query(`ALTER TABLE "decisions" DROP CONSTRAINT "FK_d4b4284c8ad45ed1e63bac9396b"`);
    await queryRunner.query(`ALTER TABLE "decisions" DROP CONSTRAINT "FK_ab99e983cc60fb9c241dd4311bc"`);
    await queryRunner.query(`ALTER TABLE "decisions" DROP CONSTRAINT "FK_e4622699ccd8144b4c577dc6284"`);
    await queryRunner.query(`ALTER TABLE "decisions" DROP CONSTRAINT "FK_0f82f7d72b65f4395ea9a114fa4"`);
    await queryRunner.query(`ALTER TABLE "decisions" DROP CONSTRAINT "FK_2e8e9792c6a79e0ddf5b3a050d8"`);
    await queryRunner.query(`ALTER TABLE "reports" DROP CONSTRAINT "FK_af66c04d96c3fd3ba7612fdf5e9"`);
    await queryRunner.query(`ALTER TABLE "reports" DROP CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead"`);
    await queryRunner.query(`ALTER TABLE "thread_members" DROP CONSTRAINT "FK_c8b35f932d7abdf92351b041b55"`);
    await queryRunner.query(`ALTER TABLE "thread_members" DROP CONSTRAINT "FK_33943cc5429c74f55f06b42eea2"`);
    await queryRunner.query(`ALTER TABLE "messages" DROP CONSTRAINT "FK_22133395bd13b970ccd0c34ab22"`);
    await queryRunner.query(`ALTER TABLE "messages" DROP CONSTRAINT "FK_bb3af7f695d50083e6523290d41"`);
    await queryRunner.query(`ALTER TABLE "threads" DROP CONSTRAINT "FK_38e1c99a3d9fcdf2808c93b2ff2"`);
    await queryRunner.query(`ALTER TABLE "threads" DROP CONSTRAINT "FK_5dc9fecca4e2b8d31642000d03f"`);
    await queryRunner.query(`ALTER TABLE "memberships" DROP CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051"`);
    await queryRunner.query(`ALTER TABLE "memberships" DROP CONSTRAINT "FK_9b76ecf1dda18a6adec17fe71c4"`);
    await queryRunner.query(`ALTER TABLE "listings" DROP CONSTRAINT "FK_69d66ba91f18b3d506b13496038"`);
    await queryRunner.query(`ALTER TABLE "listings" DROP CONSTRAINT "FK_257437b47fa1afe9bd066c296aa"`);
    await queryRunner.query(`ALTER TABLE "listing_access_requests" DROP CONSTRAINT "FK_049c73947be3bad57abc356a1b9"`);
    await queryRunner.query(`ALTER TABLE "listing_access_requests" DROP CONSTRAINT "FK_0b9d30b0f5d149d3a49f5cf1d25"`);
    await queryRunner.query(`ALTER TABLE "law_watch_reads" DROP CONSTRAINT "FK_831917e06e69d3db3b6ed30ffe2"`);
    await queryRunner.query(`ALTER TABLE "law_watch_reads" DROP CONSTRAINT "FK_95fe8e4727a89ada397d303461e"`);
    await queryRunner.query(`ALTER TABLE "checklist_edits" DROP CONSTRAINT "FK_3def123efe98ec9dfd787e97002"`);
    await queryRunner.query(`ALTER TABLE "checklist_edits" DROP CONSTRAINT "FK_0759500720b7067994760367c0b"`);
    await queryRunner.query(`ALTER TABLE "checklist_edits" DROP CONSTRAINT "FK_aa99a56c0c660fa271bcbc9ad19"`);
    await queryRunner.query(`ALTER TABLE "saved_contacts" DROP CONSTRAINT "FK_3511cc295e4f3ace351fbccaaea"`);
    await queryRunner.query(`ALTER TABLE "saved_contacts" DROP CONSTRAINT "FK_248db49c85a1bbbaf1c0e4d84c2"`);
    await queryRunner.query(`ALTER TABLE "proof_photos" DROP CONSTRAINT "FK_62aecd85ae9a9a5b5cd055dabea"`);
    await queryRunner.query(`ALTER TABLE "license_checks" DROP CONSTRAINT "FK_27f70c912b3de5d82c79286b299"`);
    await queryRunner.query(`ALTER TABLE "license_checks" DROP CONSTRAINT "FK_07577bae273b4db95b4d2b721d9"`);
    await queryRunner.query(`ALTER TABLE "claims" DROP CONSTRAINT "FK_6b6d7ad7d8c3982b44194fd542c"`);
    await queryRunner.query(`ALTER TABLE "claims" DROP CONSTRAINT "FK_b6f74ba5cc39c8569caf864fee9"`);
    await queryRunner.query(`ALTER TABLE "blocks" DROP CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0"`);
    await queryRunner.query(`ALTER TABLE "blocks" DROP CONSTRAINT "FK_74f530c6fbffc357047b263818d"`);
    await queryRunner.query(`ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"`);
    await queryRunner.query(`ALTER TABLE "conversation_turns" DROP CONSTRAINT "FK_1900e4232b7b16584f16ee614a0"`);
    await queryRunner.query(`ALTER TABLE "conversation_turns" DROP CONSTRAINT "FK_3f3e491db4a4cda0b2d9ae34eff"`);
    await queryRunner.query(`ALTER TABLE "workspaces" DROP CONSTRAINT "FK_a4d62a677ea5db875cb4fd3e2ea"`);
    await queryRunner.query(`ALTER TABLE "model_consents" DROP CONSTRAINT "FK_983789ff131411ce635f90041dc"`);
    await queryRunner.query(`ALTER TABLE "conversations" DROP CONSTRAINT "FK_3a9ae579e61e81cc0e989afeb4a"`);
    await queryRunner.query(`DROP TABLE "purchases"`);
    await queryRunner.query(`DROP TYPE "public"."purchases_status_enum"`);
    await queryRunner.query(`DROP TABLE "lesson_completions"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_30c77cf363aacfe88063050b7d"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7c874310f7ddec817c2f5068d5"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d6d00c41880fbc1568da9be9aa"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3e96b2dc80534b727b58b87b85"`);
    await queryRunner.query(`DROP TABLE "assignments"`);
    await queryRunner.query(`DROP TABLE "training_modules"`);
    await queryRunner.query(`DROP TYPE "public"."training_modules_status_enum"`);
    await queryRunner.query(`DROP TABLE "study_attempts"`);
    await queryRunner.query(`DROP TABLE "recordings"`);
    await queryRunner.query(`DROP TYPE "public"."recordings_topic_enum"`);
    await queryRunner.query(`DROP TABLE "latest_attempts"`);
    await queryRunner.query(`DROP TABLE "questions"`);
    await queryRunner.query(`DROP TYPE "public"."questions_topic_enum"`);
    await queryRunner.query(`DROP TABLE "legal_paragraphs"`);
    await queryRunner.query(`DROP TABLE "legal_sections"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_480a7312c85dbc30856b68ed43"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_b1521e3d96d2d8f666148baaf3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8b4ceaae93d15034c3a27996df"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3abfd40996946f66e4e4f8cb70"`);
    await queryRunner.query(`DROP TABLE "room_posts"`);
    await queryRunner.query(`DROP TYPE "public"."room_posts_status_enum"`);
    await queryRunner.query(`DROP TYPE "public"."room_posts_room_type_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c7b8e73d68f732e4d38a57c01e"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0890857014e0096815a8d360ed"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_37d999f675a489b7e1a870c209"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2fb2207064f7eef1f7158bbef6"`);
    await queryRunner.query(`DROP TABLE "network_posts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3e22916b929d9591a8d0df90b4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3ab39b64c2bb561810688a7ae1"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d4b4284c8ad45ed1e63bac9396"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ab99e983cc60fb9c241dd4311b"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0f82f7d72b65f4395ea9a114fa"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2e8e9792c6a79e0ddf5b3a050d"`);
    await queryRunner.query(`DROP TABLE "decisions"`);
    await queryRunner.query(`DROP TYPE "public"."decisions_target_type_enum"`);
    await queryRunner.query(`DROP TYPE "public"."decisions_action_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bf067600036fe4a807d6d7c74e"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8607783566c4379d6771d10195"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_af66c04d96c3fd3ba7612fdf5e"`);
    await queryRunner.query(`DROP TABLE "reports"`);
    await queryRunner.query(`DROP TYPE "public"."reports_status_enum"`);
    await queryRunner.query(`DROP TYPE "public"."reports_reason_enum"`);
    await queryRunner.query(`DROP TYPE "public"."reports_target_type_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ecba782a6677281bed8f19cfc4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_83b5ec1b5d82ab3686950e6128"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_64a23c458a6f7966431daacf65"`);
    await queryRunner.query(`DROP TABLE "thread_members"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_22133395bd13b970ccd0c34ab2"`);
    await queryRunner.query(`DROP TABLE "messages"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_38e1c99a3d9fcdf2808c93b2ff"`);
    await queryRunner.query(`DROP TABLE "threads"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_41c05ab184052e20a218c45b23"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a41ecb9a996cb126eff0c3183b"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c90a4c13476dc3267e6dd17461"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_9ba92b78fe676ccee32dc607fc"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7c1e2fdfed4f6838e0c05ae505"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_9b76ecf1dda18a6adec17fe71c"`);
    await queryRunner.query(`DROP TABLE "memberships"`);
    await queryRunner.query(`DROP TYPE "public"."memberships_invite_language_enum"`);
    await queryRunner.query(`DROP TYPE "public"."memberships_status_enum"`);
    await queryRunner.query(`DROP TYPE "public"."memberships_role_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_69d66ba91f18b3d506b1349603"`);
    await queryRunner.query(`DROP TABLE "listings"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_f0d21b97ac1b7c9390253777c3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_119a9b80beaeb34b16c9077997"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6a8591904f52a60925930dfbb7"`);
    await queryRunner.query(`DROP TABLE "listing_access_requests"`);
    await queryRunner.query(`DROP TYPE "public"."listing_access_requests_status_enum"`);
    await queryRunner.query(`DROP TABLE "law_watch_reads"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_256d6bbf733cbb5bab7f8a3580"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3def123efe98ec9dfd787e9700"`);
    await queryRunner.query(`DROP TABLE "checklist_edits"`);
    await queryRunner.query(`DROP TYPE "public"."checklist_edits_field_enum"`);
    await queryRunner.query(`DROP TABLE "library_items"`);
    await queryRunner.query(`DROP TYPE "public"."library_items_tier_enum"`);
    await queryRunner.query(`DROP TYPE "public"."library_items_section_enum"`);
    await queryRunner.query(`DROP TABLE "saved_contacts"`);
    await queryRunner.query(`DROP TABLE "directory_revisions"`);
    await queryRunner.query(`DROP TABLE "proof_photos"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_706b6012ecb3ef90b29d29abd9"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_64ca08919855f1fe4959c63906"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_27f70c912b3de5d82c79286b29"`);
    await queryRunner.query(`DROP TABLE "license_checks"`);
    await queryRunner.query(`DROP TYPE "public"."license_checks_status_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_f42095e8e6bf9fed79fcda7c22"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_482adad8143a60ae8329fbea79"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_76d6e1408beb5fae26a1b34c98"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6b6d7ad7d8c3982b44194fd542"`);
    await queryRunner.query(`DROP TABLE "claims"`);
    await queryRunner.query(`DROP TYPE "public"."claims_status_enum"`);
    await queryRunner.query(`DROP TYPE "public"."claims_claimant_role_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8aa6c887bed61ad10829450f2f"`);
    await queryRunner.query(`DROP TABLE "blocks"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_9df898cf1c5701e9e9d1a486b8"`);
    await queryRunner.query(`DROP TABLE "sign_in_codes"`);
    await queryRunner.query(`DROP TYPE "public"."sign_in_codes_language_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"`);
    await queryRunner.query(`DROP TABLE "sessions"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d6a22de5d00486037c49816af3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5645a68ea470548d18d02711db"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1900e4232b7b16584f16ee614a"`);
    await queryRunner.query(`DROP TABLE "conversation_turns"`);
    await queryRunner.query(`DROP TYPE "public"."conversation_turns_status_enum"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5fbb192b3f1809bf5ba133030d"`);
    await queryRunner.query(`DROP TABLE "workspaces"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c9226083e93edf2ecb4c12130f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6b599256189e4425013c82bd7c"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_82be0ba6b45aa78a05ffeb4367"`);
    await queryRunner.query(`DROP TABLE "facilities"`);
    await queryRunner.query(`DROP TYPE "public"."facilities_license_status_enum"`);
    await queryRunner.query(`DROP TABLE "search_words"`);
    await queryRunner.query(`DROP TABLE "search_terms"`);
    await queryRunner.query(`DROP TABLE "search_documents"`);
    await queryRunner.query(`DROP TYPE "public"."search_documents_kind_enum"`);
    await queryRunner.query(`DROP TABLE "model_consents"`);
    await queryRunner.query(`DROP TABLE "draft_templates"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a66925cc3b62b9b39d762c79e8"`);
    await queryRunner.query(`DROP TABLE "conversations"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_af6e622476adfbb14a1f893aee"`);
    await queryRunner.query(`DROP TABLE "users"`);
    await queryRunner.query(`DROP TYPE "public"."users_language_enum"`);
    await queryRunner.query(`DROP TYPE "public"."users_mode_enum"`);
    await queryRunner.query(`DROP TYPE "public"."users_role_enum"`);
  }
}
