// Each entry upgrades the schema by one version. Append to the list; never edit a released entry.
// Value ranges are validated by the domain schemas, not by SQL constraints.
export const MIGRATIONS = [
  `
  CREATE TABLE sake (
    id TEXT PRIMARY KEY NOT NULL,
    brand_name TEXT NOT NULL,
    brand_name_reading TEXT,
    type TEXT,
    style_codes TEXT NOT NULL,
    brewery TEXT,
    prefecture TEXT,
    polishing_ratio INTEGER,
    sake_meter_value REAL,
    acidity REAL,
    amino_acidity REAL,
    alcohol_pct REAL,
    rice_variety TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    duplicate_key TEXT NOT NULL,
    label_notes TEXT
  );
  CREATE INDEX sake_by_duplicate_key ON sake (duplicate_key);

  CREATE TABLE review (
    id TEXT PRIMARY KEY NOT NULL,
    sake_id TEXT NOT NULL REFERENCES sake (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    tasted_on TEXT NOT NULL,
    temperature TEXT NOT NULL,
    clarity TEXT,
    hue TEXT,
    aroma_intensity INTEGER,
    sweetness INTEGER,
    acidity_felt INTEGER,
    umami INTEGER,
    aftertaste INTEGER,
    overall INTEGER,
    place TEXT,
    food_pairing TEXT,
    condition TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    step_index INTEGER NOT NULL,
    prompt_postponed_until TEXT,
    search_text TEXT NOT NULL,
    comment TEXT
  );
  CREATE INDEX review_by_sake_and_order ON review (sake_id, tasted_on, created_at, id);
  CREATE INDEX review_by_sake_and_status ON review (sake_id, status, tasted_on);
  CREATE INDEX saved_review_search_text ON review (sake_id, status, search_text) WHERE status = 'saved';
  CREATE INDEX draft_by_age ON review (updated_at) WHERE status = 'draft';

  CREATE TABLE aroma_type (
    code TEXT PRIMARY KEY NOT NULL,
    family TEXT NOT NULL,
    label TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE review_aroma (
    review_id TEXT NOT NULL REFERENCES review (id) ON DELETE CASCADE,
    aroma_code TEXT NOT NULL REFERENCES aroma_type (code),
    PRIMARY KEY (review_id, aroma_code)
  ) WITHOUT ROWID;

  CREATE TABLE photo (
    id TEXT PRIMARY KEY NOT NULL,
    sake_id TEXT REFERENCES sake (id) ON DELETE CASCADE,
    review_id TEXT REFERENCES review (id) ON DELETE CASCADE,
    file_path TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    position INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    CHECK ((sake_id IS NULL) <> (review_id IS NULL))
  );
  CREATE INDEX photo_by_sake ON photo (sake_id, position);
  CREATE INDEX photo_by_review ON photo (review_id, position);

  -- Unsaved values of Sake Edit and of an edited saved review. A new sake has neither parent.
  CREATE TABLE form_snapshot (
    record_id TEXT PRIMARY KEY NOT NULL,
    form_type TEXT NOT NULL,
    sake_id TEXT REFERENCES sake (id) ON DELETE CASCADE,
    review_id TEXT REFERENCES review (id) ON DELETE CASCADE,
    values_json TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  `,
]
