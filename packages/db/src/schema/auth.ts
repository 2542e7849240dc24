import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

// Better Auth defines the columns of the tables from `users` to `passkeys`.

const baseColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
};

export const users = pgTable('users', {
  ...baseColumns,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
  birthDate: date().notNull(),
  deletedRequestedAt: timestamp({ withTimezone: true }),
});

/** The row is deleted with its user. */
export const userIdColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** Better Auth requires this table. It is empty, because there is no password or OAuth sign-in. */
export const authAccounts = pgTable('auth_accounts', {
  ...baseColumns,
  ...userIdColumns,
  accountId: text().notNull(),
  providerId: text().notNull(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: timestamp({ withTimezone: true }),
  refreshTokenExpiresAt: timestamp({ withTimezone: true }),
  scope: text(),
  password: text(),
});

export const authSessions = pgTable(
  'auth_sessions',
  {
    ...baseColumns,
    ...userIdColumns,
    token: text().notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index('auth_sessions_user_index').on(table.userId)],
);

export const verifications = pgTable(
  'verifications',
  {
    ...baseColumns,
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('verifications_identifier_index').on(table.identifier)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    ...baseColumns,
    ...userIdColumns,
    name: text(),
    publicKey: text().notNull(),
    credentialID: text('credential_id').notNull().unique(),
    counter: bigint({ mode: 'number' }).notNull(),
    deviceType: text().notNull(),
    backedUp: boolean().notNull(),
    transports: text(),
    aaguid: text(),
  },
  (table) => [index('passkeys_user_index').on(table.userId)],
);

/**
 * The sessions of erased accounts, with no reference to a person. A phone that was offline until
 * after the erasure is recognized by its token, and is told to clear its data.
 */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** One row for each one-time code that was mailed. The hashes are keyed. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientHash: text().notNull(),
    /** Identifies the client address that requested the code. */
    requesterHash: text().notNull(),
    codeHash: text().notNull(),
    requesterFailureCount: integer().notNull().default(0),
    otherFailureCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('mailed_codes_recipient_index').on(table.recipientHash)],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
