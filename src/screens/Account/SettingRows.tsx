import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { showErrorToast } from '../../components/toasts';
import { useAsyncAction } from '../../components/useAsyncAction';
import { colors } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import { useCurrentUser } from '../../context/SessionContext';
import { formatDate } from '../../i18n/formatting';
import { useCallOperation } from '../../store/useCallOperation';

type OptionRowProps<Value> = {
  icon: LucideIcon;
  title: string;
  values: readonly Value[];
  getLabel(value: NoInfer<Value>): string;
  value: Value;
  onChange(value: Value): Promise<void>;
};

export function OptionRow<Value extends string>({
  icon,
  title,
  values,
  getLabel,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={values.map(option => ({ value: option, label: getLabel(option) }))}
        value={value}
        onChange={option => onChange(option).catch(showErrorToast)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** A row whose action can be slow or fail. */
export function ActionRow({
  onPress,
  ...props
}: ListRowProps & { onPress(): Promise<unknown> }): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <ListRow
      {...props}
      onPress={runAction}
      trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
    />
  );
}

export function BirthDateRow(): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const callOperation = useCallOperation();
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  function correctBirthDate(birthDate: string): void {
    setIsOpen(false);
    callOperation('account.correctBirthDate', { birthDate }).catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon={Cake}
        title={t('signIn.birthDate')}
        subtitle={formatDate(user.birthDate)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          title={t('signIn.birthDate')}
          value={user.birthDate}
          onConfirm={correctBirthDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
