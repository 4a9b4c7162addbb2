export type EidMethod = "current" | "legacy";

export interface EidAccount {
  login: string;
  name: string;
  /** ISO 8601 date. */
  birthDate: string;
  /** Absent for an identity that has no national ID. */
  nationalId?: string;
  /** "legacy" signs in with the older eID, whichever method was requested. */
  eidMethod?: EidMethod;
  /** Shown on the login page. */
  description?: string;
  /** Backdates `auth_time`, like a provider that ignores `prompt=login`. */
  authenticationAgeSeconds?: number;
}
