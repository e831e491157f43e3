import type { ApiResult } from '@/services/api/apiClient';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { MenuAction } from './MenuAction';
import { MenuChoice } from './MenuChoice';
import { MenuGroup } from './MenuGroup';
import type { DevControls } from '../devControls';

const TEST_LOGINS = ['free@moonwake.test', 'premium@moonwake.test'];

function assertOk(result: ApiResult<unknown>): void {
  if (!result.isOk) throw new Error(`The request failed with code "${result.code}".`);
}

async function callDevRoute(
  controls: DevControls,
  method: string,
  path: string,
): Promise<Response> {
  const { account, api, platform } = controls.getServices();
  const headers = account.getAuthorizationHeaders();
  const response = await platform.sendRequest(
    new Request(api.resolveUrl(path), { method, headers }),
  );
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}.`);
  return response;
}

async function signIn(controls: DevControls, email: string): Promise<void> {
  const { account } = controls.getServices();
  assertOk(await account.requestCode(email));
  const response = await callDevRoute(
    controls,
    'GET',
    `/dev/inbox?email=${encodeURIComponent(email)}`,
  );
  const { code } = await response.json();
  assertOk(await account.verifyCode(email, code));
  toast.success(`Signed in as ${email}`);
}

async function expireTrial(controls: DevControls): Promise<void> {
  await callDevRoute(controls, 'POST', '/dev/expire-purchases');
  controls.fakes.billing.expireSubscription();
  assertOk(await controls.getServices().entitlement.refreshEntitlement());
  toast.success('Premium expired');
}

export function AccountSection({ controls }: { controls: DevControls }): ReactNode {
  const { billing } = controls.fakes;
  return (
    <>
      <MenuGroup title="Sign in as">
        {TEST_LOGINS.map((email) => (
          <MenuAction key={email} label={email} onPress={() => signIn(controls, email)} />
        ))}
      </MenuGroup>
      <MenuChoice
        title="Store outcome"
        store={billing.state}
        field="outcome"
        options={{
          Succeeds: 'succeeds',
          Pending: 'pending',
          Cancelled: 'cancelled',
          Failed: 'failed',
          Unreachable: 'unreachable',
        }}
      />
      <MenuGroup title="Subscription">
        <MenuAction label="Approve pending purchase" onPress={billing.approvePendingOrder} />
        <MenuAction label="Expire trial" onPress={() => expireTrial(controls)} />
        <MenuAction label="Reset store account" onPress={async () => billing.resetAccount()} />
      </MenuGroup>
    </>
  );
}
