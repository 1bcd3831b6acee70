import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { hasDatePassed } from '../../domain/dates';
import { getCoupleNames, type ContentFields } from '../../domain/invitation/content';
import type { InvitationState } from '../../domain/invitation/invitation';
import { extractInvitationToken } from '../../domain/invitation/links';
import { formatDate } from '../../i18n/formatting';
import { CardThumbnail } from './CardThumbnail';

type InvitationStatusCardProps = {
  projectId: string;
  state: InvitationState;
  content: ContentFields;
  url: string;
  canEdit: boolean;
};

export function InvitationStatusCard({
  projectId,
  state,
  content,
  url,
  canEdit,
}: InvitationStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { themeId, colorId, groom, bride, rsvpDeadline } = content;
  const token = extractInvitationToken(url);

  return (
    <Row gap="lg">
      <View style={styles.thumbnail}>
        <CardThumbnail
          themeId={themeId}
          colorId={colorId}
          groomName={groom.shortName}
          brideName={bride.shortName}
        />
      </View>
      <Column gap="sm" isFlexible>
        <Row>
          <Badge
            label={t(`invitationState.${state}`)}
            tone={state === 'published' ? 'success' : 'neutral'}
          />
        </Row>
        <Column gap="none">
          <AppText variant="heading">{getCoupleNames(content)}</AppText>
          {rsvpDeadline && (
            <AppText variant="small" color="secondary">
              {t(
                hasDatePassed(rsvpDeadline, Date.now())
                  ? 'invitation.deadlinePassed'
                  : 'invitation.deadline',
                { date: formatDate(rsvpDeadline) },
              )}
            </AppText>
          )}
        </Column>
        <Row isWrapping>
          {token && (
            <Button
              isCompact
              label={t('invitation.view')}
              onPress={() => navigation.navigate('PublicInvitation', { token })}
            />
          )}
          {canEdit && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.edit')}
              accessibilityLabel={t('invitation.edit')}
              onPress={() => navigation.navigate('InvitationBuilder', { projectId })}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 96 } });
