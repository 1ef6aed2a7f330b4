import { jwtVerify, SignJWT } from "jose";
import { Refusal } from "./refusal";

const ISSUER = "color-analysis-wardrobe";

export function issueSession(userId: string, secret: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setIssuer(ISSUER)
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime("90d")
    .sign(Buffer.from(secret));
}

/** A guest sends no header. A header that is sent must hold a token of ours. */
export async function checkSession(
  header: string | undefined,
  secret: string | undefined,
): Promise<void> {
  if (header === undefined) {
    return;
  }
  const token = /^Bearer (\S+)$/i.exec(header)?.[1];
  const options = { algorithms: ["HS256"], issuer: ISSUER, requiredClaims: ["exp", "sub"] };
  if (
    !token ||
    !secret ||
    !(await jwtVerify(token, Buffer.from(secret), options).catch(() => null))
  ) {
    throw new Refusal(401, "bad_token");
  }
}
