import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';

import { QrzUploadSheet } from '@app/Pro/Qrz/QrzUploadSheet';
import { useQrzMenuItem } from '@app/Pro/Qrz/useQrzMenuItem';
import { IconButton } from '@components/IconButton';
import { type MenuItem, MenuSheet } from '@components/MenuSheet';
import { useServices } from '@hooks/useServices';

import { TransferSheet } from './TransferSheet';

const OpenMenuContext = createContext<() => void>(() => {});

export function LogMenuButton(): ReactElement {
  const openMenu = useContext(OpenMenuContext);
  return <IconButton icon="more" label="Log menu" size={26} onPress={openMenu} />;
}

/**
 * The menu and the sheets of its actions. They are mounted above the list, which remounts when the
 * window crosses WIDE_LAYOUT_MIN_WIDTH.
 */
export function LogMenuProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { logTransfer } = useServices();
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | 'qrz' | null>(null);
  const openMenu = useCallback(() => setOpenSheet('menu'), []);
  const closeSheet = (): void => setOpenSheet(null);
  const qrzItem = useQrzMenuItem(() => setOpenSheet('qrz'));

  const items: MenuItem[] = [
    {
      icon: 'import',
      title: 'Import ADIF',
      subtitle: 'Add contacts from another program',
      onPress: () => void logTransfer.importAdif(),
    },
    {
      icon: 'export',
      title: 'Export ADIF',
      subtitle: 'For LoTW, QRZ, POTA and other loggers',
      onPress: () => setOpenSheet('export'),
    },
    {
      icon: 'backup',
      title: 'Backup',
      subtitle: 'Save your log and settings in one file',
      onPress: () => void logTransfer.createBackup(),
    },
    {
      icon: 'restore',
      title: 'Restore',
      subtitle: 'Replace your log and settings from a backup',
      onPress: () => void logTransfer.prepareRestore(),
    },
    qrzItem,
  ];

  return (
    <OpenMenuContext value={openMenu}>
      {children}
      <MenuSheet isVisible={openSheet === 'menu'} title="Log" items={items} onClose={closeSheet} />
      <TransferSheet isChoosingScope={openSheet === 'export'} onCloseScope={closeSheet} />
      <QrzUploadSheet isVisible={openSheet === 'qrz'} onClose={closeSheet} />
    </OpenMenuContext>
  );
}
