import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SignOutReason } from '@/services/session/auth-store';
import type { Credentials } from '@/services/session/stored-credentials';

export type AuthRoutes = {
  Welcome: { reason?: SignOutReason; email?: string };
  Code: { email: string; disclaimerAccepted: boolean; isPasswordReset: boolean };
  NewPassword: { credentials: Credentials };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
