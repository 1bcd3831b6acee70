import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { useServices } from '../../context/ServicesContext';

export type LegalDocument = 'rules' | 'privacy';

export function LegalText({ document }: { document: LegalDocument }): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const sections = t(`legal.${document}Text`, { supportEmail })
    .split('\n\n')
    .map(section => section.split('\n'));
  return (
    <Column gap="lg">
      {sections.map(([heading, body]) => (
        <Column key={heading} gap="xs">
          <AppText role="heading" variant="strong">
            {heading}
          </AppText>
          <AppText color="secondary">{body}</AppText>
        </Column>
      ))}
    </Column>
  );
}
