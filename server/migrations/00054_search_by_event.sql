-- +goose Up
-- The trigrams of content, each after the first 8 characters of event_id. An index on them keeps the events apart,
-- where a plain trigram index makes a search read the matches of all. See database.BuildTrigramCondition.
-- STRICT prevents inlining, so COST makes the planner use the index, or else evaluate this condition last.
CREATE FUNCTION list_event_trigrams(event_id uuid, content text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
    RETURN string_to_array(left(event_id::text, 8) || array_to_string(show_trgm(content), ',' || left(event_id::text, 8)), ',');

-- The first number in a table's label or in a search, without leading zeros. It is empty when there is none.
CREATE FUNCTION find_table_number(label text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN coalesce(substring(normalize(label, NFKD) FROM '[1-9][0-9]*'), '');

-- The character class is Unicode's category Mn below U+10000, which text.FoldForSearch removes from a search.
CREATE OR REPLACE FUNCTION fold_for_search(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(translate(regexp_replace(normalize(name, NFKD),
        '[\u0300-\u036f\u0483-\u0487\u0591-\u05bd\u05bf\u05c1-\u05c2\u05c4-\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e4'
        '\u06e7-\u06e8\u06ea-\u06ed\u0711\u0730-\u074a\u07a6-\u07b0\u07eb-\u07f3\u07fd\u0816-\u0819\u081b-\u0823\u0825-\u0827\u0829-\u082d'
        '\u0859-\u085b\u0898-\u089f\u08ca-\u08e1\u08e3-\u0902\u093a\u093c\u0941-\u0948\u094d\u0951-\u0957\u0962-\u0963\u0981\u09bc\u09c1-\u09c4\u09cd'
        '\u09e2-\u09e3\u09fe\u0a01-\u0a02\u0a3c\u0a41-\u0a42\u0a47-\u0a48\u0a4b-\u0a4d\u0a51\u0a70-\u0a71\u0a75\u0a81-\u0a82\u0abc\u0ac1-\u0ac5'
        '\u0ac7-\u0ac8\u0acd\u0ae2-\u0ae3\u0afa-\u0aff\u0b01\u0b3c\u0b3f\u0b41-\u0b44\u0b4d\u0b55-\u0b56\u0b62-\u0b63\u0b82\u0bc0\u0bcd\u0c00\u0c04'
        '\u0c3c\u0c3e-\u0c40\u0c46-\u0c48\u0c4a-\u0c4d\u0c55-\u0c56\u0c62-\u0c63\u0c81\u0cbc\u0cbf\u0cc6\u0ccc-\u0ccd\u0ce2-\u0ce3\u0d00-\u0d01'
        '\u0d3b-\u0d3c\u0d41-\u0d44\u0d4d\u0d62-\u0d63\u0d81\u0dca\u0dd2-\u0dd4\u0dd6\u0e31\u0e34-\u0e3a\u0e47-\u0e4e\u0eb1\u0eb4-\u0ebc\u0ec8-\u0ece'
        '\u0f18-\u0f19\u0f35\u0f37\u0f39\u0f71-\u0f7e\u0f80-\u0f84\u0f86-\u0f87\u0f8d-\u0f97\u0f99-\u0fbc\u0fc6\u102d-\u1030\u1032-\u1037'
        '\u1039-\u103a\u103d-\u103e\u1058-\u1059\u105e-\u1060\u1071-\u1074\u1082\u1085-\u1086\u108d\u109d\u135d-\u135f\u1712-\u1714\u1732-\u1733'
        '\u1752-\u1753\u1772-\u1773\u17b4-\u17b5\u17b7-\u17bd\u17c6\u17c9-\u17d3\u17dd\u180b-\u180d\u180f\u1885-\u1886\u18a9\u1920-\u1922'
        '\u1927-\u1928\u1932\u1939-\u193b\u1a17-\u1a18\u1a1b\u1a56\u1a58-\u1a5e\u1a60\u1a62\u1a65-\u1a6c\u1a73-\u1a7c\u1a7f\u1ab0-\u1abd\u1abf-\u1ace'
        '\u1b00-\u1b03\u1b34\u1b36-\u1b3a\u1b3c\u1b42\u1b6b-\u1b73\u1b80-\u1b81\u1ba2-\u1ba5\u1ba8-\u1ba9\u1bab-\u1bad\u1be6\u1be8-\u1be9\u1bed'
        '\u1bef-\u1bf1\u1c2c-\u1c33\u1c36-\u1c37\u1cd0-\u1cd2\u1cd4-\u1ce0\u1ce2-\u1ce8\u1ced\u1cf4\u1cf8-\u1cf9\u1dc0-\u1dff\u20d0-\u20dc\u20e1'
        '\u20e5-\u20f0\u2cef-\u2cf1\u2d7f\u2de0-\u2dff\u302a-\u302d\u3099-\u309a\ua66f\ua674-\ua67d\ua69e-\ua69f\ua6f0-\ua6f1\ua802\ua806\ua80b'
        '\ua825-\ua826\ua82c\ua8c4-\ua8c5\ua8e0-\ua8f1\ua8ff\ua926-\ua92d\ua947-\ua951\ua980-\ua982\ua9b3\ua9b6-\ua9b9\ua9bc-\ua9bd\ua9e5'
        '\uaa29-\uaa2e\uaa31-\uaa32\uaa35-\uaa36\uaa43\uaa4c\uaa7c\uaab0\uaab2-\uaab4\uaab7-\uaab8\uaabe-\uaabf\uaac1\uaaec-\uaaed\uaaf6\uabe5\uabe8'
        '\uabed\ufb1e\ufe00-\ufe0f\ufe20-\ufe2f]',
        '', 'g'), 'ɓɗƙƴƁƊƘƳ’', 'bdkybdky'''));
UPDATE gifts SET display_name = display_name WHERE search_name <> fold_for_search(display_name);
UPDATE pledges SET display_name = display_name WHERE search_name <> fold_for_search(display_name);

DROP INDEX guests_search, guests_email_search, guests_by_named_table, gifts_search;

ALTER TABLE guests ADD COLUMN search_group_name text GENERATED ALWAYS AS (fold_for_search(group_name)) STORED;

-- Every search reads the whole pending list, so its size is limited.
CREATE INDEX guests_search ON guests USING gin (
    list_event_trigrams(event_id, search_name || ' ' || search_group_name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '')) COLLATE "C"
) WITH (gin_pending_list_limit = 256);
CREATE INDEX gifts_search ON gifts USING gin (list_event_trigrams(event_id, search_name) COLLATE "C") WITH (gin_pending_list_limit = 64)
    WHERE succeeded_at IS NOT NULL;
-- The planner ignores the statistics of a partial index, and needs these to tell a common name from a rare one.
CREATE STATISTICS gifts_trigrams ON (list_event_trigrams(event_id, search_name)) FROM gifts;

CREATE INDEX guests_by_named_table ON guests (event_id, find_table_number(table_label), table_label)
    WHERE removed_at IS NULL AND table_label ~ '^0|\D';

-- +goose Down
DROP INDEX guests_search, guests_by_named_table, gifts_search;
DROP STATISTICS gifts_trigrams;
DROP FUNCTION list_event_trigrams, find_table_number;
ALTER TABLE guests DROP COLUMN search_group_name;
CREATE OR REPLACE FUNCTION fold_for_search(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(translate(regexp_replace(normalize(name, NFKD), '[\u0300-\u036f]', '', 'g'), 'ɓɗƙƴƁƊƘƳ’', 'bdkybdky'''));
UPDATE gifts SET display_name = display_name WHERE search_name <> fold_for_search(display_name);
UPDATE pledges SET display_name = display_name WHERE search_name <> fold_for_search(display_name);
CREATE INDEX guests_search ON guests USING gin (search_name gin_trgm_ops, phone gin_trgm_ops) WITH (gin_pending_list_limit = 256);
CREATE INDEX guests_email_search ON guests USING gin (email gin_trgm_ops) WITH (gin_pending_list_limit = 256) WHERE email IS NOT NULL;
CREATE INDEX guests_by_named_table ON guests (event_id, table_label) WHERE removed_at IS NULL AND table_label ~ '^0|\D';
CREATE INDEX gifts_search ON gifts USING gin (search_name gin_trgm_ops) WITH (gin_pending_list_limit = 64) WHERE succeeded_at IS NOT NULL;
