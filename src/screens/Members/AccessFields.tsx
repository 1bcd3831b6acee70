import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../components/CheckRow';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Column } from '../../components/Layout';
import { SwitchRow } from '../../components/SwitchRow';
import type { Access } from '../../domain/planning/membership';

type AccessFieldsProps = {
  roles: Access['role'][];
  access: Access;
  onChange(access: Access): void;
};

/** A role and the money grant. The partner needs no grant. */
export function AccessFields({ roles, access, onChange }: AccessFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('projectMembers.role')}>
      <Column gap="none" role="radiogroup" aria-label={t('projectMembers.role')}>
        {roles.map(role => (
          <CheckRow
            key={role}
            role="radio"
            title={t(`projectRole.${role}`)}
            subtitle={t(`projectRoleHint.${role}`)}
            isChecked={role === access.role}
            onPress={() => onChange({ ...access, role })}
          />
        ))}
      </Column>
      {access.role !== 'partner' && (
        <SwitchRow
          title={t('projectMembers.moneyGrant')}
          subtitle={t('projectMembers.moneyGrantHint')}
          value={access.hasMoneyGrant}
          onChange={hasMoneyGrant => onChange({ ...access, hasMoneyGrant })}
        />
      )}
    </FieldFrame>
  );
}
