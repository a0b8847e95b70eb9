-- +goose Up
ALTER TABLE images
    ADD COLUMN width  integer NOT NULL DEFAULT 0,
    ADD COLUMN height integer NOT NULL DEFAULT 0;

-- The server encoded every image, so each has the same frame header, which its height and width follow.
UPDATE images
SET height = get_byte(header, marker + 4) * 256 + get_byte(header, marker + 5),
    width  = get_byte(header, marker + 6) * 256 + get_byte(header, marker + 7)
FROM (SELECT id, substring(jpeg FOR 1024) AS header FROM images) AS headers,
     position('\xffc0001108'::bytea IN header) AS marker
WHERE images.id = headers.id AND marker > 0;

CREATE TABLE image_variants (
    image_id uuid  NOT NULL REFERENCES images ON DELETE CASCADE,
    size     text  NOT NULL,
    jpeg     bytea NOT NULL,
    PRIMARY KEY (image_id, size)
);

ALTER TABLE events
    ADD COLUMN hosted_by      text    NOT NULL DEFAULT '',
    ADD COLUMN reply_by       timestamptz,
    ADD COLUMN livestream_url text    NOT NULL DEFAULT '',
    ADD COLUMN cover_width    integer NOT NULL DEFAULT 0,
    ADD COLUMN cover_height   integer NOT NULL DEFAULT 0;

UPDATE events SET cover_width = width, cover_height = height FROM images WHERE images.id = cover_image_id;

-- +goose Down
ALTER TABLE events
    DROP COLUMN hosted_by, DROP COLUMN reply_by, DROP COLUMN livestream_url, DROP COLUMN cover_width, DROP COLUMN cover_height;
DROP TABLE image_variants;
ALTER TABLE images DROP COLUMN width, DROP COLUMN height;
