import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Button, FieldNote, IconButton } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { takePhoto } from '@/platform/photos';
import { MemberPhoto } from './MemberPhoto';

interface PhotoFieldProps {
  uri: string | null;
  /** The server has a photo, which can be replaced but not removed. */
  sent?: boolean;
  onChange: (uri: string | null) => void;
  memberId: string;
  /** Writes in the draft whom the camera is open for, since Android may end the app behind it. */
  noteCamera: (memberId: string | null) => Promise<unknown>;
}

export function PhotoField({
  uri,
  sent,
  onChange,
  memberId,
  noteCamera,
}: PhotoFieldProps): ReactElement {
  const { t } = useWording();
  const [trouble, setTrouble] = useState<'cameraDenied' | 'cameraFailed' | null>(null);

  async function take(): Promise<void> {
    setTrouble(null);
    await noteCamera(memberId);
    const photo = await takePhoto(memberId);
    if (photo === 'denied') setTrouble('cameraDenied');
    else if (photo) onChange(photo.uri);
  }

  return (
    <Column gap="xs">
      <Row>
        {!!uri && <MemberPhoto uri={uri} />}
        <Button
          kind="second"
          icon="camera-outline"
          label={t(uri ? 'member.retakePhoto' : 'member.takePhoto')}
          onPress={() =>
            void take()
              .catch(() => setTrouble('cameraFailed'))
              .finally(() => noteCamera(null))
          }
          style={styles.button}
        />
        {!!uri && !sent && (
          <IconButton
            danger
            icon="trash-outline"
            label={t('member.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {trouble && <FieldNote hint={t(`member.${trouble}`)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
