-- Inserts the live event with the number @number. Its people are numbered too: 0 is the host,
-- 1 to @scannerCount are checkers, and the rest are guests, of whom the first watch the board.
WITH event AS MATERIALIZED (
    SELECT gen_random_uuid() AS event_id, @number::integer AS event_number
), people AS MATERIALIZED (
    SELECT event_id, gen_random_uuid() AS id, number, number - @scannerCount::integer AS guest_number,
           '+234803' || lpad((event_number * 1000 + number)::text, 7, '0') AS phone,
           (ARRAY['Chiamaka', 'Musa', 'Tola', 'Zainab', 'Emeka', 'Funke', 'Ebiere'])[number % 7 + 1] || ' '
               || initcap(translate(left(md5(event_number || ' ' || number), 7), '0123456789', 'aeioumnlks')) AS name
    FROM event, generate_series(0, @scannerCount::integer + @guestCount::integer) AS number
), new_users AS (
    INSERT INTO users (id, display_name, phone, created_at)
    SELECT id, name, phone, now() FROM people WHERE guest_number <= @boardViewerCount::integer
    RETURNING id
), new_sessions AS (
    INSERT INTO sessions (id, user_id, expires_at) SELECT id, id, now() + interval '10 years' FROM new_users
), new_event AS (
    INSERT INTO events (id, host_id, title, type, start_at, end_at, venue, search_text, description, invitation_message, schedule,
                        cover_pattern, theme_color, visibility, require_approval, require_ticket, status, secret, created_at)
    SELECT event_id, id, name, 'wedding', now(), now() + interval '8 hours', 'Lekki', lower(name), '', '', '[]',
           'adire-grid', '#2B3A8F', 'private', false, false, 'live', sha256(event_id::text::bytea), now() - interval '30 days'
    FROM people WHERE number = 0
), new_spray_config AS (
    INSERT INTO spray_configs (event_id, enabled, presets_kobo, min_kobo, max_kobo, hide_amounts, hide_leaderboard, public_slug, big_screen_token)
    SELECT event_id, true, '[50000, 100000, 500000]', 10000, 100000000, false, false, 'saturday' || event_number, gen_random_uuid()
    FROM event
), new_staff AS (
    INSERT INTO staff_assignments (id, event_id, phone, role, responsibility, has_opened_event, created_at)
    SELECT id, event_id, phone, 'checker', '', true, now() FROM people WHERE number BETWEEN 1 AND @scannerCount::integer
), new_devices AS (
    INSERT INTO scanner_devices (id, event_id, user_id, device_id, is_scanner_open, queued_count, last_contact_at)
    SELECT id, event_id, id, id, true, 0, now() FROM people WHERE number BETWEEN 1 AND @scannerCount::integer
), new_guests AS (
    INSERT INTO guests (id, event_id, name, search_name, phone, rsvp, replied_at, party_size, max_party_size, group_name, table_label,
                        invite_token, invite_status, is_refunded, version, created_at)
    SELECT id, event_id, name, lower(name), phone, 'accepted', now(), number % 3 + 1, 3, '', '', id, 'sent', false, guest_number, now()
    FROM people WHERE guest_number > 0
), new_list_version AS (
    INSERT INTO guest_list_versions (event_id, version) SELECT event_id, @guestCount::integer FROM event
), sprays AS MATERIALIZED (
    -- One in ten is anonymous, and each name gives four times.
    SELECT event_id, gen_random_uuid() AS payment_id, (ARRAY[20000, 50000, 100000, 500000, 2000000])[number % 5 + 1]::bigint AS amount_kobo,
           CASE WHEN number % 10 <> 0 THEN 'Guest ' || number / 4 END AS name, now() - interval '30 seconds' * number AS paid_at
    FROM event, generate_series(1, @giftCount::integer) AS number
), new_payments AS (
    INSERT INTO payments (id, event_id, kind, amount_kobo, status, payer_name, provider_ref, provider_fee_kobo, platform_fee_kobo, created_at, completed_at)
    SELECT payment_id, event_id, 'spray', amount_kobo, 'succeeded', coalesce(name, ''), payment_id, amount_kobo * 15 / 1000, amount_kobo / 50, paid_at, paid_at
    FROM sprays
    RETURNING *
), new_gifts AS (
    INSERT INTO gifts (id, event_id, payment_id, kind, amount_kobo, display_name, leaderboard_key, message, status, note_count, created_at, succeeded_at)
    SELECT gen_random_uuid(), event_id, payment_id, 'spray', amount_kobo, name, lower(name), 'Ẹ kú oríire o!', 'succeeded', 10, paid_at, paid_at
    FROM sprays
)
INSERT INTO ledger_entries (id, event_id, kind, reference_id, payment_id, source, label, gross_kobo, provider_fee_kobo,
                            platform_fee_kobo, is_fee_estimated, pending_kobo, available_kobo, created_at)
SELECT gen_random_uuid(), event_id, 'credit', id, id, kind, payer_name, amount_kobo, provider_fee_kobo,
       platform_fee_kobo, false, amount_kobo - provider_fee_kobo - platform_fee_kobo, 0, completed_at
FROM new_payments ORDER BY completed_at
