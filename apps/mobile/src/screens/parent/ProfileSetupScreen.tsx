import { zodResolver } from '@hookform/resolvers/zod';
import { AVATARS } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, DiscardGuard, Failure, Screen } from '@/components';
import { SignOutButton } from '@/features/accounts/SignOutButton';
import { addProfile, profileFormSchema, type ProfileForm } from '@/features/profiles/profile-form';
import { ProfileFields } from '@/features/profiles/ProfileFields';
import { useProfiles } from '@/features/profiles/use-profiles';
import { newId } from '@/lib/ids';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { profiles, isParent } = useProfiles();
  const scroll = useRef<ScrollView>(null);
  // One id for every try, so that a save whose reply was lost adds no second child.
  const [id] = useState(newId);
  const { control, handleSubmit, formState } = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      id,
      name: '',
      avatar: AVATARS.find((animal) => profiles.every(({ avatar }) => avatar !== animal)),
      stream: 'all',
      examDate: null,
    },
  });
  const { mutate, isPending, error } = useMutation({ mutationFn: addProfile });

  function showMistake({ name, board, classLevel }: FieldErrors<ProfileForm>): void {
    if (name ?? board ?? classLevel) scroll.current?.scrollTo({ y: 0 });
    else scroll.current?.scrollToEnd();
  }

  const who = isParent ? 'parent' : 'student';
  const save = (): void => void handleSubmit((form) => mutate(form), showMistake)();
  const footer = (
    <>
      <Failure error={error} />
      <Button label={t('profiles.setup.save')} busy={isPending} onPress={save} />
    </>
  );
  return (
    <Screen
      title={t(`profiles.setup.${who}.title`)}
      subtitle={t('profiles.setup.subtitle')}
      footer={footer}
      scrollRef={scroll}
    >
      <ProfileFields control={control} nameLabel={t(`profiles.setup.${who}.name`)} />
      {profiles.length === 0 ? (
        <SignOutButton />
      ) : (
        <DiscardGuard message={t('profiles.setup.discardMessage')} isDirty={formState.isDirty} />
      )}
    </Screen>
  );
}
