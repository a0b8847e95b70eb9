-- +goose Up
-- Deleting a draft deletes the rows that a draft can have. The tables that record money still refuse it.
ALTER TABLE staff_assignments DROP CONSTRAINT staff_assignments_event_id_fkey,
    ADD CONSTRAINT staff_assignments_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE guest_list_versions DROP CONSTRAINT guest_list_versions_event_id_fkey,
    ADD CONSTRAINT guest_list_versions_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE guests DROP CONSTRAINT guests_event_id_fkey,
    ADD CONSTRAINT guests_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE card_batches DROP CONSTRAINT card_batches_event_id_fkey,
    ADD CONSTRAINT card_batches_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE scans DROP CONSTRAINT scans_event_id_fkey,
    ADD CONSTRAINT scans_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE scanner_devices DROP CONSTRAINT scanner_devices_event_id_fkey,
    ADD CONSTRAINT scanner_devices_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE bank_accounts DROP CONSTRAINT bank_accounts_event_id_fkey,
    ADD CONSTRAINT bank_accounts_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE spray_configs DROP CONSTRAINT spray_configs_event_id_fkey,
    ADD CONSTRAINT spray_configs_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE ticket_tiers DROP CONSTRAINT ticket_tiers_event_id_fkey,
    ADD CONSTRAINT ticket_tiers_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE funds DROP CONSTRAINT funds_event_id_fkey,
    ADD CONSTRAINT funds_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE registry_items DROP CONSTRAINT registry_items_event_id_fkey,
    ADD CONSTRAINT registry_items_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE vendors DROP CONSTRAINT vendors_event_id_fkey,
    ADD CONSTRAINT vendors_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE event_reports DROP CONSTRAINT event_reports_event_id_fkey,
    ADD CONSTRAINT event_reports_event_id_fkey FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE scan_voids DROP CONSTRAINT scan_voids_event_id_scan_id_fkey,
    ADD CONSTRAINT scan_voids_event_id_scan_id_fkey FOREIGN KEY (event_id, scan_id) REFERENCES scans ON DELETE CASCADE;

-- +goose Down
ALTER TABLE staff_assignments DROP CONSTRAINT staff_assignments_event_id_fkey,
    ADD CONSTRAINT staff_assignments_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE guest_list_versions DROP CONSTRAINT guest_list_versions_event_id_fkey,
    ADD CONSTRAINT guest_list_versions_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE guests DROP CONSTRAINT guests_event_id_fkey,
    ADD CONSTRAINT guests_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE card_batches DROP CONSTRAINT card_batches_event_id_fkey,
    ADD CONSTRAINT card_batches_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE scans DROP CONSTRAINT scans_event_id_fkey,
    ADD CONSTRAINT scans_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE scanner_devices DROP CONSTRAINT scanner_devices_event_id_fkey,
    ADD CONSTRAINT scanner_devices_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE bank_accounts DROP CONSTRAINT bank_accounts_event_id_fkey,
    ADD CONSTRAINT bank_accounts_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE spray_configs DROP CONSTRAINT spray_configs_event_id_fkey,
    ADD CONSTRAINT spray_configs_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE ticket_tiers DROP CONSTRAINT ticket_tiers_event_id_fkey,
    ADD CONSTRAINT ticket_tiers_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE funds DROP CONSTRAINT funds_event_id_fkey,
    ADD CONSTRAINT funds_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE registry_items DROP CONSTRAINT registry_items_event_id_fkey,
    ADD CONSTRAINT registry_items_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE vendors DROP CONSTRAINT vendors_event_id_fkey,
    ADD CONSTRAINT vendors_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE event_reports DROP CONSTRAINT event_reports_event_id_fkey,
    ADD CONSTRAINT event_reports_event_id_fkey FOREIGN KEY (event_id) REFERENCES events;
ALTER TABLE scan_voids DROP CONSTRAINT scan_voids_event_id_scan_id_fkey,
    ADD CONSTRAINT scan_voids_event_id_scan_id_fkey FOREIGN KEY (event_id, scan_id) REFERENCES scans;
