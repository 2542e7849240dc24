import { z } from 'zod';

/** Starts a WebAuthn ceremony. The client sends `challengeToken` back with the credential. */
export interface PasskeyChallenge {
  /** `PublicKeyCredentialCreationOptionsJSON` or `PublicKeyCredentialRequestOptionsJSON`. */
  options: object;
  challengeToken: string;
}

export const passkeyVerificationSchema = z.object({
  challengeToken: z.string().regex(/^[\w.%=-]{1,300}$/),
  /** `RegistrationResponseJSON` or `AuthenticationResponseJSON`. */
  credential: z.looseObject({
    id: z.string().regex(/^[\w-]{1,1400}$/),
    response: z.looseObject({
      clientDataJSON: z.string().max(4000),
      transports: z
        .array(z.string().regex(/^[a-z-]{1,20}$/))
        .max(10)
        .nullish(),
    }),
  }),
});

export interface PasskeySummary {
  id: string;
  /** The password manager that holds the passkey, if it identified itself. */
  providerName: string | null;
  createdAt: string;
}
