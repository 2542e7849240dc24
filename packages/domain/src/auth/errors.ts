/** The body of every API error response. */
export interface ErrorResponse {
  /** A stable identifier in snake case, such as `invalid_code`. */
  code: string;
  /** A sentence that the app can show to the user. */
  message: string;
  /** With `account_deleted`, until the account has been erased. */
  accountId?: string;
}
