-- +goose Up
ALTER TABLE staff_assignments
    DROP CONSTRAINT staff_assignments_role_check,
    ADD CONSTRAINT staff_assignments_role_check CHECK (role IN ('co_host', 'checker', 'vendor_manager', 'treasurer'));

-- +goose Down
DELETE FROM staff_assignments WHERE role = 'treasurer';
ALTER TABLE staff_assignments
    DROP CONSTRAINT staff_assignments_role_check,
    ADD CONSTRAINT staff_assignments_role_check CHECK (role IN ('co_host', 'checker', 'vendor_manager'));
