export interface Passkeys {}
