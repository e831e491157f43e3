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

/** Returns a function that counts one request for a key. All instances share the counters. */
export function createRateLimiter(
  database: Queryable,
  limits: SignInRateLimits,
  limitName: keyof SignInRateLimits,
): (key: string) => Promise<void> {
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

  return async (key) => {
    try {
      await limiter.consume(createHash('sha256').update(key).digest('hex'));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const delaySec = Math.max(1, Math.ceil(rejection.msBeforeNext / millisecondsInSecond));
      throw new ApiError('rateLimited', `Limit ${limitName} exceeded. Retry in ${delaySec} s.`, {
        headers: { 'Retry-After': String(delaySec) },
      });
    }
  };
}
