import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useCurrentUser } from '../../context/SessionContext';
import { isAdult } from '../../domain/account/user';
import { ReceivedIntroductions } from './ReceivedIntroductions';
import { SentIntroductions } from './SentIntroductions';

const SECTIONS = ['forMe', 'asIntroducer'] as const;

export function DatingScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('forMe');
  const isEligible = isAdult(useCurrentUser().birthDate, Date.now());
  const header = isEligible && (
    <Segments
      options={SECTIONS.map(value => ({ value, label: t(`dating.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );

  return (
    <Screen title={t('dating.title')}>
      {section === 'forMe' ? (
        <ReceivedIntroductions header={header} isEligible={isEligible} />
      ) : (
        <SentIntroductions header={header} />
      )}
    </Screen>
  );
}
