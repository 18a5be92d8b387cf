import { z } from 'zod';
import { byteLength, Done, Id, pageOf, Timestamp } from './common.ts';
import { LIMITS } from './limits.ts';
import { defineRoutes } from './route.ts';

export const Plan = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof Plan>;

export const User = z.object({
  id: Id,
  authSubject: z.string(),
  email: z.string(),
  plan: Plan,
  createdAt: Timestamp,
});
export type User = z.infer<typeof User>;

export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address.'));
export const NewPassword = z
  .string()
  .min(LIMITS.passwordChars.min, `Use at least ${LIMITS.passwordChars.min} characters.`)
  .refine(
    (text) => byteLength(text) <= LIMITS.passwordBytes,
    `Use at most ${LIMITS.passwordBytes} bytes.`,
  );
const Password = z.string().min(1, 'Enter your password.').max(1000);

/** A random secret that the app keeps. A device that has signed in before is not locked out by others' guesses. */
const DeviceId = z.string().min(16).max(100).optional();

export const Credentials = z.object({ email: Email, password: Password, deviceId: DeviceId });
export const Registration = z.object({
  email: Email,
  password: NewPassword,
  deviceId: DeviceId,
  inviteToken: z.string().max(200).optional(),
});
export const PasswordChange = z.object({ currentPassword: Password, newPassword: NewPassword });

export const ServerInfo = z.object({
  status: z.literal('ok'),
  isDemo: z.boolean(),
  isSignupOpen: z.boolean(),
  /** The demo's stand-in Instagram, where one plays a follower. */
  simulatorUrl: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const Passkey = z.object({ id: z.string(), name: z.string(), createdAt: Timestamp });
export type Passkey = z.infer<typeof Passkey>;

/** WebAuthn's JSON, which the libraries at both ends define and check. */
const WebAuthnJson = z.record(z.string(), z.unknown());
const PasskeyChallenge = z.object({ challengeId: Id, options: WebAuthnJson });
const PasskeyAnswer = z.object({ challengeId: Id, response: WebAuthnJson });

export const authRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server is ready',
    isPublic: true,
    response: ServerInfo,
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    isPublic: true,
    body: Registration,
    response: Session,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    isPublic: true,
    body: Credentials,
    response: Session,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session and unregister its device',
    response: Done,
  },
  getMe: { method: 'GET', path: '/auth/me', summary: 'The signed-in user', response: User },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password and end other sessions',
    body: PasswordChange,
    response: Done,
  },
  startPasskeyLogin: {
    method: 'POST',
    path: '/auth/passkey/start',
    summary: 'A challenge for signing in',
    isPublic: true,
    response: PasskeyChallenge,
  },
  loginWithPasskey: {
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Sign in with a passkey',
    isPublic: true,
    body: PasskeyAnswer,
    response: Session,
  },
  startPasskeyRegistration: {
    method: 'POST',
    path: '/auth/passkeys/start',
    summary: 'A challenge for adding a passkey',
    response: PasskeyChallenge,
  },
  addPasskey: {
    method: 'POST',
    path: '/auth/passkeys',
    summary: 'Add a passkey',
    body: PasskeyAnswer,
    response: Passkey,
  },
  listPasskeys: {
    method: 'GET',
    path: '/auth/passkeys',
    summary: 'The user’s passkeys',
    response: pageOf(Passkey),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/auth/passkeys/:passkeyId',
    summary: 'Remove a passkey',
    response: Done,
  },
});
