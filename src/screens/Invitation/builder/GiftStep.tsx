import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { z } from 'zod';
import { AppText } from '../../../components/AppText';
import { FormSelectField } from '../../../components/form/SelectField';
import { FormTextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { spacing } from '../../../constants/theme';
import {
  contentFieldsSchema,
  FAMILY_SIDES,
  giftAccountSchema,
  type FamilySide,
  type GiftAccount,
} from '../../../domain/invitation/content';
import { BANKS, vietQrPayload } from '../../../domain/invitation/vietQr';
import { UploadField } from '../../../features/media/UploadField';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';
import { useSlotUploads } from './useSlotUploads';

const BANK_OPTIONS = BANKS.map(({ bin, name }) => ({ value: bin, label: name }));

const giftFieldsSchema = contentFieldsSchema.pick({ giftMode: true, giftAccounts: true });

/** Outside the `bank` mode the account fields are hidden, so incomplete accounts are dropped. */
const stepSchema = z
  .custom<z.input<typeof giftFieldsSchema>>()
  .transform(({ giftMode, giftAccounts }) => ({
    giftMode,
    giftAccounts: giftAccounts.filter(
      account => giftMode === 'bank' || giftAccountSchema.safeParse(account).success,
    ),
  }))
  .pipe(giftFieldsSchema);

export function GiftStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(stepSchema, builder.invitation.draft);
  const { control } = form;
  const accountFields = useFieldArray({ control, name: 'giftAccounts' });
  const [giftMode, giftAccounts] = useWatch({ control, name: ['giftMode', 'giftAccounts'] });
  const giftImages = useSlotUploads(builder, 'giftImages');

  function renderAccount(side: FamilySide): ReactElement {
    const index = accountFields.fields.findIndex(field => field.side === side);
    const hasAccount = index >= 0;
    return (
      <Column key={side}>
        <SwitchRow
          title={t(`builder.${side}Account`)}
          value={hasAccount}
          onChange={() =>
            hasAccount
              ? accountFields.remove(index)
              : accountFields.append(
                  { side, bankBin: '', account: '', holderName: '' },
                  { shouldFocus: false },
                )
          }
        />
        {hasAccount && (
          <Column key={index}>
            <FormSelectField
              control={control}
              name={`giftAccounts.${index}.bankBin`}
              label={t('builder.bank')}
              options={BANK_OPTIONS}
            />
            <FormTextField
              control={control}
              name={`giftAccounts.${index}.account`}
              label={t('builder.account')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name={`giftAccounts.${index}.holderName`}
              label={t('builder.holderName')}
              autoCapitalize="characters"
            />
            <AccountQrCode account={giftAccounts[index]} />
          </Column>
        )}
      </Column>
    );
  }

  return (
    <StepForm builder={builder} form={form} uploads={giftMode === 'image' ? { giftImages } : {}}>
      <FormSelectField
        control={control}
        name="giftMode"
        variant="chips"
        label={t('builder.giftMode')}
        options={[
          { value: 'off', label: t('builder.giftOff') },
          { value: 'bank', label: t('builder.giftBank') },
          { value: 'image', label: t('builder.giftImage') },
        ]}
      />
      <Notice icon={ShieldCheck} message={t('builder.giftHint')} />
      {giftMode === 'bank' && FAMILY_SIDES.map(renderAccount)}
      {giftMode === 'image' && (
        <UploadField uploads={giftImages} addLabel={t('builder.addGiftImage')} />
      )}
    </StepForm>
  );
}

/** Renders nothing until `account` is complete. */
function AccountQrCode({ account }: { account: GiftAccount | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const validAccount = giftAccountSchema.safeParse(account).data;
  return validAccount ? (
    <Column style={styles.qrCode}>
      <QRCode value={vietQrPayload(validAccount)} size={140} />
      <AppText variant="small" color="secondary" isCentered>
        {t('builder.checkQrCode')}
      </AppText>
    </Column>
  ) : null;
}

const styles = StyleSheet.create({ qrCode: { alignItems: 'center', paddingTop: spacing.sm } });
