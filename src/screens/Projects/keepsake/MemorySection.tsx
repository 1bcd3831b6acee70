import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LoadableView } from '../../../components/LoadableView';
import { Section } from '../../../components/Section';
import type { Loadable } from '../../../types/Loadable';

type MemorySectionProps<Item> = {
  title: string;
  loadable: Loadable<Item[]>;
  emptyMessage: string;
  onViewAll(): void;
  children(items: Item[]): ReactNode;
};

/** A preview of items from the server, with a link to all of them. */
export function MemorySection<Item>({
  title,
  loadable,
  emptyMessage,
  onViewAll,
  children,
}: MemorySectionProps<Item>): ReactElement {
  const { t } = useTranslation();
  const label = t('keepsake.viewAll');
  return (
    <Section
      title={title}
      gap="md"
      action={
        <Button
          variant="text"
          isCompact
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          onPress={onViewAll}
        />
      }
    >
      <LoadableView loadable={loadable}>
        {items =>
          items.length > 0 ? (
            children(items)
          ) : (
            <AppText variant="small" color="secondary">
              {emptyMessage}
            </AppText>
          )
        }
      </LoadableView>
    </Section>
  );
}
