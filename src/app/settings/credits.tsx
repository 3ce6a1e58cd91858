import { ArticleScreen } from '@/components/settings/article-screen';
import { CREDITS } from '@/components/settings/articles';
import type { ReactNode } from 'react';

export default function CreditsRoute(): ReactNode {
  return <ArticleScreen article={CREDITS} />;
}
