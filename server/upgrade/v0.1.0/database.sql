-- pg_dump of a database that commit 7a20294 (0.1.0) wrote. Never edit it.
CREATE SCHEMA drizzle;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE TYPE public.entry_status AS ENUM (
    'pending',
    'confirmed',
    'rejected'
);
CREATE TYPE public.entry_type AS ENUM (
    'earn',
    'redeem'
);
CREATE TYPE public.locale AS ENUM (
    'en',
    'fr',
    'fr-CA'
);
CREATE TYPE public.offer_kind AS ENUM (
    'corporate',
    'coupon'
);
CREATE FUNCTION public.follow_ledger() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
DECLARE
  change record;
BEGIN
  IF TG_OP = 'DELETE' THEN
    RAISE EXCEPTION 'ledger entries are final';
  END IF;
  IF TG_OP = 'UPDATE' THEN
    IF EXISTS (SELECT FROM old_entries WHERE status <> 'pending') THEN
      RAISE EXCEPTION 'ledger entries are final';
    END IF;
    FOR change IN SELECT wallet_id, sum(points) AS pending FROM old_entries GROUP BY wallet_id LOOP
      UPDATE wallets SET pending_points = pending_points - change.pending WHERE id = change.wallet_id;
    END LOOP;
  END IF;
  FOR change IN
    SELECT wallet_id,
      coalesce(sum(points) FILTER (WHERE status = 'confirmed'), 0) AS confirmed,
      coalesce(sum(points) FILTER (WHERE status = 'pending'), 0) AS pending
    FROM new_entries GROUP BY wallet_id
  LOOP
    UPDATE wallets
    SET balance_points = balance_points + change.confirmed,
      pending_points = pending_points + change.pending
    WHERE id = change.wallet_id;
  END LOOP;
  RETURN NULL;
END $$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.applied_reports (
    digest text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.clicks (
    ref text NOT NULL,
    wallet_id uuid NOT NULL,
    merchant_id uuid NOT NULL,
    rate_basis_points integer NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.companies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name_key text NOT NULL,
    name text NOT NULL,
    country text
);
CREATE TABLE public.company_domains (
    domain text NOT NULL,
    company_id uuid NOT NULL
);
CREATE TABLE public.gift_card_orders (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    wallet_id uuid NOT NULL,
    idempotency_key text NOT NULL,
    card_id bigint NOT NULL,
    entry_id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.gift_card_products (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    brand_key text NOT NULL,
    brand text NOT NULL,
    category text NOT NULL,
    denominations integer[] NOT NULL
);
CREATE TABLE public.gift_cards (
    id bigint NOT NULL,
    product_id uuid NOT NULL,
    code_hash text NOT NULL,
    sealed text NOT NULL,
    denomination integer NOT NULL,
    expires_on date NOT NULL,
    issued boolean DEFAULT false NOT NULL,
    CONSTRAINT gift_cards_have_value CHECK ((denomination > 0))
);
ALTER TABLE public.gift_cards ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.gift_cards_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.instance (
    singleton boolean DEFAULT true NOT NULL,
    secret_fingerprint text NOT NULL,
    catalog_version integer DEFAULT 0 NOT NULL,
    CONSTRAINT instance_one_row CHECK (singleton)
);
CREATE TABLE public.ledger_entries (
    id bigint NOT NULL,
    wallet_id uuid NOT NULL,
    type public.entry_type NOT NULL,
    status public.entry_status NOT NULL,
    points bigint NOT NULL,
    click_ref text,
    merchant_id uuid,
    order_key text,
    amount_paise bigint,
    rate_basis_points integer,
    product_id uuid,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    confirmed_at timestamp with time zone,
    CONSTRAINT ledger_entry_is_whole CHECK (
CASE type
    WHEN 'earn'::public.entry_type THEN ((points >= 0) AND (num_nulls(click_ref, merchant_id, order_key, amount_paise, rate_basis_points) = 0))
    ELSE ((points < 0) AND (status = 'confirmed'::public.entry_status) AND (product_id IS NOT NULL))
END)
);
ALTER TABLE public.ledger_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.merchants (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name_key text NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    category_key text NOT NULL,
    url text,
    logo_url text,
    rate_basis_points integer,
    tracking_url_template text,
    CONSTRAINT merchants_rate_is_tracked CHECK (((rate_basis_points IS NULL) OR (((rate_basis_points >= 1) AND (rate_basis_points <= 10000)) AND (tracking_url_template IS NOT NULL))))
);
CREATE TABLE public.offers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    ref_key text NOT NULL,
    merchant_id uuid NOT NULL,
    kind public.offer_kind NOT NULL,
    title text NOT NULL,
    discount_text text NOT NULL,
    terms text,
    code text,
    url text NOT NULL,
    starts_on date,
    expires_on date NOT NULL,
    verified_on date NOT NULL,
    listed_on date GENERATED ALWAYS AS (COALESCE(starts_on, verified_on)) STORED NOT NULL,
    company_ids uuid[] NOT NULL,
    search_text text NOT NULL,
    search_grams smallint[] NOT NULL
);
ALTER TABLE public.offers ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.offers_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.rate_counters (
    key_hash text NOT NULL,
    uses integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    generation integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    wallet_id uuid NOT NULL,
    email text NOT NULL,
    locale public.locale NOT NULL,
    deletion_requested_at timestamp with time zone
);
CREATE TABLE public.wallets (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    balance_points bigint DEFAULT 0 NOT NULL,
    pending_points bigint DEFAULT 0 NOT NULL,
    CONSTRAINT wallets_not_overdrawn CHECK (((balance_points >= 0) AND (pending_points >= 0)))
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, 'fc27e97b9a61877f7f59d59a69c8c0bd2cd3271bc44b9f208800ed458d18a10b', 1799119604988),
	(2, 'f5e293bee6f83145e1ffd3b75cbdda1e93d0c8fce71034929d0ecea1adaa8e42', 1799119605779),
	(3, 'c8b2571e65728307c41192f23206054975d8655244681be5e65534d10aa77e83', 1799119606563);
INSERT INTO public.applied_reports VALUES
	('EMKmKERnAeayUUWaI1wws4rb_gbl79HsL-kLZ2_tvNE', '2027-01-05 06:43:37.813372+00'),
	('5U3uc2_Kon2CV25Wwe3lgnEOsxSUkh_T07HGD17q7T4', '2027-01-05 06:43:37.825234+00');
INSERT INTO public.clicks VALUES
	('q8k48dxkdipptx0jbny6', '45e80c3b-29d4-4b81-8040-a7a9dd90d890', '80fd95f5-4714-42be-a658-efed58720bf3', 500, '2027-01-05 06:43:37.794979+00'),
	('bhiou478fc9gspzsypbr', 'ccd31167-07db-4755-9362-3ecdfe755c36', '09391cfe-ebbb-4ae0-b96a-de1f45419ab3', 230, '2027-01-05 06:43:37.802385+00'),
	('m3fituxmpxxder2l5u89', '627a79d8-67f1-41c2-94e3-287c19c3956e', '09391cfe-ebbb-4ae0-b96a-de1f45419ab3', 230, '2027-01-05 06:43:37.80912+00');
INSERT INTO public.companies VALUES
	('c69c97d9-8618-42c7-b1ac-dba6ab98626a', 'acme', 'Acme', 'IN'),
	('96eea33a-3499-49b0-8724-90a420f33cba', 'globex', 'Globex', 'CA');
INSERT INTO public.company_domains VALUES
	('acme.example', 'c69c97d9-8618-42c7-b1ac-dba6ab98626a'),
	('globex.example', '96eea33a-3499-49b0-8724-90a420f33cba');
INSERT INTO public.gift_card_orders VALUES
	('c4b7b28f-7b84-476a-b005-c6f2418549e9', '45e80c3b-29d4-4b81-8040-a7a9dd90d890', 'first-card', 1, 9, '2027-01-05 06:43:37.840221+00');
INSERT INTO public.gift_card_products VALUES
	('7ea51f5f-9e79-4d7d-93b0-6d2b79f3e3f7', 'fulo', 'Fulo', 'Fuel', '{500}'),
	('5e703726-8b0a-42bf-a99a-2d406f9412c8', 'fuelo', 'Fuelo', 'Fuel', '{500}');
INSERT INTO public.gift_cards OVERRIDING SYSTEM VALUE VALUES
	(2, '5e703726-8b0a-42bf-a99a-2d406f9412c8', 'RyZCsaiR7G8UCSpZbKUn11lUS_4c79FEoM8o-actxXQ', 'mVovuFxa1n1oEuu5wCBpomWcIAqKDZ1++3uaE+D+tmrvlufW3Tz412uYvcro73vbQ7bOPTnyvcD8lMq6J8cx3EbOrgk=', 500, '2099-12-31', false),
	(3, '5e703726-8b0a-42bf-a99a-2d406f9412c8', '6LGJ7wTPdu_rs1lA6i0VYJ_kEXEG0yFexDnUj7_wMqg', 'HDM7h5wpb/Otl+wq8Hp/MqN6bcLvXmXT5pMDWGOEUYuuWVhhCyluKQhH+fd0yoGw2ckItuqFoHjWYC19N3wIhkH5', 500, '2099-12-31', false),
	(4, '5e703726-8b0a-42bf-a99a-2d406f9412c8', 'Fqu5KjD1cRpb8mOBtv0UMLk6ATsTUryn-UqJwUkQVdc', 'NbfF0M6AzpYVO7plJuH01hjUWme1ojVs2G71gpLdjSdXalsJfaXMHMe3POc6c4yRwupsqm4bpUKhBA==', 500, '2099-12-31', false),
	(6, '7ea51f5f-9e79-4d7d-93b0-6d2b79f3e3f7', 'FPHcPwpgRtsOz7OStiiZmJudNoc1w3ejrM9QpEs2Akg', 'JxDEy/QHq7Qr+wZnkN5YGNOZE7UoikSyDcyMhl6/vAILJWc4+23UU+4q5e+EBeMnKiF9dQLFqE+JQCqrk9q8', 500, '2099-12-31', false),
	(7, '7ea51f5f-9e79-4d7d-93b0-6d2b79f3e3f7', 'Fqu5KjD1cRpb8mOBtv0UMLk6ATsTUryn-UqJwUkQVdc', '/h5jsxaxWzo7/NReTiGxrhDR86gugyTWlOeOwJ9BfH9clZMXmdjiLaQOVbVbSAaWRTd63Z81fBSepw==', 500, '2099-12-31', false),
	(5, '5e703726-8b0a-42bf-a99a-2d406f9412c8', 'ASSQZgvY6fjhtMWqjGvo40Pw3aJxpSV8W2CMX5ieMNo', 's9Yam/kJ5bP2w5Fgw25VYWySR29gd6O4yn3H7ph3zwol9NRLHQLyehHcduNbb6dyfgmf4Zn1skCy3qFAdFo=', 500, '2027-01-05', false),
	(1, '5e703726-8b0a-42bf-a99a-2d406f9412c8', 'FPHcPwpgRtsOz7OStiiZmJudNoc1w3ejrM9QpEs2Akg', 'dMcIaQy5Vo378zo7jI2diuzjTA4YJS2jkzIWnYo2e7n8RooBjpEXKN6xSTbTqIGikYtfLOQZr2yPyzHl15C8', 500, '2099-12-31', true);
INSERT INTO public.instance VALUES
	(true, 'lY7UPyVlPnuE-yxAIweLfbP22zN8EvexLCuMIASNIaE', 3);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	(4, 'ccd31167-07db-4755-9362-3ecdfe755c36', 'earn', 'pending', 345, 'bhiou478fc9gspzsypbr', '09391cfe-ebbb-4ae0-b96a-de1f45419ab3', 'l1', 150000, 230, NULL, '2027-01-05 06:43:37.813372+00', NULL),
	(5, '627a79d8-67f1-41c2-94e3-287c19c3956e', 'earn', 'confirmed', 230, 'm3fituxmpxxder2l5u89', '09391cfe-ebbb-4ae0-b96a-de1f45419ab3', 'p1', 100000, 230, NULL, '2027-01-05 06:43:37.813372+00', '2027-01-05 06:43:37.817+00'),
	(1, '45e80c3b-29d4-4b81-8040-a7a9dd90d890', 'earn', 'confirmed', 30000, 'q8k48dxkdipptx0jbny6', '80fd95f5-4714-42be-a658-efed58720bf3', 'a1', 6000000, 500, NULL, '2027-01-05 06:43:37.813372+00', '2027-01-05 06:43:37.827+00'),
	(2, '45e80c3b-29d4-4b81-8040-a7a9dd90d890', 'earn', 'pending', 600, 'q8k48dxkdipptx0jbny6', '80fd95f5-4714-42be-a658-efed58720bf3', 'a2', 120000, 500, NULL, '2027-01-05 06:43:37.813372+00', NULL),
	(3, '45e80c3b-29d4-4b81-8040-a7a9dd90d890', 'earn', 'rejected', 450, 'q8k48dxkdipptx0jbny6', '80fd95f5-4714-42be-a658-efed58720bf3', 'a3', 90000, 500, NULL, '2027-01-05 06:43:37.813372+00', NULL),
	(9, '45e80c3b-29d4-4b81-8040-a7a9dd90d890', 'redeem', 'confirmed', -5000, NULL, NULL, NULL, NULL, NULL, '5e703726-8b0a-42bf-a99a-2d406f9412c8', '2027-01-05 06:43:37.840221+00', '2027-01-05 06:43:37.840221+00');
INSERT INTO public.merchants VALUES
	('80fd95f5-4714-42be-a658-efed58720bf3', 'domino’s', 'Domino’s', 'Food', 'food', 'https://shop.example/', NULL, 500, 'https://track.example/?sub={clickRef}&to={url}'),
	('09391cfe-ebbb-4ae0-b96a-de1f45419ab3', 'basket', 'Basket', 'Groceries', 'groceries', 'https://shop.example/', NULL, 230, 'https://track.example/?sub={clickRef}&to={url}');
INSERT INTO public.offers OVERRIDING SYSTEM VALUE VALUES
	('d2e2af0b-f806-477f-afbc-ee6883b642b9', 1, 'pizza', '80fd95f5-4714-42be-a658-efed58720bf3', 'coupon', 'पिज़्ज़ा night', '₹1,000 off', 'One each.', 'PIZZA', 'https://shop.example/deal?a=1&b=2', NULL, '2099-12-31', '2027-01-05', DEFAULT, '{}', 'domino''s पिज़्ज़ा night ₹1,000 off', '{100,111,109,105,110,39,115,27961,27470,26464,27715,27971,9900,28904,2346,2367,2332,2364,2381,2366,6981,30966,6214,10513,30980,6748,103,104,116,26465,25958,26207,29220,8377,49,44,48,20676,11093,12092,12096,102,25713,25704}'),
	('42a2ca72-e631-478e-b09e-a16e19b59328', 2, 'ours', '09391cfe-ebbb-4ae0-b96a-de1f45419ab3', 'coupon', 'Only Acme', '20% off', NULL, NULL, 'https://shop.example/deal?a=1&b=2', NULL, '2099-12-31', '2027-01-05', DEFAULT, '{c69c97d9-8618-42c7-b1ac-dba6ab98626a}', 'basket only acme 20% off', '{98,97,115,107,101,116,24445,28962,26972,25458,29217,111,110,108,121,27721,27218,30479,99,109,24946,27458,25460,50,48,37,12098,9335,102,25713,25704}');
INSERT INTO public.rate_counters VALUES
	('ZgNsb4JrNsEktlqQcodo7ojZ1WGNNvTvOy8MutafxVI', 1, '2027-01-05 06:44:37.223+00'),
	('J_oK-KJ2bwi4Gsayi1DQfQ4ePEKfWpIU-kp25jMZ5Qs', 1, '2027-01-05 06:44:37.404+00'),
	('Q3YYcpoaoPeA_UpW09XHB3HS2geo86pN49ODLa_NlXU', 1, '2027-01-05 06:44:37.531+00'),
	('srdsZsIXVrlbIUOp6ZajBTEtSYtB4yc0J4UbNZUdaAE', 1, '2027-01-05 06:44:37.654+00'),
	('WFcO2WmfsL1I4ivsc339TUepbhnffp41wg1fmwCZJrg', 8, '2027-01-05 06:53:37.219+00');
INSERT INTO public.sessions VALUES
	('c457b690-9d98-46cf-86cd-54dff80d8207', '8f711dfb-6f96-4f7b-9ffd-d2d9ccfafb3f', 0, '2027-02-04 06:43:37.396+00'),
	('6a8d58b9-1b39-4035-a802-5eabab132d1a', '137803b1-4e6e-439f-94ea-97c67737a4ea', 0, '2027-02-04 06:43:37.524+00'),
	('c30b4bcc-0b00-4975-8b3b-3e377a208718', '70c4ffba-167c-478d-8fa2-1345e5ce2ea2', 0, '2027-02-04 06:43:37.647+00');
INSERT INTO public.users VALUES
	('8f711dfb-6f96-4f7b-9ffd-d2d9ccfafb3f', 'c69c97d9-8618-42c7-b1ac-dba6ab98626a', '45e80c3b-29d4-4b81-8040-a7a9dd90d890', 'asha@acme.example', 'en', NULL),
	('137803b1-4e6e-439f-94ea-97c67737a4ea', 'c69c97d9-8618-42c7-b1ac-dba6ab98626a', '627a79d8-67f1-41c2-94e3-287c19c3956e', 'asha+2@acme.example', 'en', NULL),
	('70c4ffba-167c-478d-8fa2-1345e5ce2ea2', '96eea33a-3499-49b0-8724-90a420f33cba', 'ccd31167-07db-4755-9362-3ecdfe755c36', 'luc@globex.example', 'fr-CA', NULL),
	('b49f3310-af63-40a1-9392-ccf72e86878c', 'c69c97d9-8618-42c7-b1ac-dba6ab98626a', '26c0e3d3-d823-4c88-aae0-c8c07c5590ab', 'mira@acme.example', 'en', '2027-01-05 06:43:37.848+00');
INSERT INTO public.wallets VALUES
	('26c0e3d3-d823-4c88-aae0-c8c07c5590ab', 0, 0),
	('ccd31167-07db-4755-9362-3ecdfe755c36', 0, 345),
	('627a79d8-67f1-41c2-94e3-287c19c3956e', 230, 0),
	('45e80c3b-29d4-4b81-8040-a7a9dd90d890', 25000, 600);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 3, true);
SELECT pg_catalog.setval('public.gift_cards_id_seq', 8, true);
SELECT pg_catalog.setval('public.ledger_entries_id_seq', 9, true);
SELECT pg_catalog.setval('public.offers_seq_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.applied_reports
    ADD CONSTRAINT applied_reports_pkey PRIMARY KEY (digest);
ALTER TABLE ONLY public.clicks
    ADD CONSTRAINT clicks_pkey PRIMARY KEY (ref);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_name_key_unique UNIQUE (name_key);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.company_domains
    ADD CONSTRAINT company_domains_pkey PRIMARY KEY (domain);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_card_id_unique UNIQUE (card_id);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_entry UNIQUE (wallet_id, entry_id);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_key UNIQUE (wallet_id, idempotency_key);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.gift_card_products
    ADD CONSTRAINT gift_card_products_brand_key_unique UNIQUE (brand_key);
ALTER TABLE ONLY public.gift_card_products
    ADD CONSTRAINT gift_card_products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.gift_cards
    ADD CONSTRAINT gift_cards_code UNIQUE (product_id, code_hash);
ALTER TABLE ONLY public.gift_cards
    ADD CONSTRAINT gift_cards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.instance
    ADD CONSTRAINT instance_pkey PRIMARY KEY (singleton);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.merchants
    ADD CONSTRAINT merchants_name_key_unique UNIQUE (name_key);
ALTER TABLE ONLY public.merchants
    ADD CONSTRAINT merchants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_ref_key_unique UNIQUE (ref_key);
ALTER TABLE ONLY public.rate_counters
    ADD CONSTRAINT rate_counters_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_wallet_id_unique UNIQUE (wallet_id);
ALTER TABLE ONLY public.wallets
    ADD CONSTRAINT wallets_pkey PRIMARY KEY (id);
CREATE INDEX gift_cards_in_stock ON public.gift_cards USING btree (product_id, denomination, expires_on, id) WHERE (NOT issued);
CREATE INDEX ledger_by_status ON public.ledger_entries USING btree (wallet_id, status, id);
CREATE INDEX ledger_by_wallet ON public.ledger_entries USING btree (wallet_id, id);
CREATE UNIQUE INDEX ledger_one_entry_per_order ON public.ledger_entries USING btree (merchant_id, order_key) WHERE (order_key IS NOT NULL);
CREATE INDEX merchants_by_category ON public.merchants USING btree (category_key);
CREATE INDEX offers_by_company ON public.offers USING gin (company_ids);
CREATE INDEX offers_by_expiry ON public.offers USING btree (expires_on);
CREATE INDEX offers_by_merchant ON public.offers USING btree (merchant_id, listed_on, seq);
CREATE INDEX offers_newest ON public.offers USING btree (listed_on, seq);
CREATE INDEX offers_search ON public.offers USING gin (search_text public.gin_trgm_ops) WHERE (company_ids = '{}'::uuid[]);
CREATE INDEX offers_short_search ON public.offers USING gin (search_grams) WHERE (company_ids = '{}'::uuid[]);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE TRIGGER ledger_deleted AFTER DELETE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.follow_ledger();
CREATE TRIGGER ledger_inserted AFTER INSERT ON public.ledger_entries REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION public.follow_ledger();
CREATE TRIGGER ledger_updated AFTER UPDATE ON public.ledger_entries REFERENCING OLD TABLE AS old_entries NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION public.follow_ledger();
ALTER TABLE ONLY public.clicks
    ADD CONSTRAINT clicks_merchant_id_merchants_id_fk FOREIGN KEY (merchant_id) REFERENCES public.merchants(id);
ALTER TABLE ONLY public.clicks
    ADD CONSTRAINT clicks_wallet_id_wallets_id_fk FOREIGN KEY (wallet_id) REFERENCES public.wallets(id);
ALTER TABLE ONLY public.company_domains
    ADD CONSTRAINT company_domains_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_card_id_gift_cards_id_fk FOREIGN KEY (card_id) REFERENCES public.gift_cards(id);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_entry_id_ledger_entries_id_fk FOREIGN KEY (entry_id) REFERENCES public.ledger_entries(id);
ALTER TABLE ONLY public.gift_card_orders
    ADD CONSTRAINT gift_card_orders_wallet_id_wallets_id_fk FOREIGN KEY (wallet_id) REFERENCES public.wallets(id);
ALTER TABLE ONLY public.gift_cards
    ADD CONSTRAINT gift_cards_product_id_gift_card_products_id_fk FOREIGN KEY (product_id) REFERENCES public.gift_card_products(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_click_ref_clicks_ref_fk FOREIGN KEY (click_ref) REFERENCES public.clicks(ref);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_merchant_id_merchants_id_fk FOREIGN KEY (merchant_id) REFERENCES public.merchants(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_product_id_gift_card_products_id_fk FOREIGN KEY (product_id) REFERENCES public.gift_card_products(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_wallet_id_wallets_id_fk FOREIGN KEY (wallet_id) REFERENCES public.wallets(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_merchant_id_merchants_id_fk FOREIGN KEY (merchant_id) REFERENCES public.merchants(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_wallet_id_wallets_id_fk FOREIGN KEY (wallet_id) REFERENCES public.wallets(id);
