/**
 * The script at index N upgrades the schema from `user_version` N to N + 1. Append a script to
 * change the schema; never edit one that has been released.
 *
 * No `site_id` has a foreign key, because built-in sites have no rows.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE custom_sites (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    style TEXT NOT NULL,
    city TEXT NOT NULL,
    state_code TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    year_completed INTEGER,
    description TEXT NOT NULL,
    typical_feature_ids_json TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL,
    visit_date TEXT NOT NULL,
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
    notes TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE visit_photos (
    id TEXT PRIMARY KEY,
    visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
    file_uri TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    UNIQUE (visit_id, sort_order)
  ) STRICT;

  CREATE TABLE visit_features (
    visit_id TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
    feature_id TEXT NOT NULL,
    PRIMARY KEY (visit_id, feature_id)
  ) STRICT;

  CREATE TABLE visit_drafts (
    draft_key TEXT PRIMARY KEY,
    site_id TEXT NOT NULL,
    visit_id TEXT REFERENCES visits ON DELETE CASCADE,
    draft_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE earned_badges (
    badge_id TEXT PRIMARY KEY,
    earned_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE bookmarks (
    site_id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    origin_json TEXT NOT NULL,
    destination_json TEXT NOT NULL,
    corridor_radius_miles INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE trip_stops (
    trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    site_id TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    PRIMARY KEY (trip_id, site_id)
  ) STRICT;
  `,
]
