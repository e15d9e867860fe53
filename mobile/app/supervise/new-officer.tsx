import { accountProblems, ApiError, firstProblem } from '@cbhi/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { KebeleChoices } from '@/components/supervise/KebeleChoices';
import { NewPasswordField, newPasswordProblem } from '@/components/supervise/NewPasswordField';
import { SaveFailure } from '@/components/supervise/SaveFailure';
import { SignInDetailsCard } from '@/components/supervise/SignInDetailsCard';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, TextField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProblemText } from '@/hooks/useProblemText';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import { useSettings } from '@/stores/settings';

const BLANK = { displayName: '', username: '', password: '', kebeleIds: [] as string[] };

export default function NewOfficer(): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const language = useSettings((settings) => settings.language);
  const [form, setForm] = useState(BLANK);
  const [attempted, setAttempted] = useState(false);
  const save = useSupervisorChange((api) =>
    api.addOfficer({ ...form, language, password: form.password || undefined }),
  );
  useDiscardGuard(form !== BLANK && !save.isSuccess);

  const title = t('supervise.officers.add');
  const problems = accountProblems(form);
  const shown = attempted ? problems : {};
  const taken = save.error instanceof ApiError && save.error.problem === 'username_taken';

  function change(fields: Partial<typeof BLANK>): void {
    if (save.isError) save.reset();
    setForm((before) => ({ ...before, ...fields }));
  }

  function submit(): void {
    setAttempted(true);
    if (!firstProblem(problems) && !newPasswordProblem(form.password)) save.mutate();
  }

  if (save.data) {
    const leave = (): void => router.dismissTo('/supervise/officers');
    return (
      <SupervisePage title={title} footer={<Button label={t('common.close')} onPress={leave} />}>
        <SignInDetailsCard name={form.displayName} details={save.data} />
      </SupervisePage>
    );
  }
  return (
    <SupervisePage
      title={title}
      footer={
        <>
          {!taken && <SaveFailure error={save.error} />}
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <TextField
        label={t('supervise.officers.name')}
        error={problemText(shown.displayName)}
        value={form.displayName}
        autoCapitalize="words"
        onChangeText={(displayName) => change({ displayName })}
      />
      <TextField
        label={t('supervise.officers.username')}
        error={problemText(taken ? 'username_taken' : shown.username)}
        value={form.username}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(username) => change({ username })}
      />
      <NewPasswordField
        value={form.password}
        attempted={attempted}
        onChange={(password) => change({ password })}
      />
      <KebeleChoices chosen={form.kebeleIds} onChange={(kebeleIds) => change({ kebeleIds })} />
    </SupervisePage>
  );
}
