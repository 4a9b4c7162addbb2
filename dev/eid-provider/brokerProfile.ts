import type { EidMethod } from "./account";

// The scopes, parameter and claim names follow Signaturgruppen's broker.
export const METHOD_PARAMETER = "idp_values";

export const METHOD_VALUES: Record<EidMethod, string> = {
  current: "mitid",
  legacy: "nemid",
};

export const CLAIMS = {
  nationalId: "dk.cpr",
  name: "mitid.identity_name",
  birthDate: "mitid.date_of_birth",
  method: "idp",
};

export const CLAIMS_BY_SCOPE = {
  openid: ["sub", CLAIMS.method],
  mitid: [CLAIMS.name, CLAIMS.birthDate],
  ssn: [CLAIMS.nationalId],
};

export interface EidClient {
  id: string;
  secret: string;
  redirectUri: string;
}

/** Returns the `EID_*` variables that point the server at this provider. */
export function getEidEnvironment(
  issuer: string,
  client: EidClient,
): Record<string, string> {
  return {
    EID_ISSUER: issuer,
    EID_CLIENT_ID: client.id,
    EID_CLIENT_SECRET: client.secret,
    EID_SCOPES: Object.keys(CLAIMS_BY_SCOPE).join(" "),
    EID_CURRENT_PARAMETERS: `${METHOD_PARAMETER}=${METHOD_VALUES.current}`,
    EID_LEGACY_PARAMETERS: `${METHOD_PARAMETER}=${METHOD_VALUES.legacy}`,
    EID_NATIONAL_ID_CLAIM: CLAIMS.nationalId,
    EID_NAME_CLAIM: CLAIMS.name,
    EID_BIRTH_DATE_CLAIM: CLAIMS.birthDate,
    EID_METHOD_CLAIM: CLAIMS.method,
    EID_LEGACY_METHOD_VALUE: METHOD_VALUES.legacy,
  };
}
