import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { builtInServerUrl } from '@/platform/serverAddress';
import { parseServerAddress } from '@/services/api/address';
import { useSettings } from '@/stores/settings';

interface ServerAddressSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function ServerAddressSheet({ visible, onClose }: ServerAddressSheetProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const saved = useSettings((settings) => settings.serverUrl);
  const [typed, setTyped] = useState(saved ?? '');
  const [problem, setProblem] = useState<string>();

  function save(): void {
    const address = typed.trim() ? parseServerAddress(typed) : null;
    if (address && !address.ok) return setProblem(address.problem);
    useSettings.setState({ serverUrl: address?.value ?? null });
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('signIn.server')} onClose={onClose}>
      <TextField
        autoFocus
        labelHidden
        label={t('signIn.server')}
        hint={t('signIn.serverHint')}
        error={problemText(problem)}
        placeholder={builtInServerUrl}
        inputMode="url"
        autoCapitalize="none"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
