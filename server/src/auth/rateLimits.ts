import { createHash } from 'node:crypto';

import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';

const IPV6_SUBNET_PREFIX_BITS = 64;

interface RateLimit {
  requestCount: number;
  windowSec: number;
}

interface RateLimiter {
  /** Throws `rateLimited` when `key` exceeds its limit. */
  countRequest(key: string): Promise<void>;
  refundRequest(key: string): Promise<void>;
}

export interface SignInRateLimits {
  codesPerEmail: RateLimit;
  codesPerAddress: RateLimit;
  verificationsPerAddress: RateLimit;
}

export const DEFAULT_RATE_LIMITS: SignInRateLimits = {
  codesPerEmail: { requestCount: 5, windowSec: secondsInHour },
  codesPerAddress: { requestCount: 30, windowSec: secondsInHour },
  verificationsPerAddress: { requestCount: 100, windowSec: secondsInHour },
};

/** An IPv6 client controls a whole subnet, so the subnet counts as one address. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_SUBNET_PREFIX_BITS}`).toString();
}

function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** All instances share the counters. */
export function createRateLimiter(
  database: Queryable,
  limits: SignInRateLimits,
  limitName: keyof SignInRateLimits,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: limits[limitName].requestCount,
    duration: limits[limitName].windowSec,
  });

  return {
    async countRequest(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const delaySec = Math.max(1, Math.ceil(rejection.msBeforeNext / millisecondsInSecond));
        throw new ApiError('rateLimited', `Limit ${limitName} exceeded. Retry in ${delaySec} s.`, {
          headers: { 'Retry-After': String(delaySec) },
        });
      }
    },
    async refundRequest(key) {
      await limiter.reward(hashKey(key));
    },
  };
}
