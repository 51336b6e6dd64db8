-- Those of $1 that are indexed words, and those of $2 that begin one.
SELECT word AS "edit!" FROM street_words WHERE word = ANY($1)
UNION
SELECT edit FROM unnest($2::text[]) AS edit
WHERE (SELECT word FROM street_words WHERE word >= edit ORDER BY word LIMIT 1) ^@ edit
