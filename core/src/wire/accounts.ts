import {z} from 'zod';
import {findTimezone} from '../calendar';
import {idField, LIMITS, requiredText, textField} from './fields';

export const ROLES = ['driver', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.email, 'Enter an e-mail address, like ana@example.com');

const codeField = z
  .string()
  .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail');

const passwordField = z.string().max(200, 'Use at most 200 characters');
const newPasswordField = passwordField.min(8, 'Use at least 8 characters');
const fullNameField = requiredText(LIMITS.nameChars, 'Enter a name');

const timezoneField = z
  .string()
  .overwrite(name => findTimezone(name) ?? name)
  .refine(findTimezone, 'Choose a timezone, like Europe/Berlin');

const deviceLabel = z.object({id: textField(200), model: textField(200)});
export type DeviceLabel = z.infer<typeof deviceLabel>;
// Nobody types it, so an odd one must not keep its user from signing in.
const device = deviceLabel.optional().catch(undefined);

export const signUpSchema = z.object({
  companyName: requiredText(LIMITS.nameChars, "Enter the company's name"),
  timezone: timezoneField,
  fullName: fullNameField,
  email: emailField,
  password: newPasswordField,
});

export const verifySchema = z.object({
  email: emailField,
  code: codeField,
  device,
});

export const loginSchema = z.object({
  email: emailField,
  password: passwordField.min(1, 'Enter your password'),
  device,
});

export const forgotPasswordSchema = z.object({email: emailField});

/** Accepting an invite and resetting a password both trade a mailed code for a password. */
export const setPasswordSchema = verifySchema.extend({
  password: newPasswordField,
});

export const inviteSchema = z.object({
  email: emailField,
  fullName: fullNameField,
  role: z.enum(ROLES, 'Choose a role'),
});
export type InviteInput = z.infer<typeof inviteSchema>;

export const userStatusSchema = z.object({active: z.boolean()});

/** WebAuthn's JSON forms, which pass through the app unread. */
export type PasskeyOptions = {challenge: string};
export type PasskeyCredential = {id: string};

export interface PasskeyChallenge {
  challengeId: string;
  options: PasskeyOptions;
}

export const passkeyAnswerSchema = z.object({
  challengeId: idField,
  credential: z.looseObject({id: z.base64url().max(1400)}),
  device,
});

export interface TokenReply {
  token: string;
}

/** A token is the user's id, a dot and a secret. */
export function subjectOf(token: string): string {
  return token.slice(0, Math.max(0, token.indexOf('.')));
}

export interface Profile {
  id: string;
  companyId: string;
  role: Role;
  fullName: string;
  email: string;
  active: boolean;
}

export interface Invite extends InviteInput {
  id: string;
  expiresAt: string;
}

export interface PeopleReply {
  users: Profile[];
  invites: Invite[];
}
