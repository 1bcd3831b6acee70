import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/toasts';
import { useDevice } from '../../context/ServicesContext';
import { AppError } from '../../domain/errors';
import type { ContentFields } from '../../domain/invitation/content';
import type { Guest } from '../../domain/project/collections';
import { composeInvitationMessage } from '../../i18n/invitation/composeInvitationMessage';
import { LinkAction } from './LinkAction';
import { useSharePdf } from './useSharePdf';

type LinkCardProps = {
  projectId: string;
  content: ContentFields;
  url: string;
  guest?: Guest;
  /** Called after the link was handed to another app. */
  onSent?(): Promise<void>;
};

const QR_CODE_SIZE = 168;
const QR_QUIET_ZONE = 20;

/** A link with its QR code and every way to send it from the phone. */
export function LinkCard({ projectId, content, url, guest, onSent }: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const sharePdf = useSharePdf(projectId);
  const qrCodeRef = useRef<Svg | null>(null);
  const { subject, text } = composeInvitationMessage(content, url, guest);
  const body = `body=${encodeURIComponent(text)}`;
  const smsUrl = `sms:${guest?.phone ?? ''}${Platform.OS === 'ios' ? '&' : '?'}${body}`;
  const mailUrl = `mailto:${encodeURIComponent(guest?.email ?? '').replace('%40', '@')}?subject=${encodeURIComponent(subject)}&${body}`;

  async function shareLink(): Promise<void> {
    if (await device.shareText(text)) {
      await onSent?.();
    }
  }

  async function copyLink(): Promise<void> {
    await device.copyText(url);
    showToast(t('common.copied'));
  }

  async function shareQrCode(): Promise<void> {
    const base64 = await new Promise<string>(resolve => qrCodeRef.current?.toDataURL(resolve));
    await device.shareFile({ fileName: 'ma-qr-thiep-cuoi.png', mimeType: 'image/png', base64 });
  }

  async function openComposer(composerUrl: string): Promise<void> {
    await Linking.openURL(composerUrl).catch(() =>
      Promise.reject(new AppError('serviceUnavailable')),
    );
    await onSent?.();
  }

  return (
    <Card>
      <View accessible role="img" aria-label={t('invitation.qrCode')} style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          quietZone={QR_QUIET_ZONE}
          getRef={svg => {
            qrCodeRef.current = svg;
          }}
        />
      </View>
      <AppText variant="caption" color="secondary" isCentered selectable numberOfLines={1}>
        {url}
      </AppText>
      <Row>
        <LinkAction icon={Share} label={t('common.share')} onPress={shareLink} />
        <LinkAction icon={Copy} label={t('invitation.copyLink')} onPress={copyLink} />
        <LinkAction icon={QrCodeIcon} label={t('invitation.shareQrCode')} onPress={shareQrCode} />
      </Row>
      <Row>
        <LinkAction
          icon={MessageSquare}
          label={t('invitation.sms')}
          onPress={() => openComposer(smsUrl)}
        />
        <LinkAction
          icon={Mail}
          label={t('invitation.mail')}
          onPress={() => openComposer(mailUrl)}
        />
        <LinkAction
          icon={Printer}
          label={t('invitation.print')}
          onPress={() => sharePdf(guest ? [guest.id] : [])}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ qrCode: { alignSelf: 'center' } });
