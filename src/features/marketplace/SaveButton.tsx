import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { LabeledTarget } from '../../domain/markers';
import { useOwnDocuments } from '../../store/useOwnDocuments';
import { useIsMarked } from '../safety/useIsMarked';

export function SaveButton(target: LabeledTarget): ReactElement {
  const { t } = useTranslation();
  const { setMarker } = useOwnDocuments();
  const isSaved = useIsMarked('saved', target);
  return (
    <IconButton
      variant={isSaved ? 'filled' : 'outlined'}
      icon={isSaved ? BookmarkCheck : Bookmark}
      label={t(isSaved ? 'vendor.unsave' : 'vendor.save', { name: target.label })}
      onPress={() => setMarker('saved', target, !isSaved)}
    />
  );
}
