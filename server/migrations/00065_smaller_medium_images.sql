-- +goose Up
-- The size "medium" has at most 41 KB. A deleted variant is rendered again on its next request.
DELETE FROM image_variants WHERE size = 'medium' AND octet_length(jpeg) > 41000;

-- +goose Down
