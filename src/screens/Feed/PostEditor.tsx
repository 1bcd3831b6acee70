import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { translateIssue } from '../../components/form/translateIssue';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getErrorMessage } from '../../components/toasts';
import { hasContent, postContentSchema } from '../../domain/community/post';
import { UploadField } from '../../features/media/UploadField';
import { useIsOnline } from '../../store/hooks';
import { DestinationField, type DestinationChoices } from './DestinationField';
import type { PostEditorState } from './usePostEditor';

type PostEditorProps = {
  title: string;
  editor: PostEditorState;
  destinationChoices: DestinationChoices;
  offlineMessage: string;
  /** Whether leaving the screen would lose something. */
  hasUnsavedChanges: boolean;
  submitLabel: string;
  /** Saves and navigates away. A rejection is shown above the button. */
  onSubmit(): Promise<void>;
};

export function PostEditor({
  title,
  editor: { draft, uploads, setText, setDestination },
  destinationChoices,
  offlineMessage,
  hasUnsavedChanges,
  submitLabel,
  onSubmit,
}: PostEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isSavingRef = useRef(false);
  const content = { text: draft.text, mediaIds: uploads.mediaIds };
  const textIssue = postContentSchema.safeParse(content).error?.issues[0];
  const canSubmit = isOnline && uploads.isReady && hasContent(content) && !textIssue;

  async function submitPost(): Promise<void> {
    setErrorMessage(undefined);
    isSavingRef.current = true;
    try {
      await onSubmit();
    } catch (error) {
      isSavingRef.current = false;
      setErrorMessage(getErrorMessage(error));
    }
  }

  const footer = (
    <>
      {!isOnline && <Notice tone="pending" icon={CloudOff} message={offlineMessage} />}
      {isOnline && errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={submitLabel} isDisabled={!canSubmit} onPress={submitPost} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        <DestinationField
          choices={destinationChoices}
          value={draft.destination}
          onChange={setDestination}
        />
        <TextField
          label={t('composer.text')}
          placeholder={t('composer.prompt')}
          multiline
          value={draft.text}
          onChangeText={setText}
          error={textIssue && translateIssue(textIssue)}
          style={styles.text}
        />
        <UploadField uploads={uploads} allowsVideo />
      </ScrollContent>
      <DiscardGuard hasChanges={hasUnsavedChanges} isSavingRef={isSavingRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160, maxHeight: 260 } });
