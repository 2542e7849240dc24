import { type ArticleSection, describeOperator, type Operator } from '@fettle/domain/auth';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { ArticleScreen } from './ArticleScreen.tsx';

interface PolicyScreenProps {
  title: string;
  sections: readonly ArticleSection[];
}

/** An article that starts by naming the server's operator. */
export function PolicyScreen({ title, sections }: PolicyScreenProps): ReactNode {
  const { api } = useUserSession();
  const { data: operator } = useQuery({
    queryKey: ['operator'],
    queryFn: () => api.sendRequest<Operator>('GET', '/operator'),
  });
  return <ArticleScreen title={title} sections={[describeOperator(operator), ...sections]} />;
}
