import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { Section } from '@components/Section';
import type { ExportScope } from '@core/pro/exportScope';
import { useIsUnlocked } from '@hooks/useIsUnlocked';
import { useRootNavigation } from '@hooks/useRootNavigation';

import { EXPORT_ADVICE, ExportButton, ScopeRow } from './ScopeControls';
import { UnlockedScopes } from './UnlockedScopes';

const WHOLE_LOG: ExportScope = { kind: 'all' };

/** The content of the export sheet. `onClose` is called once a choice is made. */
export function ExportScopes({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useRootNavigation();

  function openUpgradeScreen(): void {
    onClose();
    navigation.navigate('Pro');
  }

  if (useIsUnlocked('exportScopes')) {
    return <UnlockedScopes onExport={onClose} />;
  }
  return (
    <>
      <Section footer={EXPORT_ADVICE}>
        <ScopeRow title="All" scope={WHOLE_LOG} isSelected onPress={() => {}} />
      </Section>
      <ExportButton scope={WHOLE_LOG} onExport={onClose} />
      <Button label="More scopes with Pro" icon="pro" variant="plain" onPress={openUpgradeScreen} />
    </>
  );
}
