import { sql, type Kysely } from "kysely"

export async function up(database: Kysely<unknown>): Promise<void> {
	await sql`
		-- Every code ever issued. Rows are never deleted, so the primary key also covers retired codes.
		CREATE TABLE member_codes (
			code text COLLATE "C" PRIMARY KEY CHECK (code ~ '^[st][2-9a-hjkmnp-z]{5}$'),
			issued_at timestamptz NOT NULL
		);

		CREATE TABLE retired_codes (
			code text COLLATE "C" PRIMARY KEY REFERENCES member_codes,
			retired_at timestamptz NOT NULL
		);

		CREATE TABLE users (
			id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
			code text COLLATE "C" NOT NULL UNIQUE REFERENCES member_codes,
			code_enabled boolean NOT NULL DEFAULT true,
			role text NOT NULL CHECK (role IN ('teacher', 'student')),
			display_name text NOT NULL,
			avatar_file_id uuid,
			plan text NOT NULL CHECK (plan IN ('free', 'standard', 'pro')),
			plan_expires_at timestamptz,
			push_enabled boolean NOT NULL DEFAULT true,
			verified boolean NOT NULL DEFAULT false,
			recovery_key_hash text COLLATE "C" NOT NULL UNIQUE,
			created_at timestamptz NOT NULL,
			CHECK ((role = 'student') = (plan = 'free'))
		);

		CREATE TABLE auth_tokens (
			token_hash text COLLATE "C" PRIMARY KEY,
			user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
			created_at timestamptz NOT NULL
		);
		CREATE INDEX ON auth_tokens (user_id);

		CREATE TABLE push_tokens (
			token text COLLATE "C" PRIMARY KEY,
			platform text NOT NULL,
			auth_token_hash text COLLATE "C" NOT NULL UNIQUE REFERENCES auth_tokens ON DELETE CASCADE
		);

		CREATE TABLE purchases (
			purchase_id text PRIMARY KEY,
			user_id uuid REFERENCES users ON DELETE SET NULL
		);
		CREATE INDEX ON purchases (user_id);

		-- Every message updates its group's row. Free space in the page keeps those updates heap-only.
		CREATE TABLE groups (
			id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
			name text NOT NULL,
			subject text,
			icon_file_id uuid,
			owner_id uuid NOT NULL REFERENCES users,
			admin_only boolean NOT NULL DEFAULT false,
			pinned_message_ids uuid[] NOT NULL DEFAULT '{}',
			revision integer NOT NULL DEFAULT 0,
			access_version integer NOT NULL DEFAULT 0,
			created_at timestamptz NOT NULL
		) WITH (fillfactor = 50);
		CREATE INDEX ON groups (owner_id);

		CREATE TABLE memberships (
			group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
			user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
			role text NOT NULL CHECK (role IN ('owner', 'admin', 'member')),
			promoted_revision integer,
			muted_until timestamptz,
			removed boolean NOT NULL DEFAULT false,
			last_read_sequence integer NOT NULL DEFAULT 0,
			added_by_user_id uuid REFERENCES users ON DELETE SET NULL,
			joined_at timestamptz NOT NULL,
			PRIMARY KEY (group_id, user_id)
		);
		CREATE INDEX ON memberships (user_id);
		CREATE INDEX ON memberships (added_by_user_id) WHERE added_by_user_id IS NOT NULL;

		CREATE TABLE files (
			id uuid PRIMARY KEY,
			purpose text NOT NULL CHECK (purpose IN ('attachment', 'avatar', 'icon')),
			group_id uuid REFERENCES groups ON DELETE CASCADE,
			uploader_id uuid REFERENCES users ON DELETE SET NULL,
			kind text NOT NULL,
			file_name text NOT NULL,
			mime_type text NOT NULL,
			size_bytes integer NOT NULL,
			created_at timestamptz NOT NULL,
			CHECK ((purpose = 'avatar') = (group_id IS NULL))
		);
		CREATE INDEX ON files (group_id);
		CREATE INDEX ON files (uploader_id);
		ALTER TABLE users ADD FOREIGN KEY (avatar_file_id) REFERENCES files ON DELETE SET NULL;
		CREATE INDEX ON users (avatar_file_id) WHERE avatar_file_id IS NOT NULL;
		ALTER TABLE groups ADD FOREIGN KEY (icon_file_id) REFERENCES files ON DELETE SET NULL;
		CREATE INDEX ON groups (icon_file_id) WHERE icon_file_id IS NOT NULL;

		-- Bytes on disk that no files row refers to: deleted files and unfinished uploads.
		CREATE TABLE pending_file_deletions (
			file_id uuid PRIMARY KEY,
			due_at timestamptz NOT NULL DEFAULT '-infinity'
		);
		CREATE FUNCTION enqueue_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			INSERT INTO pending_file_deletions (file_id) VALUES (OLD.id);
			RETURN NULL;
		END $$;
		CREATE TRIGGER enqueue_file_deletion AFTER DELETE ON files
			FOR EACH ROW EXECUTE FUNCTION enqueue_file_deletion();

		CREATE TABLE messages (
			id uuid NOT NULL UNIQUE,
			group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
			sequence integer NOT NULL,
			changed_revision integer NOT NULL,
			sent_at timestamptz NOT NULL,
			sender_id uuid REFERENCES users,
			attachment_id uuid CONSTRAINT messages_attachment_fkey REFERENCES files,
			deleted boolean NOT NULL DEFAULT false,
			client_id text COLLATE "C" NOT NULL,
			text text,
			PRIMARY KEY (group_id, sequence),
			CONSTRAINT messages_client_id_key UNIQUE (sender_id, group_id, client_id)
		);
		CREATE INDEX ON messages (group_id, changed_revision);
		CREATE UNIQUE INDEX messages_attachment_key ON messages (attachment_id)
			WHERE attachment_id IS NOT NULL;

		CREATE TABLE quotas (
			key text COLLATE "C" PRIMARY KEY,
			used_points integer NOT NULL,
			expires_at timestamptz NOT NULL
		);
	`.execute(database)
}
