import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      accessory={<Switch label={title} {...switchProps} />}
    />
  );
}
