-- Up Migration
-- A row outlives its account, so that a refunded receipt cannot be replayed into a new account.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('appStore', 'playStore')),
  subscription_id text NOT NULL,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  product_id text NOT NULL,
  is_trial boolean NOT NULL,
  purchased_at timestamptz NOT NULL,
  reported_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (store, subscription_id)
);
CREATE INDEX subscriptions_account_id_index ON subscriptions (account_id);

-- Down Migration
DROP TABLE subscriptions;
