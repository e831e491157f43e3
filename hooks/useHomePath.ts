import { useAppMode } from './useAppMode';

/** Home is a protected route until Onboarding is complete, so navigating to it would do nothing. */
export function useHomePath(): '/' | '/onboarding' {
  return useAppMode() === 'onboarding' ? '/onboarding' : '/';
}
