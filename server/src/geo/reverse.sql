-- $1 lat, $2 lon, $3 lon one turn away, $4 and $5 half the box's height and width in degrees,
-- $6 the caller's session or NULL.
SELECT nearest.house_number, streets.name AS street, streets.city, streets.postcode, nearest.lat, nearest.lon,
       (SELECT country FROM active_sessions WHERE id = $6) AS session_country
FROM (
    SELECT street_id, house_number, lat, lon
    FROM addresses
    WHERE point(lon, lat) <@ box(point($2::float8 - $5::float8, $1::float8 - $4::float8), point($2 + $5, $1 + $4))
       OR point(lon, lat) <@ box(point($3::float8 - $5, $1 - $4), point($3 + $5, $1 + $4))
    -- The haversine of the central angle, which grows with the distance.
    ORDER BY sind((lat - $1) / 2) ^ 2 + cosd(lat) * cosd($1) * sind((lon - $2) / 2) ^ 2, house_number_key
    LIMIT 1
) AS nearest
JOIN streets ON streets.id = nearest.street_id
