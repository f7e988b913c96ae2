import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Section } from './Section';
import { Sheet } from './Sheet';

/** iOS presents no picker, share sheet or second modal until the first modal has faded out. */
const MODAL_DISMISSAL_MS = 350;

export interface MenuItem extends Omit<ListRowProps, 'onPress'> {
  onPress(): void;
}

interface MenuSheetProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly items: readonly MenuItem[];
  onClose(): void;
}

/** A list of actions. The chosen one runs after the sheet has closed. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    setTimeout(item.onPress, MODAL_DISMISSAL_MS);
  }

  return (
    <Sheet {...sheetProps}>
      <Section>
        {items.map(item => (
          <ListRow key={item.title} kind="action" {...item} onPress={() => selectItem(item)} />
        ))}
      </Section>
    </Sheet>
  );
}
