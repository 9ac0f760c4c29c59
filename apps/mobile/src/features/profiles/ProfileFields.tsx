import { BOARDS, CLASS_LEVELS, dayOf, LIMITS } from '@study/shared';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateField, SelectField, TextField } from '@/components';
import { serverNow } from '@/lib/clock';
import { AvatarField } from './AvatarField';
import { STREAM_NAMES, type ProfileForm } from './profile-form';
import { className, hasStreams, isIsc } from './school';

interface Props {
  control: Control<ProfileForm>;
  nameLabel: string;
}

export function ProfileFields({ control, nameLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const name = useController({ control, name: 'name' });
  const avatar = useController({ control, name: 'avatar' });
  const board = useController({ control, name: 'board' });
  const classLevel = useController({ control, name: 'classLevel' });
  const stream = useController({ control, name: 'stream' });
  const examDate = useController({ control, name: 'examDate' });
  const placeholder = t('profiles.setup.choose');

  return (
    <>
      <Card>
        <TextField
          label={nameLabel}
          hint={t('profiles.setup.nameHint')}
          error={name.fieldState.error && t('profiles.setup.badName', { count: LIMITS.nameLength })}
          value={name.field.value}
          onChangeText={name.field.onChange}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SelectField
          label={t('profiles.setup.board')}
          placeholder={placeholder}
          error={board.fieldState.error && t('profiles.setup.noBoard')}
          options={BOARDS.map((value) => ({ value, label: t(`profiles.boards.${value}`) }))}
          value={board.field.value}
          onChange={board.field.onChange}
        />
        <SelectField
          label={t('profiles.setup.classLevel')}
          placeholder={placeholder}
          error={classLevel.fieldState.error && t('profiles.setup.noClass')}
          options={CLASS_LEVELS.map((level) => ({
            value: level,
            label: isIsc(board.field.value, level)
              ? t('profiles.iscClassLevel', { level })
              : className(level),
          }))}
          value={classLevel.field.value}
          onChange={classLevel.field.onChange}
        />
        {hasStreams(classLevel.field.value) && (
          <SelectField
            label={t('profiles.setup.stream')}
            placeholder={placeholder}
            hint={t('profiles.setup.streamHint')}
            options={STREAM_NAMES.map((value) => ({
              value,
              label: t(`profiles.streams.${value}`),
            }))}
            value={stream.field.value}
            onChange={stream.field.onChange}
          />
        )}
      </Card>
      <Card>
        <AvatarField value={avatar.field.value} onChange={avatar.field.onChange} />
      </Card>
      <Card>
        <DateField
          label={t('profiles.setup.examDate')}
          placeholder={t('profiles.setup.noExamDate')}
          hint={t('profiles.setup.examDateHint')}
          error={examDate.fieldState.error && t('profiles.setup.pastExamDate')}
          earliest={dayOf(serverNow())}
          value={examDate.field.value}
          onChange={examDate.field.onChange}
        />
      </Card>
    </>
  );
}
