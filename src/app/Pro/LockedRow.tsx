import type { ReactElement } from 'react';

import { Badge } from '@components/Badge';
import { ListRow, type ListRowProps } from '@components/ListRow';
import { useRootNavigation } from '@hooks/useRootNavigation';

/** Stands for a Pro feature in the free tier, and opens the upgrade screen. */
export function LockedRow(props: Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      {...props}
      accessory={<Badge label="Pro" tone="accent" />}
      onPress={() => navigation.navigate('Pro')}
    />
  );
}
