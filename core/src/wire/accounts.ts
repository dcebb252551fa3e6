import {z} from 'zod';
import {findTimezone} from '../calendar';
import {emailField} from '../input/email';
import {plainDigits} from '../input/numbers';
import {idField, LIMITS, omissible, requiredText, textField} from './fields';
import {openObject} from './unknownFields';

export const ROLES = ['driver', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

const codeField = z
  .string()
  .overwrite(code => plainDigits(code).replace(/[\s.,-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail');

const passwordField = z.string().max(200, 'Use at most 200 characters');
const newPasswordField = passwordField.min(8, 'Use at least 8 characters');
const nameField = requiredText(LIMITS.nameChars, 'Enter a name');

const timezoneField = z
  .string()
  .overwrite(name => findTimezone(name) ?? name)
  .refine(findTimezone, 'Choose a timezone, like Europe/Berlin');

const deviceLabel = z.object({id: textField(200), model: textField(200)});
export type DeviceLabel = z.infer<typeof deviceLabel>;

const MOST_WAITING_USERS = 1000;

/** What the phone adds to a sign-in. Nobody types it, so an odd value must not keep its user out. */
const phoneFacts = z.object({
  device: deviceLabel.optional().catch(undefined),
  /** The users whose records wait on the phone. A deactivated one may sign in to hand them in. */
  waitingUserIds: z
    .array(idField)
    .max(MOST_WAITING_USERS)
    .optional()
    .catch(undefined),
});
export type PhoneFacts = z.infer<typeof phoneFacts>;

/** Made by a sign-up form for all its attempts, of which only the newest can be confirmed. */
const formId = omissible(idField);

export const signUpSchema = z.object({
  companyName: requiredText(LIMITS.nameChars, "Enter the company's name"),
  timezone: timezoneField,
  fullName: nameField,
  email: emailField,
  password: newPasswordField,
  formId,
});

const mailedCode = phoneFacts.extend({email: emailField, code: codeField});

export const verifySchema = mailedCode.extend({
  formId,
  /** The sign-up's own, with which a call whose answer was lost can be repeated. */
  password: omissible(passwordField),
});

export const loginSchema = phoneFacts.extend({
  email: emailField,
  password: passwordField.min(1, 'Enter your password'),
});

export const forgotPasswordSchema = phoneFacts.extend({email: emailField});

/** Accepting an invite and resetting a password both trade a mailed code for a password. */
export const setPasswordSchema = mailedCode.extend({
  password: newPasswordField,
});

export const inviteSchema = z.object({
  email: emailField,
  fullName: nameField,
  role: z.enum(ROLES, 'Choose a role'),
});
export type InviteInput = z.infer<typeof inviteSchema>;

export const personChangeSchema = z
  .object({active: omissible(z.boolean()), fullName: omissible(nameField)})
  .refine(
    ({active, fullName}) => active !== undefined || fullName !== undefined,
    'Give active or fullName',
  );
export type PersonChange = z.infer<typeof personChangeSchema>;

export const renameSchema = z.object({name: nameField});

/** WebAuthn's JSON forms, which pass through the app unread. */
export type PasskeyOptions = {challenge: string};
export type PasskeyCredential = {id: string};

export interface PasskeyChallenge {
  challengeId: string;
  options: PasskeyOptions;
}

export const passkeyAnswerSchema = phoneFacts.extend({
  challengeId: idField,
  credential: z.looseObject({id: z.base64url().max(1400)}),
});

export interface TokenReply {
  token: string;
}

/** A token is the user's id, a dot and a secret. */
export function subjectOf(token: string): string {
  return token.slice(0, Math.max(0, token.indexOf('.')));
}

export const profileSchema = openObject({
  id: z.string(),
  companyId: z.string(),
  role: z.enum(ROLES),
  fullName: z.string(),
  email: z.string(),
  active: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export interface Invite extends InviteInput {
  id: string;
  expiresAt: string;
  /** Its code was got wrong too often, and no longer works. */
  outOfTries: boolean;
}

export interface CityTimezone {
  /** With its region and country. */
  city: string;
  timezone: string;
}

export interface TimezonesReply {
  cities: CityTimezone[];
}

export interface PeopleReply {
  users: Profile[];
  invites: Invite[];
}
