import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { showToast } from '../../../components/toasts';
import { radii, shadows, spacing } from '../../../constants/theme';
import { findPublishError } from '../../../domain/invitation/content';
import type { ScreenProps } from '../../../navigation/types';
import { useCeremonies } from '../../../store/projectHooks';
import { useCallOperation } from '../../../store/useCallOperation';
import { CardThumbnail } from '../CardThumbnail';
import { MissingVenueNotices } from './MissingVenueNotices';
import { StepMenu, StepProgress } from './StepNavigation';
import type { StepProps } from './useBuilder';

export function PublishStep({
  builder: { projectId, invitation, openStep },
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'InvitationBuilder'>['navigation']>();
  const callOperation = useCallOperation();
  const { draft, published } = invitation;
  const errorCode = findPublishError(draft, useCeremonies(projectId));

  async function publishInvitation(): Promise<void> {
    await callOperation('invitation.publish', { projectId });
    showToast(t('builder.published'));
    navigation.popTo('InvitationHome', { projectId });
  }

  return (
    <Screen
      title={t('builderStep.publish')}
      actions={<StepMenu step="publish" onOpenStep={openStep} />}
      footer={
        <Button
          label={t(published ? 'builder.republish' : 'builder.publish')}
          isDisabled={errorCode !== null}
          onPress={publishInvitation}
        />
      }
    >
      <ScrollContent>
        <StepProgress step="publish" onOpenStep={openStep} />
        <View style={styles.thumbnail}>
          <CardThumbnail
            themeId={draft.themeId}
            colorId={draft.colorId}
            groomName={draft.groom.shortName}
            brideName={draft.bride.shortName}
          />
        </View>
        {errorCode ? (
          <Notice
            tone="danger"
            message={t(`errors.${errorCode}`)}
            action={{ label: t('common.edit'), onPress: () => openStep('events') }}
          />
        ) : (
          <>
            <AppText variant="title" isCentered>
              {t('builder.publishTitle')}
            </AppText>
            <AppText color="secondary" isCentered>
              {t(published ? 'builder.republishMessage' : 'builder.publishMessage')}
            </AppText>
            <MissingVenueNotices projectId={projectId} generalCeremonyIds={draft.ceremonyIds} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 150,
    alignSelf: 'center',
    marginVertical: spacing.lg,
    borderRadius: radii.sm,
    boxShadow: shadows.floating,
  },
});
