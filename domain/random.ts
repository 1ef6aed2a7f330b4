import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Numbers from 0 to 1 that depend on the seed alone. */
export function seeded(seed: string): () => number {
  const generator = xoroshiro128plus(
    Array.from(seed).reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 2147483647, 7),
  );
  // Like seeds start alike; a jump sets them far apart.
  generator.jump();
  return () => uniformFloat32(generator);
}
