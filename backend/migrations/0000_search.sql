-- What the inbox's search indexes: every pair of neighbouring characters, and the last one alone.
-- Unlike trigrams, pairs serve any script under any locale, and searches of one or two letters.
CREATE FUNCTION letter_pairs(words text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
RETURN array_to_tsvector(array(
  SELECT a || coalesce(b, '') FROM unnest(string_to_array(words, NULL), string_to_array(substr(words, 2), NULL)) pairs(a, b)
));
