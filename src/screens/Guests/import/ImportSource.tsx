import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { getErrorMessage } from '../../../components/toasts';
import { useDevice } from '../../../context/ServicesContext';
import { parseDelimitedText } from '../../../domain/planning/guestImport/delimitedText';
import { assertSpreadsheetSize, type TextSheet } from '../../../domain/planning/spreadsheet';
import { useCallOperation } from '../../../store/useCallOperation';

type ImportSourceProps = {
  pastedText: string;
  onChangeText(text: string): void;
  onRead(sheets: TextSheet[]): void;
};

export function ImportSource({
  pastedText,
  onChangeText,
  onRead,
}: ImportSourceProps): ReactElement {
  const { t } = useTranslation();
  const { pickDocument, readFileAsBase64 } = useDevice();
  const callOperation = useCallOperation();
  // Not a toast, because the message says how to repair the file and must stay readable.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function readChosenFile(): Promise<TextSheet[] | null> {
    const file = await pickDocument('spreadsheet');
    if (!file) {
      return null;
    }
    assertSpreadsheetSize(file.byteSize);
    return callOperation('spreadsheet.read', { base64: await readFileAsBase64(file.uri) });
  }

  async function loadSheets(
    readSheets: () => Promise<TextSheet[] | null> | TextSheet[],
  ): Promise<void> {
    setErrorMessage(null);
    try {
      const sheets = await readSheets();
      if (sheets) {
        onRead(sheets);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('guestImport.preview')}
        isDisabled={pastedText.trim() === ''}
        onPress={() => loadSheets(() => parseDelimitedText(pastedText))}
      />
    </>
  );
  return (
    <Screen title={t('guestImport.title')} footer={footer}>
      <ScrollContent>
        <Card>
          <Row gap="md">
            <Avatar icon={FileSpreadsheet} />
            <Column gap="none" isFlexible>
              <AppText variant="strong">{t('guestImport.fileTitle')}</AppText>
              <AppText variant="small" color="secondary">
                {t('guestImport.fileHint')}
              </AppText>
            </Column>
          </Row>
          <Button
            variant="secondary"
            label={t('guestImport.chooseFile')}
            onPress={() => loadSheets(readChosenFile)}
          />
        </Card>
        <TextField
          label={t('guestImport.pasteLabel')}
          hint={t('guestImport.pasteHint')}
          placeholder={t('guestImport.pastePlaceholder')}
          multiline
          autoCorrect={false}
          value={pastedText}
          onChangeText={onChangeText}
          style={styles.pasteField}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ pasteField: { height: 220 } });
