CREATE TABLE address_sources (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL UNIQUE,
    attribution text NOT NULL
);

CREATE TABLE streets (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Absent values are empty text, so that they take part in the unique key.
    name text COLLATE "C" NOT NULL,
    city text COLLATE "C" NOT NULL,
    region text COLLATE "C" NOT NULL,
    postcode text COLLATE "C" NOT NULL,
    -- Separates streets of the same name when the data names no city.
    grid_cell integer NOT NULL,
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    -- Words of the name have weight A.
    search_vector tsvector NOT NULL,
    UNIQUE (grid_cell, name, city, region, postcode)
);
-- Without fastupdate, no search has to scan a pending list after an import.
CREATE INDEX streets_search_idx ON streets USING gin (search_vector) WITH (fastupdate = off);

-- Only the importer writes here. Foreign keys would cost a trigger call for each of millions of rows.
CREATE TABLE addresses (
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    street_id integer NOT NULL,
    source_id integer NOT NULL,
    house_number_key text COLLATE "C" NOT NULL,
    house_number text NOT NULL,
    PRIMARY KEY (street_id, house_number_key, lat, lon)
);
CREATE INDEX addresses_position_idx ON addresses USING spgist (point(lon, lat));

-- The vocabulary against which typos are corrected.
CREATE TABLE street_words (
    word text COLLATE "C" PRIMARY KEY
);
