import { ArticleScreen } from '@/components/settings/article-screen';
import { COMMUNITY_RULES } from '@/components/settings/articles';
import type { ReactNode } from 'react';

export default function RulesRoute(): ReactNode {
  return <ArticleScreen article={COMMUNITY_RULES} />;
}
