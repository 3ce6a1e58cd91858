import { ArticleScreen } from '@/components/settings/article-screen';
import { PRIVACY } from '@/components/settings/articles';
import type { ReactNode } from 'react';

export default function PrivacyRoute(): ReactNode {
  return <ArticleScreen article={PRIVACY} />;
}
