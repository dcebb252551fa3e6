import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import {ApiError} from './errors';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/**
 * Limits that guard a secret or a mailbox are `shared` by all instances through
 * the database. Those that only bound load are counted in memory.
 */
const RATES = {
  anonymousCallsPerIp: {points: 6_000, duration: MINUTE, shared: false},
  callsPerUser: {points: 6_000, duration: MINUTE, shared: false},
  itemsPerUser: {points: 100_000, duration: HOUR, shared: false},
  photosPerUser: {points: 5_000, duration: HOUR, shared: false},
  keptRefusalsPerUser: {points: 5_000, duration: DAY, shared: false},
  wrongPasswordsPerEmailAndIp: {
    points: 10,
    duration: 15 * MINUTE,
    shared: true,
  },
  wrongPasswordsPerEmail: {points: 100, duration: HOUR, shared: true},
  codeGuessesPerEmail: {points: 50, duration: DAY, shared: true},
  mailsPerEmail: {points: 10, duration: HOUR, shared: true},
  mailsPerRequester: {points: 5_000, duration: DAY, shared: true},
};

type RateName = keyof typeof RATES;
export type Rates = Partial<Record<RateName, number>>;
export type Limits = Record<RateName, Limit>;

class Limit {
  private readonly limiter: RateLimiterAbstract;

  constructor(limiter: RateLimiterAbstract) {
    this.limiter = limiter;
  }

  /** Counts one use, and throws a 429 if it is one too many. */
  async spend(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (outcome) {
      throw outcome instanceof RateLimiterRes ? slowDown(outcome) : outcome;
    }
  }

  /** Throws a 429 if no use is left, and counts none. */
  async check(key: string): Promise<void> {
    const used = await this.limiter.get(key);
    if (used?.remainingPoints === 0) {
      throw slowDown(used);
    }
  }

  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }

  async clear(key: string): Promise<void> {
    await this.limiter.delete(key);
  }
}

export function createLimits(pool: pg.Pool, rates: Rates = {}): Limits {
  const limits = Object.entries(RATES).map(([name, rate]) => {
    const options = {
      keyPrefix: name,
      points: rates[name as RateName] ?? rate.points,
      duration: rate.duration,
    };
    const limiter = rate.shared
      ? new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        })
      : new RateLimiterMemory(options);
    return [name, new Limit(limiter)];
  });
  return Object.fromEntries(limits);
}

function slowDown({msBeforeNext}: RateLimiterRes): ApiError {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const minutes = Math.ceil(seconds / MINUTE);
  const error = new ApiError(
    429,
    'rate_limited',
    `Too many tries. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`,
  );
  error.headers['retry-after'] = seconds;
  return error;
}
