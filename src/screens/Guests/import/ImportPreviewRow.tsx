import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckMark } from '../../../components/CheckRow';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { formatPhone } from '../../../domain/phones';
import type { Duplicate } from '../../../domain/planning/guestImport/duplicates';
import type { ImportRow } from '../../../domain/planning/guestImport/readGuestList';
import type { ImportedGuest } from '../../../domain/planning/guestImport/readRow';
import { getAddressedName } from '../../../domain/invitation/invitation';
import { describeRowLocation, describeRowProblems } from '../../../i18n/planning/importProblems';
import {
  describeGuestContact,
  describeGuestOrigin,
  joinDetails,
} from '../../../i18n/planning/labels';

type ImportPreviewRowProps = {
  row: ImportRow;
  duplicate: Duplicate | undefined;
  isSelected: boolean;
  onToggle(): void;
};

/** Not a `ListRow`, which would cut off a long list of problems. */
export function ImportPreviewRow({
  row,
  duplicate,
  isSelected,
  onToggle,
}: ImportPreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const isImportable = row.skipReason === null;
  const content = (
    <Row gap="md" style={styles.row}>
      <Column gap="none" isFlexible>
        <AppText variant="strong" color={isImportable ? 'ink' : 'secondary'} numberOfLines={2}>
          {isImportable ? getAddressedName(row.guest) : row.text}
        </AppText>
        <AppText variant="small" color="secondary">
          {joinDetails(
            describeRowLocation(row, t),
            isImportable && describeImportedGuest(row.guest, t),
          )}
        </AppText>
        {duplicate && (
          <AppText variant="small" color="pending">
            {describeDuplicate(duplicate, t)}
          </AppText>
        )}
        {describeRowProblems(row, t).map((problem, index) => (
          <AppText key={index} variant="small" color="danger">
            {problem}
          </AppText>
        ))}
      </Column>
      {isImportable && <CheckMark isChecked={isSelected} />}
    </Row>
  );
  return isImportable ? (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

function describeImportedGuest(guest: ImportedGuest, t: TFunction): string {
  const headcount = Math.max(
    guest.headcount,
    ...Object.values(guest.repliesByCeremonyId).map(reply => reply?.headcount ?? 0),
  );
  return joinDetails(
    describeGuestOrigin(guest, t),
    guest.phone && formatPhone(guest.phone),
    t('common.people', { count: headcount }),
  );
}

function describeDuplicate({ guest, isExact }: Duplicate, t: TFunction): string {
  return isExact
    ? t('guestImport.exactDuplicate')
    : t('guestImport.likelyDuplicate', {
        name: getAddressedName(guest),
        details: joinDetails(describeGuestOrigin(guest, t), describeGuestContact(guest, t)),
      });
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
});
