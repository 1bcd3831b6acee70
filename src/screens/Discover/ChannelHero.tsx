import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { PhotoCard } from '../../components/PhotoCard';
import type { GroupView, PageView } from '../../domain/community/channel';

type ChannelHeroProps = { channel: GroupView | PageView; caption: string };

/** The top of a group's or a Page's screen. */
export function ChannelHero({ channel, caption }: ChannelHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PhotoCard imageUrl={channel.cover?.url}>
        <AppText role="heading" variant="figure" color="white">
          {channel.name}
        </AppText>
        <AppText variant="small" color="white">
          {caption}
        </AppText>
      </PhotoCard>
      <Row isWrapping>
        <Badge label={t(`topic.${channel.topic}`)} />
        {channel.adminRole && <Badge tone="neutral" label={t(`channel.${channel.adminRole}`)} />}
      </Row>
      {channel.description !== '' && (
        <AppText variant="small" selectable>
          {channel.description}
        </AppText>
      )}
    </>
  );
}
