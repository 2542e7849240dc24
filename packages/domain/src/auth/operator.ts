/** The person or organisation that runs a server. `GET /operator` returns it. */
export interface Operator {
  name: string;
  /** Receives privacy requests and members' reports. */
  email: string;
}

export interface ArticleSection {
  title: string;
  text: string;
}

/** The first section of the privacy notice and of the terms of use. */
export function describeOperator({ name, email }: Operator): ArticleSection {
  return {
    title: 'Who we are',
    text: `This service is run by ${name}, who is responsible for your data. For help, a question about privacy or a complaint, write to ${email}.`,
  };
}
