import { type ReactElement, useState } from 'react';

import { QrzUploadSheet } from '@app/Pro/Qrz/QrzUploadSheet';
import { useQrzMenuItem } from '@app/Pro/Qrz/useQrzMenuItem';
import { IconButton } from '@components/IconButton';
import { type MenuItem, MenuSheet } from '@components/MenuSheet';
import { useServices } from '@hooks/useServices';

import { TransferSheet } from './TransferSheet';

/** The menu button, and the sheets of the actions that it offers. */
export function LogMenu(): ReactElement {
  const { logTransfer } = useServices();
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | 'qrz' | null>(null);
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
    <>
      <IconButton icon="more" label="Log menu" size={26} onPress={() => setOpenSheet('menu')} />
      <MenuSheet isVisible={openSheet === 'menu'} title="Log" items={items} onClose={closeSheet} />
      <TransferSheet isChoosingScope={openSheet === 'export'} onCloseScope={closeSheet} />
      <QrzUploadSheet isVisible={openSheet === 'qrz'} onClose={closeSheet} />
    </>
  );
}
