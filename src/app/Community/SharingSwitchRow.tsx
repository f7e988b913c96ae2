import type { ReactElement } from 'react';

import { SwitchRow } from '@components/SwitchRow';
import { useSetting } from '@hooks/useProfile';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';

import { SHARING_OPTIONS, type SharingSetting } from './sharing';

/** Turning it on while signed out opens the sign-in, which turns it on after success. */
export function SharingSwitchRow({ setting }: { readonly setting: SharingSetting }): ReactElement {
  const { account, profile } = useServices();
  const navigation = useRootNavigation();
  const isOn = useSetting(setting);
  const { title, icon, description } = SHARING_OPTIONS[setting];

  function changeSetting(value: boolean): void {
    if (value && !account.isSignedIn()) {
      navigation.navigate('Account', { enableSetting: setting });
      return;
    }
    void profile.update({ [setting]: value });
  }

  return (
    <SwitchRow
      title={title}
      subtitle={description}
      icon={icon}
      value={isOn}
      onValueChange={changeSetting}
    />
  );
}
