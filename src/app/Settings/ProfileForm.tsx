import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@components/Button';
import { UnsavedChangesGuard } from '@components/UnsavedChangesGuard';
import type { StationProfile } from '@core/profile';
import { useServices } from '@hooks/useServices';

import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';

interface ProfileFormProps<Values extends Partial<StationProfile>> {
  readonly form: UseFormReturn<Values>;
  /** Renders the fields. The last one calls `submit` for the keyboard's return key. */
  readonly children: (submit: () => void) => ReactNode;
}

/** A page that edits part of the profile, and closes when valid values are saved. */
export function ProfileForm<Values extends Partial<StationProfile>>({
  form,
  children,
}: ProfileFormProps<Values>): ReactElement {
  const { profile } = useServices();
  const navigation = useSettingsNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  // A failed write is reported by SettingsPage on the page that this one returns to.
  const submit = (): void => void form.handleSubmit(values => profile.update(values))();

  // In an effect, so that the guard is released before the page closes.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <SettingsPage>
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
      {children(submit)}
      <Button label="Save" isLarge isBusy={isSubmitting} onPress={submit} />
    </SettingsPage>
  );
}
