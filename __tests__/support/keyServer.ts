import { exportJWK, generateKeyPair, SignJWT } from "jose";
import { listen } from "./standInModel";

const ISSUERS = {
  apple: "https://appleid.apple.com",
  google: "https://accounts.google.com",
};

/** Publishes a key on loopback, and signs identity tokens as a provider would. */
export async function keyServer() {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const keys = [{ ...(await exportJWK(publicKey)), kid: "one", alg: "RS256" }];
  const { url, close } = await listen((_request, response) =>
    response.end(JSON.stringify({ keys })),
  );
  const claimsOf = (provider, claims) => ({
    iss: ISSUERS[provider],
    aud: "our-app",
    sub: "42",
    exp: Math.floor(Date.now() / 1000) + 600,
    ...claims,
  });
  return {
    close,
    claimsOf,
    settings: {
      APPLE_KEYS_URL: url,
      GOOGLE_KEYS_URL: url,
      APPLE_AUDIENCES: "other, our-app",
      GOOGLE_AUDIENCES: "our-app",
      SESSION_SECRET: "s".repeat(32),
    },
    sign: (provider, claims = {}, key = privateKey, header = {}) =>
      new SignJWT(claimsOf(provider, claims))
        .setProtectedHeader({ alg: "RS256", kid: "one", ...header })
        .sign(key),
  };
}
