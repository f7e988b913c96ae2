import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { SettingsPage } from '@app/Settings/SettingsPage';
import { Banner } from '@components/Banner';
import { useServices } from '@hooks/useServices';

/** A page of radio settings, which reports a failure to read or store them. */
export function RadioPage({ children }: { readonly children: ReactNode }): ReactElement {
  const { radioSettings } = useServices();
  const problem = useStore(radioSettings.store, state => state.problem);
  return (
    <SettingsPage>
      {problem === 'unsaved' && (
        <Banner
          kind="error"
          title="Radio settings not saved"
          message="Your changes last until the app closes. Free some storage, then try again."
          action={{ label: 'Try again', onPress: () => void radioSettings.save() }}
        />
      )}
      {problem === 'unreadable' && (
        <Banner
          kind="warning"
          title="Radio settings could not be read"
          message="Radio control is off until you set it up again."
        />
      )}
      {children}
    </SettingsPage>
  );
}
