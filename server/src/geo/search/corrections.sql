-- Those of $1 that are indexed words. If none of them is in $2, also those of $2 that begin one.
-- A join looks each edit up once; `= ANY` can compare every word with every edit.
WITH known_edits AS (
    SELECT edit FROM unnest($1::text[]) AS edit JOIN street_words ON word = edit
)
SELECT edit AS "edit!" FROM known_edits
UNION
SELECT edit FROM unnest($2::text[]) AS edit
WHERE NOT EXISTS (SELECT FROM known_edits WHERE edit = ANY($2))
  AND (SELECT word FROM street_words WHERE word >= edit ORDER BY word LIMIT 1) ^@ edit
