import { reportSubjectSchema } from '@fettle/domain/social';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportScreen } from '../../components/social/people/ReportScreen.tsx';

export default function ReportRoute(): ReactNode {
  const subject = reportSubjectSchema.safeParse(useLocalSearchParams()).data;
  return subject ? <ReportScreen subject={subject} /> : <Redirect href="/social" />;
}
