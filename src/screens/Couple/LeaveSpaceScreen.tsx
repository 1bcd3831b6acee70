import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCallOperation } from '../../store/useCallOperation';
import { createSpaceScreen, type SpaceScreenProps } from './createSpaceScreen';
import { useExportSpace } from './useExportSpace';

export const LeaveSpaceScreen = createSpaceScreen(LeaveSpace);

function LeaveSpace({ navigation, space }: SpaceScreenProps<'LeaveSpace'>): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const exportSpace = useExportSpace();
  const [removesOwnContent, setRemovesOwnContent] = useState(false);
  const isLastMember = space.memberIds.length === 1;
  const title = t('space.leave');
  const message = t(isLastMember ? 'space.leaveLastMessage' : 'space.leaveMessage');

  async function leaveSpace(): Promise<void> {
    await callOperation('space.leave', { removesOwnContent });
    navigation.popTo('Tabs', { screen: 'Wedding' });
  }

  return (
    <Screen
      title={title}
      footer={
        <ConfirmButton
          label={title}
          confirmation={{ title, message, confirmLabel: title }}
          onPress={leaveSpace}
        />
      }
    >
      <ScrollContent>
        <AppText>{message}</AppText>
        <Card>
          <Button icon={Download} label={t('space.export')} onPress={exportSpace} />
          <AppText variant="small" color="secondary">
            {t('space.exportHint')}
          </AppText>
        </Card>
        {!isLastMember && (
          <CheckRow
            title={t('space.removeOwnContent')}
            isChecked={removesOwnContent}
            onPress={() => setRemovesOwnContent(!removesOwnContent)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
