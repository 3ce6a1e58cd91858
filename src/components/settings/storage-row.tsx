import { useScope } from '@/hooks/use-scope';
import { formatBytes } from '@/lib/format';
import { showFailure, showSuccess } from '@/lib/toast';
import { clearCaches, measureStorageBytes } from '@/store/actions/device-files';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { showMenu } from '../ui/menu';
import { Row } from '../ui/row';

export function StorageRow(): ReactNode {
  const scope = useScope();
  const { data: byteCount, refetch } = useQuery({
    queryKey: [scope.userId, 'storage'],
    queryFn: () => measureStorageBytes(scope),
  });

  async function clearAndMeasure(): Promise<void> {
    await clearCaches(scope);
    await refetch();
    showSuccess('Cache cleared');
  }

  function showStorageMenu(): void {
    showMenu({
      title: 'Storage',
      message:
        'Clearing removes pins, places and photos that you only browsed. Drafts, unsent changes, saved places and offline areas stay.',
      actions: [{ title: 'Clear cache', icon: 'trash', onSelect: () => clearAndMeasure().catch(showFailure) }],
    });
  }

  const description = byteCount === undefined ? 'Measuring…' : `${formatBytes(byteCount)} used, plus browsed photos`;
  return <Row role="link" icon="hard-drive" title="Storage" description={description} onPress={showStorageMenu} />;
}
