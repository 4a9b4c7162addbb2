const createKey = (fill: number) => Buffer.alloc(32, fill).toString("base64");

/** A complete configuration, apart from DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  PUBLIC_URL: "http://127.0.0.1:1",
  ACCESS_TOKEN_KEY: createKey(1),
  NATIONAL_ID_HMAC_KEY: createKey(2),
  NATIONAL_ID_ENCRYPTION_KEY: createKey(3),
  APP_REDIRECT_URIS: "kuvert://sign-in",
  EID_ISSUER: "http://127.0.0.1:1",
  EID_CLIENT_ID: "kuvert",
  EID_CLIENT_SECRET: "test-client-secret",
  EID_SCOPES: "openid",
  EID_NATIONAL_ID_CLAIM: "national_id",
  EID_NAME_CLAIM: "name",
  EID_BIRTH_DATE_CLAIM: "birthdate",
  EID_METHOD_CLAIM: "idp",
  PUSH_GATEWAY_URL: "http://127.0.0.1:1",
  PUSH_IOS_TOPIC: "dk.kuvert.test",
  SUPPORT_PHONE: "+45 70 00 00 00",
};
