CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Names are schema-qualified because pg_restore runs with an empty search_path.
-- A function that cannot be inlined is in PL/pgSQL, which keeps its plans. An SQL body is planned in each statement.
CREATE FUNCTION normalize_text(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, value));
END $$;

-- Formats a timestamp inside a JSON value as Date.prototype.toISOString does.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Layout required by @socket.io/postgres-adapter for payloads over 8,000 bytes.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- Layout required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Cartesian point in kilometres on a sphere of the Earth's mean radius. The operator <-> gives the chord length.
-- Replaces the earthdistance extension, which needs a superuser and fails under pg_restore's empty search_path.
-- Adding 360 prevents an underflow error for a subnormal lng.
CREATE FUNCTION to_position(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371.0088 * cosd(lat) * cosd(lng),
  6371.0088 * cosd(lat) * sind(lng + 360),
  6371.0088 * sind(lat)
]);

-- Web Mercator coordinates on a grid of 2^30 by 2^30.
CREATE FUNCTION to_mercator_x(lng double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN least(floor((lng + 180) / 360 * 2 ^ 30), 2 ^ 30 - 1);

CREATE FUNCTION to_mercator_y(lat double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN floor((pi() - asinh(tand(greatest(-85.051128, least(85.051128, lat))))) / (2 * pi()) * 2 ^ 30);

-- Roll-up for clusters at low zoom. A layer is a table ('sites') or one type of its rows ('sites/wreck').
-- mercator_x and mercator_y are the north-west corner of a cell that is 64 px wide at the row's zoom.
CREATE TABLE map_cells (
  layer text NOT NULL,
  zoom smallint NOT NULL,
  mercator_x integer NOT NULL,
  mercator_y integer NOT NULL,
  place_count integer NOT NULL,
  x_sum bigint NOT NULL,
  y_sum bigint NOT NULL,
  square_sum numeric NOT NULL,
  PRIMARY KEY (layer, zoom, mercator_x, mercator_y)
);

-- The trigger argument is a query of the added (weight 1) and removed (weight -1) positions.
CREATE FUNCTION update_map_cells() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($query$
    INSERT INTO map_cells AS cell
    SELECT layer, zoom, x >> (28 - zoom) << (28 - zoom), y >> (28 - zoom) << (28 - zoom),
      sum(weight), sum(weight * x), sum(weight * y), sum(weight * (x::bigint * x + y::bigint * y))
    FROM (%s) AS changes (x, y, type, weight), unnest(ARRAY[$1, $1 || '/' || type]) AS layer,
      unnest(ARRAY[3, 6, 9]) AS zoom
    WHERE x IS NOT NULL
    GROUP BY 1, 2, 3, 4
    HAVING (sum(weight), sum(weight * x), sum(weight * y), sum(weight * (x::bigint * x + y::bigint * y))) <> (0, 0, 0, 0)
    ORDER BY 1, 2, 3, 4
    ON CONFLICT (layer, zoom, mercator_x, mercator_y) DO UPDATE SET
      place_count = cell.place_count + excluded.place_count, x_sum = cell.x_sum + excluded.x_sum,
      y_sum = cell.y_sum + excluded.y_sum, square_sum = cell.square_sum + excluded.square_sum
  $query$, TG_ARGV[0]) USING TG_TABLE_NAME::text;
  RETURN NULL;
END $$;

-- Indexes a table's mercator_x and mercator_y columns and keeps its map_cells rows current.
-- A row whose mercator_x is null is not on the map.
-- The index includes filter_columns, so that filtered clusters, which cannot use map_cells, read no table rows.
CREATE PROCEDURE add_map_layer(table_name text, filter_columns text) LANGUAGE plpgsql AS $$
DECLARE
  added_query text := 'SELECT mercator_x, mercator_y, type, 1 FROM new_rows';
  removed_query text := 'SELECT mercator_x, mercator_y, type, -1 FROM old_rows';
BEGIN
  EXECUTE format($statements$
    CREATE INDEX ON %1$I (mercator_x, mercator_y) INCLUDE (%5$s);
    CREATE TRIGGER insert_map_cells AFTER INSERT ON %1$I REFERENCING NEW TABLE AS new_rows
    EXECUTE FUNCTION update_map_cells(%2$L);
    CREATE TRIGGER delete_map_cells AFTER DELETE ON %1$I REFERENCING OLD TABLE AS old_rows
    EXECUTE FUNCTION update_map_cells(%3$L);
    CREATE TRIGGER update_map_cells AFTER UPDATE ON %1$I REFERENCING NEW TABLE AS new_rows OLD TABLE AS old_rows
    EXECUTE FUNCTION update_map_cells(%4$L);
  $statements$, table_name, added_query, removed_query, added_query || ' UNION ALL ' || removed_query, filter_columns);
END $$;
