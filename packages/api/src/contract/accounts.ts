import { LANGUAGES, ROLES, valueFields } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { Done, Id, Nothing } from './primitives';

export const PostalAddress = v.object({
  street: valueFields.line,
  postcode: valueFields.postcode,
  city: valueFields.line,
});
export type PostalAddress = v.InferOutput<typeof PostalAddress>;

export const User = v.object({
  id: Id,
  email: v.string(),
  /** Null until chosen, just after signing up. */
  role: v.nullable(v.picklist(ROLES)),
  firstName: v.string(),
  lastName: v.string(),
  phone: v.nullable(v.string()),
  billingAddress: v.nullable(PostalAddress),
  language: v.picklist(LANGUAGES),
});
export type User = v.InferOutput<typeof User>;

const Access = v.object({ accessToken: v.string(), expiresInSeconds: v.number(), user: User });

export const Session = v.object({
  ...Access.entries,
  /** Null for a `web` client, which gets it as an HttpOnly cookie named after the account. */
  refreshToken: v.nullable(v.string()),
});
export type Session = v.InferOutput<typeof Session>;

export const ClientKind = v.picklist(['native', 'web']);
export type ClientKind = v.InferOutput<typeof ClientKind>;

export const accounts = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    input: v.object({
      email: valueFields.email,
      password: valueFields.password,
      firstName: valueFields.name,
      lastName: valueFields.name,
      language: v.picklist(LANGUAGES),
      client: ClientKind,
    }),
    output: Session,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an email address and a password',
    access: 'public',
    input: v.object({
      email: valueFields.email,
      password: v.pipe(v.string(), v.maxLength(1024)),
      client: ClientKind,
    }),
    output: Session,
  }),
  refreshSession: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token, given here or in the account’s cookie, for new tokens',
    access: 'public',
    input: v.object({ userId: Id, refreshToken: v.optional(v.pipe(v.string(), v.maxLength(256))) }),
    output: Session,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'signedIn',
    input: Nothing,
    output: Done,
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read one’s own account',
    access: 'signedIn',
    input: Nothing,
    output: User,
  }),
  chooseRole: endpoint({
    method: 'PUT',
    path: '/me/role',
    summary: 'Become a buyer or a specialist, for good; answers with a token for that role',
    access: 'signedIn',
    input: v.object({ role: v.picklist(ROLES) }),
    output: Access,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s name, phone, billing address or language',
    access: 'signedIn',
    input: v.object({
      firstName: v.optional(valueFields.name),
      lastName: v.optional(valueFields.name),
      phone: v.optional(valueFields.phone),
      billingAddress: v.optional(PostalAddress),
      language: v.optional(v.picklist(LANGUAGES)),
    }),
    output: User,
  }),
};
