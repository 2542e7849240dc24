import { encodeSocialCode, SOCIAL_CODE_LENGTH } from '@fettle/domain/social';

/** Returns a random code for which `findByCode` resolves to `undefined`. */
export async function generateUnusedCode(
  findByCode: (code: string) => Promise<unknown>,
): Promise<string> {
  const code = encodeSocialCode(crypto.getRandomValues(new Uint32Array(SOCIAL_CODE_LENGTH)));
  return (await findByCode(code)) === undefined ? code : generateUnusedCode(findByCode);
}
