export const chargeSearch = String.raw`
  -- The SQL counterpart of foldText in the domain rules: no case and no accents.
  create function fold_text(value text) returns text language sql immutable parallel safe
    return replace(replace(replace(replace(
      translate(
        lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g')),
        'łøđðıς', 'loddiσ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');

  -- Stored, because folding each row during a search is about 20 times slower.
  alter table charges add search_text text not null
    generated always as (fold_text(reason || ' ' || coalesce(note, ''))) stored;
`;
