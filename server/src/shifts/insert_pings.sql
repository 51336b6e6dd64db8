-- Authorizes, stores and publishes a batch of pings in one round trip.
-- Returns no row unless session $1 belongs to the active user of shift $2.
-- $3 to $6 are the pings' columns, $7 the latest acceptable time,
-- $8 the longest open shift and $9 the notification channel.
WITH shift AS (
    SELECT shifts.id, shifts.business_id, shifts.user_id, shifts.started_at, shifts.ended_at
    FROM active_sessions JOIN shifts USING (user_id)
    WHERE active_sessions.id = $1 AND shifts.id = $2
), inserted AS (
    INSERT INTO location_pings (shift_id, at, lat, lon, accuracy_m)
    SELECT shift.id, ping.at, ping.lat, ping.lon, ping.accuracy_m
    FROM shift, unnest($3::timestamptz[], $4::float8[], $5::float8[], $6::float8[]) AS ping (at, lat, lon, accuracy_m)
    WHERE ping.at BETWEEN shift.started_at AND least($7, coalesce(shift.ended_at, shift.started_at + $8::interval))
    ON CONFLICT DO NOTHING
    RETURNING at, lat, lon, accuracy_m
)
SELECT (SELECT count(*) FROM inserted) AS "accepted_count!",
       (SELECT pg_notify($9, json_build_object(
                   'businessId', shift.business_id,
                   'event', json_build_object(
                       'type', 'position', 'userId', shift.user_id, 'shiftId', shift.id,
                       'position', json_build_object('lat', lat, 'lon', lon, 'accuracyM', accuracy_m, 'at', at))
               )::text)::text
        FROM (SELECT * FROM inserted ORDER BY at DESC LIMIT 1) newest
        -- The statement's snapshot excludes its own rows, so this is the previous newest ping.
        WHERE shift.ended_at IS NULL
          AND newest.at > coalesce((SELECT max(at) FROM location_pings WHERE shift_id = $2), '-infinity')
       ) AS notification
FROM shift
