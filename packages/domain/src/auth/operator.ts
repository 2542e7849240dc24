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

/** The first section of the privacy notice and of the terms. The app can be offline without `operator`. */
export function describeOperator(operator: Operator | undefined): ArticleSection {
  return {
    title: 'Who we are',
    text: operator
      ? `This service is run by ${operator.name}, who is responsible for your data. For help, a question about privacy or a complaint, write to ${operator.email}.`
      : 'Our name and address appear here when you are online.',
  };
}
