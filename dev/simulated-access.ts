import type { AccessControl } from '@/services/device/access';
import type { Access } from '@/store/status-store';

import { getDevOption } from '@/dev/dev-options';

const REFUSALS: Access[] = ['denied', 'unavailable'];

/** Grants access, unless the dev option `optionName` is `denied` or `unavailable`. */
export function simulateAccess(optionName: string): AccessControl {
  const getAccess = async (): Promise<Access> =>
    REFUSALS.find((access) => access === getDevOption(optionName)) ?? 'granted';
  return { getAccess, requestAccess: getAccess };
}
