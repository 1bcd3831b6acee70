import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { toggleComparedId } from '../../domain/marketplace/comparison';
import type { ServicePackage } from '../../domain/marketplace/servicePackage';
import { useComparedIds } from './useComparedIds';

export function CompareButton({
  servicePackage: { id, name },
}: {
  servicePackage: ServicePackage;
}): ReactElement {
  const { t } = useTranslation();
  const [packageIds, setComparedIds] = useComparedIds();
  const isCompared = packageIds.includes(id);
  const label = t(isCompared ? 'comparison.remove' : 'comparison.add');
  return (
    <Button
      isCompact
      isFlexible
      variant={isCompared ? 'secondary' : 'neutral'}
      icon={isCompared ? Check : Scale}
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      onPress={() => setComparedIds(toggleComparedId(packageIds, id))}
    />
  );
}

/** Floats over a screen while any package is selected. */
export function OpenComparisonButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [packageIds] = useComparedIds();
  return packageIds.length > 0 ? (
    <FloatingButton
      icon={Scale}
      label={t('comparison.open', { count: packageIds.length })}
      onPress={() => navigation.navigate('ComparePackages', { packageIds: packageIds.join(',') })}
    />
  ) : null;
}
