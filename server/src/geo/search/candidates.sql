-- $1 tsquery, $2 house number key or its prefix, $3 and $4 lat and lon of the business or NULL.
WITH nearest_streets AS (
    SELECT id, name, city, postcode,
           -- Proportional to the squared distance; exact enough to order streets.
           (lat - $3::float8) ^ 2 + (least(abs(lon - $4::float8), 360 - abs(lon - $4)) * cosd($3)) ^ 2 AS distance
    FROM streets
    WHERE search_vector @@ (SELECT $1::text::tsquery)
    ORDER BY distance
    LIMIT 200
)
SELECT street.name AS "street!", street.city AS "city!", street.postcode AS "postcode!",
       address.house_number AS "house_number!", address.house_number_key AS "house_number_key!",
       address.lat AS "lat!", address.lon AS "lon!",
       (SELECT attribution FROM address_sources WHERE id = address.source_id) AS "attribution!"
FROM nearest_streets AS street
CROSS JOIN LATERAL (
    SELECT DISTINCT ON (house_number_key) house_number_key, house_number, lat, lon, source_id
    FROM addresses
    WHERE street_id = street.id AND house_number_key >= $2 AND house_number_key < $2 || '~'
    ORDER BY house_number_key
    LIMIT 4
) AS address
ORDER BY address.house_number_key = $2 DESC, street.distance
LIMIT 40
