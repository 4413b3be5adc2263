-- Editors change these tables directly, so constraints reject every row that the app cannot show.

CREATE TYPE career_stage AS ENUM ('student', 'licensed', 'master', 'instructor', 'consultant');
CREATE TYPE ceu_category AS ENUM (
    'general', 'chemistry', 'environment', 'harassment_prevention', 'hiv_aids', 'human_trafficking',
    'laws_and_rules', 'practice', 'safety', 'sanitation', 'workers_compensation'
);
CREATE TYPE article_collection AS ENUM ('hormones', 'habits', 'pathology');
CREATE TYPE gland AS ENUM (
    'pineal', 'pituitary', 'thyroid', 'adrenal', 'pancreas', 'ovaries', 'testes', 'skin'
);
CREATE TYPE habit AS ENUM ('sleep', 'water', 'stress', 'sun', 'consistency');
CREATE TYPE pathology_action AS ENUM ('proceed', 'modify', 'refer');
CREATE TYPE lesion_type AS ENUM (
    'macule', 'patch', 'papule', 'plaque', 'nodule', 'vesicle', 'bulla', 'pustule', 'wheal', 'cyst',
    'comedo'
);
CREATE TYPE resource_kind AS ENUM ('lesson_plan', 'rubric', 'handout', 'form', 'checklist');
CREATE TYPE source_kind AS ENUM ('official', 'secondary');

CREATE FUNCTION is_slug(value text) RETURNS boolean IMMUTABLE
    RETURN value ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(value) <= 150;

CREATE FUNCTION has_text(value text) RETURNS boolean IMMUTABLE
    RETURN value ~ '\S';

CREATE FUNCTION is_svg(value text) RETURNS boolean IMMUTABLE
    RETURN value ~ '^\s*<svg\s[^>]*viewBox=' AND xml_is_well_formed_document(value);

-- True for a one-dimensional array without null or blank elements.
CREATE FUNCTION is_list(items text[]) RETURNS boolean IMMUTABLE
    RETURN coalesce(array_ndims(items) = 1 AND array_lower(items, 1) = 1, true)
        AND NOT EXISTS (SELECT FROM unnest(items) AS item WHERE has_text(item) IS NOT TRUE);

CREATE FUNCTION list_state_codes() RETURNS text[] IMMUTABLE
    RETURN string_to_array(
        'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS '
        'MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY',
        ' '
    );

CREATE TABLE courses (
    id text PRIMARY KEY CHECK (is_slug(id)),
    title text NOT NULL CHECK (has_text(title)),
    summary text NOT NULL CHECK (has_text(summary)),
    stages career_stage[] NOT NULL CHECK (is_list(stages::text[]) AND cardinality(stages) > 0),
    category ceu_category NOT NULL DEFAULT 'general',
    ceu_hours double precision NOT NULL CHECK (ceu_hours BETWEEN 0.25 AND 40),
    accreditation_no text CHECK (has_text(accreditation_no)),
    accredited_states text[] NOT NULL DEFAULT '{}'
        CHECK (is_list(accredited_states) AND accredited_states <@ list_state_codes()),
    cover_svg text NOT NULL CHECK (is_svg(cover_svg)),
    position integer NOT NULL DEFAULT 0,
    is_published boolean NOT NULL DEFAULT false,
    CONSTRAINT accreditation_has_number_and_states
        CHECK ((accreditation_no IS NULL) = (cardinality(accredited_states) = 0))
);

CREATE TABLE lessons (
    id text PRIMARY KEY CHECK (is_slug(id)),
    course_id text NOT NULL REFERENCES courses ON DELETE CASCADE,
    position integer NOT NULL CHECK (position > 0),
    title text NOT NULL CHECK (has_text(title)),
    body text NOT NULL CHECK (has_text(body)),
    video_url text CHECK (video_url ~ '^https://\S+$'),
    is_published boolean NOT NULL DEFAULT false,
    UNIQUE (course_id, position) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE quiz_questions (
    id text PRIMARY KEY CHECK (is_slug(id)),
    course_id text NOT NULL REFERENCES courses ON DELETE CASCADE,
    prompt text NOT NULL CHECK (has_text(prompt)),
    options text[] NOT NULL CHECK (is_list(options) AND cardinality(options) BETWEEN 2 AND 6),
    correct_index integer NOT NULL,
    explanation text NOT NULL CHECK (has_text(explanation)),
    is_published boolean NOT NULL DEFAULT false,
    CONSTRAINT correct_index_is_within_options
        CHECK (correct_index >= 0 AND correct_index < cardinality(options))
);
CREATE INDEX ON quiz_questions (course_id);
COMMENT ON COLUMN quiz_questions.correct_index IS 'Zero-based index into options';

CREATE VIEW served_course_ids AS
SELECT id FROM courses
WHERE is_published
    AND EXISTS (SELECT FROM lessons WHERE course_id = courses.id AND is_published)
    AND (SELECT count(*) FROM quiz_questions WHERE course_id = courses.id AND is_published) >= 20;

CREATE TABLE articles (
    id text PRIMARY KEY CHECK (is_slug(id)),
    collection article_collection NOT NULL,
    title text NOT NULL CHECK (has_text(title)),
    summary text NOT NULL CHECK (has_text(summary)),
    body text NOT NULL CHECK (has_text(body)),
    glands gland[] NOT NULL DEFAULT '{}' CHECK (is_list(glands::text[])),
    habits habit[] NOT NULL DEFAULT '{}' CHECK (is_list(habits::text[])),
    cover_svg text NOT NULL CHECK (is_svg(cover_svg)),
    position integer NOT NULL DEFAULT 0,
    is_published boolean NOT NULL DEFAULT false
);

CREATE TABLE pathology_entries (
    id text PRIMARY KEY CHECK (is_slug(id)),
    category text NOT NULL CHECK (has_text(category)),
    name text NOT NULL CHECK (has_text(name)),
    aliases text[] NOT NULL DEFAULT '{}' CHECK (is_list(aliases)),
    summary text NOT NULL CHECK (has_text(summary)),
    appearance_light text NOT NULL CHECK (has_text(appearance_light)),
    appearance_deep text NOT NULL CHECK (has_text(appearance_deep)),
    look_alikes text[] NOT NULL DEFAULT '{}' CHECK (is_list(look_alikes)),
    is_contagious boolean NOT NULL,
    avoid text[] NOT NULL DEFAULT '{}' CHECK (is_list(avoid)),
    action pathology_action NOT NULL,
    guidance text NOT NULL CHECK (has_text(guidance)),
    lesion_types lesion_type[] NOT NULL DEFAULT '{}' CHECK (is_list(lesion_types::text[])),
    position integer NOT NULL DEFAULT 0,
    is_published boolean NOT NULL DEFAULT false
);

CREATE TABLE resources (
    id text PRIMARY KEY CHECK (is_slug(id)),
    kind resource_kind NOT NULL,
    title text NOT NULL CHECK (has_text(title)),
    summary text NOT NULL CHECK (has_text(summary)),
    body text NOT NULL CHECK (has_text(body)),
    position integer NOT NULL DEFAULT 0,
    is_published boolean NOT NULL DEFAULT false
);

CREATE TABLE diagrams (
    id text PRIMARY KEY CHECK (is_slug(id)),
    svg text NOT NULL CHECK (is_svg(svg)),
    is_published boolean NOT NULL DEFAULT false
);

CREATE TABLE state_requirements (
    state text PRIMARY KEY CHECK (state = ANY (list_state_codes())),
    hours_required double precision NOT NULL CHECK (hours_required BETWEEN 0 AND 200),
    period_months integer NOT NULL CHECK (period_months BETWEEN 1 AND 120),
    board text NOT NULL CHECK (has_text(board)),
    citation text CHECK (has_text(citation)),
    note text CHECK (has_text(note)),
    verification_note text CHECK (has_text(verification_note)),
    source_url text NOT NULL CHECK (source_url ~ '^https?://\S+$'),
    source_kind source_kind NOT NULL,
    source_year integer CHECK (source_year BETWEEN 1900 AND 2200),
    is_published boolean NOT NULL DEFAULT false
);

CREATE TABLE state_category_minimums (
    state text NOT NULL REFERENCES state_requirements ON DELETE CASCADE,
    category text NOT NULL CHECK (has_text(category)),
    hours double precision NOT NULL CHECK (hours BETWEEN 0.25 AND 200),
    topics ceu_category[] NOT NULL CHECK (is_list(topics::text[]) AND cardinality(topics) > 0),
    position integer NOT NULL DEFAULT 0,
    PRIMARY KEY (state, category)
);

-- The shape in which the server reads a state's minimums.
CREATE TYPE category_minimum AS (category text, hours double precision, topics ceu_category[]);

-- The starter items that `seed` has inserted. It skips them even after an editor deletes the row.
CREATE TABLE seeded_items (
    table_name text NOT NULL,
    id text NOT NULL,
    PRIMARY KEY (table_name, id)
);

-- Replaced by every content edit, so one small query validates a cached response. The value is
-- random because a counter would repeat after a restore from backup.
CREATE TABLE content_revision (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO content_revision DEFAULT VALUES;

-- SECURITY DEFINER lets an editor's role work without privileges on content_revision.
CREATE FUNCTION publish_content_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE content_revision SET revision = gen_random_uuid();
    PERFORM pg_notify('lamella_events', '{"type": "content_changed"}');
    RETURN NULL;
END $$;

CREATE FUNCTION reject_id_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING MESSAGE = format(
        '%s.id is immutable because progress, bookmarks and links refer to it: id=%s',
        TG_TABLE_NAME, OLD.id
    );
END $$;

DO $$
DECLARE
    tables_with_id constant text[] :=
        '{courses, lessons, quiz_questions, articles, pathology_entries, resources, diagrams}';
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY tables_with_id || '{state_requirements, state_category_minimums}' LOOP
        EXECUTE format(
            'CREATE TRIGGER publish_change BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
             FOR EACH STATEMENT EXECUTE FUNCTION publish_content_change()',
            table_name
        );
    END LOOP;
    FOREACH table_name IN ARRAY tables_with_id LOOP
        EXECUTE format(
            'CREATE TRIGGER reject_id_change BEFORE UPDATE ON %I
             FOR EACH ROW WHEN (OLD.id <> NEW.id) EXECUTE FUNCTION reject_id_change()',
            table_name
        );
    END LOOP;
END $$;
