-- +goose Up
-- The version that a guest's last scan gave them. Their current version is the greater of this and guests.version.
-- An update of guests.version would add an entry to every index of guests, including the search's trigrams.
CREATE TABLE renewed_versions (
    guest_id uuid PRIMARY KEY REFERENCES guests ON UPDATE CASCADE ON DELETE CASCADE,
    event_id uuid   NOT NULL,
    version  bigint NOT NULL
);
CREATE INDEX renewed_versions_by_version ON renewed_versions (event_id, version);
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE ON renewed_versions FOR EACH ROW EXECUTE FUNCTION announce_change('guests');

-- +goose Down
UPDATE guests SET version = renewed.version FROM renewed_versions AS renewed WHERE guest_id = guests.id AND renewed.version > guests.version;
DROP TABLE renewed_versions;
